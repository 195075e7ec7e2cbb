import { atom } from 'jotai';

export interface CameraSource {
  id: string;
  /** Null for the webcam. */
  imageUrl: string | null;
}

export type CameraCondition = 'working' | 'failing' | 'missing';

/** `sceneName` is the name of a file in dev/scenes, without its extension. */
export function createSceneSource(sceneName: string): CameraSource {
  return {
    id: sceneName,
    imageUrl: `/files/dev/scenes/${sceneName}.jpg`,
  };
}

// These atoms are in Jotai's default store, which the panel uses, not in the app's.
export const cameraSourceAtom = atom(createSceneSource('armchair'));
export const cameraConditionAtom = atom<CameraCondition>('working');
