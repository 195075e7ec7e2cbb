import { TZDate } from '@date-fns/tz';

import type { Session } from '../../models/Session';
import { WAKE_WINDOW_MS } from '../session/wakeWindow';
import { getLocalTime } from '../time/wallClock';

/** The time from firing to completion, or null if the session did not complete. */
export function getWakeDurationMs({
  firedAt,
  completedAt,
}: Session): number | null {
  // The difference is negative if the clock was moved back during the session.
  return completedAt === null
    ? null
    : Math.max(0, Date.parse(completedAt) - Date.parse(firedAt));
}

export function isCompletedOnTime(session: Session): boolean {
  const durationMs = getWakeDurationMs(session);
  return durationMs !== null && durationMs <= WAKE_WINDOW_MS;
}

/** HH:mm of the completion, or else of the firing, at the session's own UTC offset. */
export function getSessionTime({
  firedAt,
  completedAt,
  utcOffset,
}: Session): string {
  // Hermes' Intl rejects an offset as a zone, and TZDate then parses the offset itself.
  return getLocalTime(new TZDate(completedAt ?? firedAt, utcOffset));
}
