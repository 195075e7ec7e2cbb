import {
  type RefObject,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { View } from 'react-native';

import { useServices } from '../../../hooks/useServices';

const IMAGE_SIZE = { width: 1080, height: 1350 };
const FILE_NAME = 'jump-wake-progress.png';
/** Lets the sky draw after its layout, and the user see the card before the share sheet covers it. */
const FIRST_SHARE_DELAY_MS = 500;

interface CardSharing {
  cardRef: RefObject<View | null>;
  status: 'sharing' | 'idle' | 'failed';
  startShare: () => void;
}

/** Shares the view of `cardRef` shortly after mounting, and again on each `startShare`. */
export function useCardSharing(): CardSharing {
  const { logger, sharing, viewCapture } = useServices();
  const cardRef = useRef<View>(null);
  const [status, setStatus] = useState<CardSharing['status']>('sharing');

  const shareCard = useCallback(async (): Promise<void> => {
    const pngBase64 =
      cardRef.current &&
      (await viewCapture.capturePng(cardRef.current, IMAGE_SIZE));
    // The card unmounts if the user goes back or an alarm rings during the capture.
    if (pngBase64 !== null && cardRef.current !== null) {
      await sharing.sharePng(pngBase64, FILE_NAME);
    }
  }, [sharing, viewCapture]);

  const startShare = useCallback((): void => {
    setStatus('sharing');
    shareCard()
      .then(() => setStatus('idle'))
      .catch((error: unknown) => {
        logger.logError('Failed to share the progress card', error);
        setStatus('failed');
      });
  }, [logger, shareCard]);

  useEffect(() => {
    const timeoutId = setTimeout(startShare, FIRST_SHARE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [startShare]);

  return { cardRef, status, startShare };
}
