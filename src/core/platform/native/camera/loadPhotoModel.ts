import { loadTensorflowModel, type Tensor } from 'react-native-fast-tflite';

import { FEATURE_VECTOR_LENGTH } from '../../../../models/PhotoRef';
import type { RunModel } from '../../../photo/createFeatureExtractor';
import { MODEL_CHANNEL_COUNT, MODEL_INPUT_SIZE } from '../../../photo/pixels';

const INPUT_VALUE_COUNT = MODEL_INPUT_SIZE ** 2 * MODEL_CHANNEL_COUNT;

function validateTensor(
  { name, dataType, shape }: Tensor,
  expectedValueCount: number,
): void {
  const valueCount = shape.reduce((product, size) => product * size, 1);
  if (dataType !== 'float32' || valueCount !== expectedValueCount) {
    throw new Error(
      `Expected ${expectedValueCount} float32 values in tensor ${name}, got ${valueCount} ${dataType} values`,
    );
  }
}

export async function loadPhotoModel(): Promise<RunModel> {
  const model = await loadTensorflowModel(
    require('../../../../../assets/models/scene_embedding.tflite'),
    [],
  );
  // The library ignores an input whose byte length differs from the tensor's.
  validateTensor(model.inputs[0], INPUT_VALUE_COUNT);
  validateTensor(model.outputs[0], FEATURE_VECTOR_LENGTH);

  return async input => {
    const [output] = await model.run([input.buffer]);
    return new Float32Array(output);
  };
}
