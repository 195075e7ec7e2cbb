import { atom } from 'jotai';
import { v4 as createUuid } from 'uuid';

import {
  deleteAlarm,
  saveDraft,
  scheduleDraftTest,
  updateAlarm,
} from '../core/alarm/alarmChanges';
import { armAlarm, getArmedOccurrences } from '../core/schedule/arming';
import { getOccurrenceDate } from '../core/schedule/occurrenceId';
import { isOnceOnly } from '../core/schedule/occurrences';
import type { AlarmDraft } from '../models/AlarmDraft';
import { draftAtom } from './draftAtoms';
import { changeStateAtom } from './engine/changeStateAtom';
import { deleteUnusedPhotosAtom } from './engine/deleteUnusedPhotosAtom';

export const saveAlarmAtom = atom(
  null,
  (_get, set, draft: AlarmDraft): Promise<void> =>
    set(changeStateAtom, (state, now) => saveDraft(state, draft, now)),
);

export const closeDraftAtom = atom(null, async (_get, set): Promise<void> => {
  set(draftAtom, null);
  await set(deleteUnusedPhotosAtom);
});

export const deleteAlarmAtom = atom(
  null,
  (_get, set, alarmId: string): Promise<void> =>
    set(changeStateAtom, state => deleteAlarm(state, alarmId)),
);

export const setAlarmEnabledAtom = atom(
  null,
  (_get, set, alarmId: string, enabled: boolean): Promise<void> =>
    set(changeStateAtom, (state, now) =>
      updateAlarm(state, alarmId, alarm =>
        armAlarm(
          { ...alarm, enabled, excludedDate: null },
          now,
          state.closedOccurrences,
        ),
      ),
    ),
);

export const skipNextOccurrenceAtom = atom(
  null,
  (_get, set, alarmId: string): Promise<void> =>
    set(changeStateAtom, (state, now) =>
      updateAlarm(state, alarmId, alarm => {
        const nextInstant = getArmedOccurrences(alarm, now, 1).at(0);
        return nextInstant && !isOnceOnly(alarm)
          ? { ...alarm, excludedDate: getOccurrenceDate(alarm, nextInstant) }
          : alarm;
      }),
    ),
);

export const undoSkipAtom = atom(
  null,
  (_get, set, alarmId: string): Promise<void> =>
    set(changeStateAtom, state =>
      updateAlarm(state, alarmId, alarm => ({ ...alarm, excludedDate: null })),
    ),
);

export const switchToJumpsAtom = atom(
  null,
  (_get, set, alarmId: string): Promise<void> =>
    set(changeStateAtom, state =>
      updateAlarm(state, alarmId, alarm => ({
        ...alarm,
        taskType: 'jump',
        photoId: null,
      })),
    ),
);

export const scheduleTestAtom = atom(
  null,
  (_get, set, draft: AlarmDraft): Promise<void> =>
    set(changeStateAtom, (state, now) =>
      scheduleDraftTest(state, draft, createUuid(), now),
    ),
);

/** Has no effect on a test that is already ringing. */
export const cancelTestAtom = atom(null, (_get, set): Promise<void> =>
  set(changeStateAtom, () => ({ testAlarm: null })),
);
