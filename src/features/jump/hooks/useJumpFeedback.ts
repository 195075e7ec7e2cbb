import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { CancelTimer } from '../../../core/platform/Clock';
import { useServices } from '../../../hooks/useServices';

const VIBRATION_DURATION_MS = 60;
const REJECTION_DURATION_MS = 2500;

interface JumpFeedback {
  isRejectionVisible: boolean;
  signalJump: (jumpsCounted: number) => void;
  signalRejection: () => void;
}

/** The phone is against the user's chest, so each result is also felt or spoken. */
export function useJumpFeedback(jumpGoal: number): JumpFeedback {
  const { t } = useTranslation();
  const { clock, vibrator } = useServices();
  const [isRejectionVisible, setIsRejectionVisible] = useState(false);
  const cancelTimerRef = useRef<CancelTimer>(null);

  useEffect(() => () => cancelTimerRef.current?.(), []);

  function signalJump(jumpsCounted: number): void {
    setIsRejectionVisible(false);
    vibrator.vibrate(VIBRATION_DURATION_MS);
    AccessibilityInfo.announceForAccessibility(
      t('jump.countAnnouncement', { jumpsCounted, jumpGoal }),
    );
  }

  function signalRejection(): void {
    setIsRejectionVisible(true);
    AccessibilityInfo.announceForAccessibility(t('jump.rejected'));
    cancelTimerRef.current?.();
    cancelTimerRef.current = clock.startTimer(
      () => setIsRejectionVisible(false),
      REJECTION_DURATION_MS,
    );
  }

  return { isRejectionVisible, signalJump, signalRejection };
}
