import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import { createFeatureExtractor } from '../../src/core/photo/createFeatureExtractor';
import {
  MODEL_CHANNEL_COUNT,
  MODEL_INPUT_SIZE,
} from '../../src/core/photo/pixels';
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
const INPUT_SHAPE = [
  1,
  MODEL_INPUT_SIZE,
  MODEL_INPUT_SIZE,
  MODEL_CHANNEL_COUNT,
];

/** Loads the app's model in Node. LiteRT.js can be loaded once per process. */
export async function loadFeatureExtractor(): Promise<FeatureExtractor> {
  installWorkerGlobals();
  await loadLiteRt(WASM_DIRECTORY);
  const model = await loadAndCompile(new Uint8Array(readFileSync(MODEL_PATH)), {
    accelerator: 'wasm',
  });

  return createFeatureExtractor(async input => {
    const inputTensor = new Tensor(input, INPUT_SHAPE);
    try {
      const [outputTensor] = await model.run(inputTensor);
      const output = outputTensor.toTypedArray();
      outputTensor.delete();
      return output;
    } finally {
      inputTensor.delete();
    }
  });
}
