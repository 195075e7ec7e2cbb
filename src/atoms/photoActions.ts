import { atom } from 'jotai';
import { v4 as createUuid } from 'uuid';

import { ActionError } from '../core/ActionError';
import { PHOTO_MODEL_VERSION } from '../core/photo/modelVersion';
import { normalizeText } from '../core/text/characters';
import { MAX_HINT_LENGTH } from '../models/PhotoRef';
import { draftAtom, updateDraftAtom } from './draftAtoms';
import { deleteUnusedPhotosAtom } from './engine/deleteUnusedPhotosAtom';
import { storageMutexAtom } from './engine/storageAtoms';
import { servicesAtom } from './servicesAtom';

interface NewReference {
  /** The draft that was open at the capture. Another one may be open by now. */
  draftId: string;
  jpegBase64: string;
  featureVector: number[];
}

const writeReferenceAtom = atom(
  null,
  async (get, set, reference: NewReference): Promise<void> => {
    const { clock, logger, photoFiles } = get(servicesAtom);
    const id = createUuid();
    const fileUri = `${id}.jpg`;
    try {
      await photoFiles.writeFile(fileUri, reference.jpegBase64);
    } catch (error) {
      logger.logError(`Failed to write the photo ${fileUri}`, error);
      throw new ActionError('saveFailed');
    }

    const draft = get(draftAtom);
    if (draft?.id === reference.draftId) {
      set(updateDraftAtom, {
        photo: {
          id,
          fileUri,
          featureVector: reference.featureVector,
          modelVersion: PHOTO_MODEL_VERSION,
          hint: draft.photo?.hint ?? null,
          createdAt: clock.getNow().toISOString(),
        },
      });
    }
  },
);

/** Replaces the draft's photo and keeps its hint. */
export const attachPhotoAtom = atom(
  null,
  async (get, set, reference: NewReference): Promise<void> => {
    try {
      // Without the mutex, a cleanup could delete the file before the draft refers to it.
      await get(storageMutexAtom).runExclusive(() =>
        set(writeReferenceAtom, reference),
      );
    } finally {
      await set(deleteUnusedPhotosAtom);
    }
  },
);

export const setHintAtom = atom(null, (get, set, text: string): void => {
  const photo = get(draftAtom)?.photo;
  if (photo) {
    const hint = normalizeText(text, MAX_HINT_LENGTH) || null;
    set(updateDraftAtom, { photo: { ...photo, hint } });
  }
});
