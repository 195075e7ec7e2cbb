import * as z from 'zod/mini';

import { getCosineSimilarity } from '../../src/core/photo/similarity';

export const sceneSchema = z.object({
  scene_id: z.string(),
  /** The reference first, then its retakes. */
  files: z.array(z.string()).check(z.minLength(1)),
  /** Scenes that show some of the same objects, and so are not paired with this one. */
  overlapping_scene_ids: z._default(z.array(z.string()), []),
});

export type Scene = z.infer<typeof sceneSchema>;
export type VectorsByFile = ReadonlyMap<string, number[]>;

export interface PairSimilarities {
  retakes: number[];
  otherScenes: number[];
}

/** Scores each reference against its retakes, and every pair of photos of different scenes. */
export function scorePairs(
  scenes: readonly Scene[],
  vectors: VectorsByFile,
): PairSimilarities {
  function getVector(file: string): number[] {
    const vector = vectors.get(file);
    if (vector === undefined) {
      throw new Error(`The manifest lists ${file}, which does not exist`);
    }
    return vector;
  }

  function scoreFiles(firstFiles: string[], secondFiles: string[]): number[] {
    return firstFiles.flatMap(first =>
      secondFiles.map(second =>
        getCosineSimilarity(getVector(first), getVector(second)),
      ),
    );
  }

  return {
    retakes: scenes.flatMap(({ files }) =>
      scoreFiles(files.slice(0, 1), files.slice(1)),
    ),
    otherScenes: scenes.flatMap((scene, index) =>
      scenes
        .slice(index + 1)
        .filter(other => !hasOverlap(scene, other))
        .flatMap(other => scoreFiles(scene.files, other.files)),
    ),
  };
}

function hasOverlap(first: Scene, second: Scene): boolean {
  return (
    first.overlapping_scene_ids.includes(second.scene_id) ||
    second.overlapping_scene_ids.includes(first.scene_id)
  );
}
