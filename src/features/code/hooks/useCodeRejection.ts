import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { CancelTimer } from '../../../core/platform/Clock';
import { useServices } from '../../../hooks/useServices';

/** Counted from the last frame that contained a rejected code. */
const MESSAGE_DURATION_MS = 2500;
const VIBRATION_DURATION_MS = 120;

interface CodeRejection {
  /** `message` while a rejected code is in view, otherwise null. */
  visibleMessage: string | null;
  rejectPayload: (payload: string) => void;
}

/** A code is read in every frame, but vibrates and calls `onReject` once for as long as the message shows. */
export function useCodeRejection(
  message: string,
  onReject?: () => void,
): CodeRejection {
  const { clock, vibrator } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  const recentPayloadsRef = useRef(new Set<string>());
  const cancelTimerRef = useRef<CancelTimer>(null);

  useEffect(() => () => cancelTimerRef.current?.(), []);

  function hideMessage(): void {
    recentPayloadsRef.current.clear();
    setIsVisible(false);
  }

  function rejectPayload(payload: string): void {
    cancelTimerRef.current?.();
    cancelTimerRef.current = clock.startTimer(hideMessage, MESSAGE_DURATION_MS);
    if (!recentPayloadsRef.current.has(payload)) {
      recentPayloadsRef.current.add(payload);
      setIsVisible(true);
      vibrator.vibrate(VIBRATION_DURATION_MS);
      AccessibilityInfo.announceForAccessibility(message);
      onReject?.();
    }
  }

  return { visibleMessage: isVisible ? message : null, rejectPayload };
}
