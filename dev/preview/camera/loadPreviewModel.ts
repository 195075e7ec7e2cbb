import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
} from '@litertjs/core';

import type { RunModel } from '../../../src/core/photo/createFeatureExtractor';
import { createLiteRtRunner } from './createLiteRtRunner';

const WASM_DIRECTORY_URL = '/files/node_modules/@litertjs/core/wasm/';
const MODEL_URL = '/files/assets/models/scene_embedding.tflite';

function loadRuntime(): Promise<unknown> {
  // Emscripten reads its options from this global. By default it logs progress messages as errors.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  return loadLiteRt(WASM_DIRECTORY_URL);
}

export async function loadPreviewModel(): Promise<RunModel> {
  await (getGlobalLiteRtPromise() ?? loadRuntime());
  return createLiteRtRunner(
    await loadAndCompile(MODEL_URL, { accelerator: 'wasm' }),
  );
}
