import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadAndCompile, loadLiteRt } from '@litertjs/core';

import { createLiteRtRunner } from '../../dev/preview/camera/createLiteRtRunner';
import { createFeatureExtractor } from '../../src/core/photo/createFeatureExtractor';
import type { FeatureExtractor } from '../../src/core/platform/FeatureExtractor';
import { installWorkerGlobals } from './workerGlobals';

const MODEL_PATH = path.join(
  __dirname,
  '../../assets/models/scene_embedding.tflite',
);
const WASM_DIRECTORY = path.join(
  path.dirname(require.resolve('@litertjs/core/package.json')),
  'wasm',
);

/** Loads the app's model in Node. LiteRT.js can be loaded once per process. */
export async function loadFeatureExtractor(): Promise<FeatureExtractor> {
  installWorkerGlobals();
  await loadLiteRt(WASM_DIRECTORY);
  const model = await loadAndCompile(new Uint8Array(readFileSync(MODEL_PATH)), {
    accelerator: 'wasm',
  });

  return createFeatureExtractor(createLiteRtRunner(model));
}
