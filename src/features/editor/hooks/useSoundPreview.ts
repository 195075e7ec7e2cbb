import { useEffect, useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { type SoundId, SOUNDS } from '../../../models/Sound';

const PREVIEW_DURATION_MS = 10_000;

interface SoundPreview {
  /** Whether the latest preview failed to play. */
  hasFailed: boolean;
  playingSoundId: SoundId | null;
  /** Null stops the preview. */
  setPlayingSoundId: (soundId: SoundId | null) => void;
}

/** A preview also stops after PREVIEW_DURATION_MS, in the background and on unmount. */
export function useSoundPreview(): SoundPreview {
  const { appLifecycle, clock, logger, previewPlayer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const [playingSoundId, setPlayingSoundId] = useState<SoundId | null>(null);

  useEffect(() => {
    if (playingSoundId === null) {
      return undefined;
    }
    setHasFailed(false);
    previewPlayer.play(SOUNDS[playingSoundId].fileName).catch(error => {
      setPlayingSoundId(null);
      setHasFailed(true);
      logger.logError(`Failed to preview sound ${playingSoundId}`, error);
    });
    const cancelTimer = clock.startTimer(
      () => setPlayingSoundId(null),
      PREVIEW_DURATION_MS,
    );
    const unsubscribe = appLifecycle.subscribe(() => {
      if (!appLifecycle.isInForeground()) {
        setPlayingSoundId(null);
      }
    });
    return () => {
      cancelTimer();
      unsubscribe();
      previewPlayer.stop();
    };
  }, [appLifecycle, clock, logger, playingSoundId, previewPlayer]);

  return { hasFailed, playingSoundId, setPlayingSoundId };
}
