import isEqual from 'fast-deep-equal';

import type { ActionErrorCode } from '../../../core/ActionError';
import { getDraftTask } from '../../../core/alarm/drafts';
import { requiresPro } from '../../../core/entitlement/access';
import { getNextOccurrences } from '../../../core/schedule/occurrences';
import { isSkipped } from '../../../core/schedule/upcoming';
import type { Alarm } from '../../../models/Alarm';
import type { AlarmDraft } from '../../../models/AlarmDraft';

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

/** When `draft` would first ring if it were saved at `now`. A skip survives only an unchanged schedule. */
export function getDraftOccurrence(
  draft: AlarmDraft,
  savedAlarm: Alarm | undefined,
  now: Date,
): Date {
  const [first, second = first] = getNextOccurrences(draft, now, 2);
  const hasSameSchedule =
    savedAlarm?.time === draft.time &&
    isEqual(savedAlarm.repeatDays, draft.repeatDays);
  return hasSameSchedule && isSkipped(savedAlarm, first) ? second : first;
}
