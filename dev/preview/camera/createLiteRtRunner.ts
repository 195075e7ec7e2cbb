import { type CompiledModel, Tensor } from '@litertjs/core';

import type { RunModel } from '../../../src/core/photo/createFeatureExtractor';
import {
  MODEL_CHANNEL_COUNT,
  MODEL_INPUT_SIZE,
} from '../../../src/core/photo/pixels';

const INPUT_SHAPE = [
  1,
  MODEL_INPUT_SIZE,
  MODEL_INPUT_SIZE,
  MODEL_CHANNEL_COUNT,
];

export function createLiteRtRunner(model: CompiledModel): RunModel {
  return async input => {
    const inputTensor = new Tensor(input, INPUT_SHAPE);
    try {
      const [outputTensor] = await model.run(inputTensor);
      const output = outputTensor.toTypedArray();
      outputTensor.delete();
      return output;
    } finally {
      inputTensor.delete();
    }
  };
}
