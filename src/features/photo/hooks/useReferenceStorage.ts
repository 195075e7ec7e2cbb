import { useSetAtom } from 'jotai';

import { attachPhotoAtom } from '../../../atoms/photoActions';
import { ActionError } from '../../../core/ActionError';
import type { FrameDefect } from '../../../core/photo/frameQuality';
import { analyzeReference } from '../../../core/photo/photoMatching';
import type { CapturedPhoto } from '../../../core/platform/Camera';
import { useServices } from '../../../hooks/useServices';

export type ReferenceRejection = FrameDefect | 'analysisFailed' | 'saveFailed';

type StoreReference = (
  capture: CapturedPhoto,
) => Promise<ReferenceRejection | null>;

/** Returns a function that makes a capture the draft's photo, or resolves to the reason why not. */
export function useReferenceStorage(draftId: string): StoreReference {
  const { featureExtractor, logger } = useServices();
  const attachPhoto = useSetAtom(attachPhotoAtom);

  return async ({ pixels, jpegBase64 }) => {
    try {
      const analysis = await analyzeReference(featureExtractor, pixels);
      if (analysis.status !== 'usable') {
        return analysis.status;
      }
      const { featureVector } = analysis;
      await attachPhoto({ draftId, jpegBase64, featureVector });
      return null;
    } catch (error) {
      if (error instanceof ActionError) {
        return 'saveFailed';
      }
      logger.logError('Failed to analyze the reference photo', error);
      return 'analysisFailed';
    }
  };
}
