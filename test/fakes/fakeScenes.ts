import type { RunModel } from '../../src/core/photo/createFeatureExtractor';
import {
  MODEL_CHANNEL_COUNT,
  MODEL_INPUT_SIZE,
  type RawPixels,
} from '../../src/core/photo/pixels';
import { FEATURE_VECTOR_LENGTH } from '../../src/models/PhotoRef';

type Color = [red: number, green: number, blue: number];
type GetColor = (x: number, y: number) => Color;

const MID_LEVEL = 128;
const AMPLITUDE = 120;
const CHECKER_SIZE = 14;

/**
 * Red holds a feature vector whose cosine with that of `buildPhoto()` is
 * `similarity`. Green and blue hold a checkerboard, which counts as detail.
 */
function createDetailedScene(similarity: number): GetColor {
  const orthogonalPart = Math.sqrt(1 - similarity ** 2);
  return (x, y) => {
    const value = similarity + (x % 2 ? orthogonalPart : -orthogonalPart);
    const cellIndex =
      Math.floor(x / CHECKER_SIZE) + Math.floor(y / CHECKER_SIZE);
    const level = cellIndex % 2 ? 230 : 30;
    return [MID_LEVEL + (AMPLITUDE * value) / Math.SQRT2, level, level];
  };
}

const SCENES = {
  reference: createDetailedScene(1),
  retake: createDetailedScene(0.93),
  nearMiss: createDetailedScene(0.83),
  otherRoom: createDetailedScene(0.72),
  darkRoom: () => [3, 3, 3],
  blankWall: () => [200, 200, 200],
} satisfies Record<string, GetColor>;

export type SceneName = keyof typeof SCENES;

export function renderScene(sceneName: SceneName): RawPixels {
  const size = MODEL_INPUT_SIZE;
  const data = new Uint8ClampedArray(size * size * MODEL_CHANNEL_COUNT);
  for (let index = 0; index < size * size; index++) {
    const color = SCENES[sceneName](index % size, Math.floor(index / size));
    data.set(color, index * MODEL_CHANNEL_COUNT);
  }
  return { width: size, height: size, pixelFormat: 'RGB', data };
}

export function encodeScene(sceneName: SceneName): string {
  return `${sceneName}-jpeg`;
}

export function decodeScene(jpegBase64: string | undefined): RawPixels {
  const sceneName = (Object.keys(SCENES) as SceneName[]).find(
    name => encodeScene(name) === jpegBase64,
  );
  if (sceneName === undefined) {
    throw new Error(`Cannot decode the file content ${jpegBase64}`);
  }
  return renderScene(sceneName);
}

/** Reads the feature vector that `createDetailedScene` stored in the red channel. */
export const runFakeModel: RunModel = async input =>
  Array.from(
    { length: FEATURE_VECTOR_LENGTH },
    (_, index) => input[index * MODEL_CHANNEL_COUNT] - MID_LEVEL,
  );
