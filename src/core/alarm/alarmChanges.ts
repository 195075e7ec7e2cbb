import { addMinutes } from 'date-fns/addMinutes';
import { formatISO } from 'date-fns/formatISO';

import { type Alarm, alarmSchema, MAX_LABEL_LENGTH } from '../../models/Alarm';
import type { AlarmDraft } from '../../models/AlarmDraft';
import type { StoredState } from '../../models/StoredState';
import { type Task, taskSchema } from '../../models/Task';
import { ActionError } from '../ActionError';
import { isProAt } from '../entitlement/access';
import { armAlarm } from '../schedule/arming';
import { normalizeText } from '../text/characters';
import { getRetainedExcludedDate, getTaskError } from './draftRules';
import { getDraftTask } from './drafts';

type AlarmRecords = Pick<StoredState, 'alarms' | 'photos' | 'codeSets'>;

function assertNotRinging(state: StoredState, alarmId: string): void {
  if (state.openSessions.some(session => session.alarmId === alarmId)) {
    throw new ActionError('alarmIsRinging');
  }
}

function getValidTask(state: StoredState, draft: AlarmDraft, now: Date): Task {
  const errorCode = getTaskError(draft, isProAt(state.entitlement, now));
  if (errorCode !== null) {
    throw new ActionError(errorCode);
  }
  return taskSchema.parse(getDraftTask(draft));
}

function upsertRecord<Item extends { id: string }>(
  items: Item[],
  item: Item | null,
): Item[] {
  return item ? [...items.filter(({ id }) => id !== item.id), item] : items;
}

function removeUnusedRecords({
  alarms,
  photos,
  codeSets,
}: AlarmRecords): AlarmRecords {
  const usedIds = new Set(
    alarms.flatMap(alarm => [alarm.photoId, alarm.codeSetId]),
  );
  return {
    alarms,
    photos: photos.filter(({ id }) => usedIds.has(id)),
    codeSets: codeSets.filter(({ id }) => usedIds.has(id)),
  };
}

/** Creates or replaces the draft's alarm, switched on. */
export function saveDraft(
  state: StoredState,
  draft: AlarmDraft,
  now: Date,
): AlarmRecords {
  assertNotRinging(state, draft.id);
  const task = getValidTask(state, draft, now);

  const previous = state.alarms.find(({ id }) => id === draft.id);
  const alarm = alarmSchema.parse({
    ...draft,
    label: normalizeText(draft.label, MAX_LABEL_LENGTH),
    repeatDays: [...draft.repeatDays].sort(),
    enabled: true,
    photoId: task.type === 'photo' ? task.photo.id : null,
    // A printed code stays with the alarm when its task changes, so switching back needs no reprint.
    codeSetId: draft.codeSet?.id ?? null,
    systemAlarmId: null,
    notificationIds: [],
    createdAt: previous?.createdAt ?? now.toISOString(),
    armedAfter: formatISO(now),
    excludedDate: getRetainedExcludedDate(draft, previous),
  } satisfies Alarm);

  return removeUnusedRecords({
    alarms: upsertRecord(
      state.alarms,
      armAlarm(alarm, now, state.closedOccurrences),
    ),
    photos: upsertRecord(state.photos, draft.photo),
    codeSets: upsertRecord(state.codeSets, draft.codeSet),
  });
}

export function updateAlarm(
  state: StoredState,
  alarmId: string,
  update: (alarm: Alarm) => Alarm,
): AlarmRecords {
  assertNotRinging(state, alarmId);
  const alarms = state.alarms.map(alarm =>
    alarm.id === alarmId ? update(alarm) : alarm,
  );
  return removeUnusedRecords({ ...state, alarms });
}

export function deleteAlarm(state: StoredState, alarmId: string): AlarmRecords {
  assertNotRinging(state, alarmId);
  const alarms = state.alarms.filter(({ id }) => id !== alarmId);
  return removeUnusedRecords({ ...state, alarms });
}

/** Rings the draft one minute from `now`, in place of any pending test. */
export function scheduleDraftTest(
  state: StoredState,
  draft: AlarmDraft,
  testAlarmId: string,
  now: Date,
): Pick<StoredState, 'testAlarm'> {
  return {
    testAlarm: {
      id: testAlarmId,
      firesAt: addMinutes(now, 1).toISOString(),
      label: normalizeText(draft.label, MAX_LABEL_LENGTH),
      soundId: draft.soundId,
      task: getValidTask(state, draft, now),
    },
  };
}
