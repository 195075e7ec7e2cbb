import { atom } from 'jotai';

export type CameraSource =
  { type: 'image'; id: string; url: string } | { type: 'webcam'; id: 'webcam' };

export type CameraCondition = 'working' | 'failing' | 'missing';

/** `sceneName` is the name of a file in dev/scenes, without its extension. */
export function createSceneSource(sceneName: string): CameraSource {
  return {
    type: 'image',
    id: sceneName,
    url: `/files/dev/scenes/${sceneName}.jpg`,
  };
}

// These atoms are in Jotai's default store, which the panel uses, not in the app's.
export const cameraSourceAtom = atom(createSceneSource('armchair'));
export const cameraConditionAtom = atom<CameraCondition>('working');
