import type { Alarm } from '../../models/Alarm';
import type { AlarmDraft } from '../../models/AlarmDraft';
import type { ActionErrorCode } from '../ActionError';
import { requiresPro } from '../entitlement/access';
import { getOccurrenceDate } from '../schedule/occurrenceId';
import { getNextOccurrences } from '../schedule/occurrences';
import { getDraftTask } from './drafts';

/** Returns why the draft's task cannot run, or null if it can. */
export function getTaskError(
  draft: AlarmDraft,
  isPro: boolean,
): ActionErrorCode | null {
  if (requiresPro(draft.taskType) && !isPro) {
    return 'proRequired';
  }
  if (getDraftTask(draft) === null) {
    return draft.taskType === 'photo' ? 'photoMissing' : 'codeMissing';
  }
  return null;
}

/** Saving keeps a skip only if the alarm's time and days are unchanged. */
export function getRetainedExcludedDate(
  draft: AlarmDraft,
  savedAlarm: Alarm | undefined,
): string | null {
  const hasSameSchedule =
    savedAlarm?.time === draft.time &&
    savedAlarm.repeatDays.join() === [...draft.repeatDays].sort().join();
  return hasSameSchedule ? savedAlarm.excludedDate : null;
}

/** When `draft` would first ring if it were saved at `now`. */
export function getDraftOccurrence(
  draft: AlarmDraft,
  savedAlarm: Alarm | undefined,
  now: Date,
): Date {
  const [first, second = first] = getNextOccurrences(draft, now, 2);
  const isFirstSkipped =
    getOccurrenceDate(draft, first) ===
    getRetainedExcludedDate(draft, savedAlarm);
  return isFirstSkipped ? second : first;
}
