import { atom } from 'jotai';

import { draftAtom } from '../draftAtoms';
import { servicesAtom } from '../servicesAtom';
import { storedStateAtom } from '../stateAtoms';
import { isStateLoadedAtom, storageMutexAtom } from './storageAtoms';

const usedFileNamesAtom = atom(get => {
  const { openSessions, photos, testAlarm } = get(storedStateAtom);
  const taskPhotos = [testAlarm, ...openSessions].map(owner =>
    owner?.task.type === 'photo' ? owner.task.photo : null,
  );
  return new Set(
    [...photos, ...taskPhotos, get(draftAtom)?.photo].map(
      photo => photo?.fileUri,
    ),
  );
});

/** Deletes the photo files that no alarm, draft, test or open session refers to. */
export const deleteUnusedPhotosAtom = atom(null, async (get): Promise<void> => {
  const { logger, photoFiles } = get(servicesAtom);
  await get(storageMutexAtom).runExclusive(async () => {
    if (!get(isStateLoadedAtom)) {
      return;
    }
    try {
      const fileNames = await photoFiles.listFileNames();
      const usedFileNames = get(usedFileNamesAtom);
      await Promise.all(
        fileNames
          .filter(fileName => !usedFileNames.has(fileName))
          .map(fileName => photoFiles.deleteFile(fileName)),
      );
    } catch (error) {
      logger.logError('Failed to delete unused photos', error);
    }
  });
});
