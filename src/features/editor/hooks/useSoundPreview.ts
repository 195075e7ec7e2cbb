import { useEffect, useState } from 'react';

import { useReportError } from '../../../hooks/useReportError';
import { useServices } from '../../../hooks/useServices';
import { type SoundId, SOUNDS } from '../../../models/Sound';

const PREVIEW_DURATION_MS = 10_000;

interface SoundPreview {
  playingSoundId: SoundId | null;
  /** Null stops the preview. */
  setPlayingSoundId: (soundId: SoundId | null) => void;
}

/** A preview also stops after PREVIEW_DURATION_MS, in the background and on unmount. */
export function useSoundPreview(): SoundPreview {
  const { appLifecycle, clock, previewPlayer } = useServices();
  const reportError = useReportError();
  const [playingSoundId, setPlayingSoundId] = useState<SoundId | null>(null);

  useEffect(() => {
    if (playingSoundId === null) {
      return undefined;
    }
    previewPlayer.play(SOUNDS[playingSoundId].fileName).catch(error => {
      setPlayingSoundId(null);
      reportError(error);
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
  }, [appLifecycle, clock, playingSoundId, previewPlayer, reportError]);

  return { playingSoundId, setPlayingSoundId };
}
