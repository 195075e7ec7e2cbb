import { format } from 'date-fns/format';

import type { Alarm } from '../../models/Alarm';
import type { OpenSession } from '../../models/Session';
import { DEFAULT_SOUND_ID } from '../../models/Sound';
import type { StoredState } from '../../models/StoredState';
import { DEFAULT_JUMP_TASK } from '../../models/Task';
import type { TestAlarm } from '../../models/TestAlarm';
import { createDraftFromAlarm, getDraftTask } from '../alarm/drafts';
import { getAlarmId, getTestOccurrenceId } from '../schedule/occurrenceId';
import { getLocalDate } from '../time/wallClock';

type SessionSource = Pick<OpenSession, 'label' | 'soundId' | 'task' | 'isTest'>;

function createSession(
  occurrenceId: string,
  firedAt: Date,
  { label, soundId, task, isTest }: SessionSource,
): OpenSession {
  return {
    id: occurrenceId,
    alarmId: getAlarmId(occurrenceId),
    label,
    taskType: task.type,
    firedAt: firedAt.toISOString(),
    localDate: getLocalDate(firedAt),
    utcOffset: format(firedAt, 'xxx'),
    startedAt: null,
    completedAt: null,
    state: 'ringing',
    jumpsCounted: 0,
    rejectedMotions: 0,
    attempts: 0,
    task,
    soundId,
    isTest,
  };
}

/** If the alarm, its photo or its code is unreadable, the default jump task stops the sound. */
export function createAlarmSession(
  occurrenceId: string,
  firedAt: Date,
  alarm: Alarm | undefined,
  state: StoredState,
): OpenSession {
  const task = alarm && getDraftTask(createDraftFromAlarm(alarm, state));
  return createSession(occurrenceId, firedAt, {
    label: alarm?.label ?? '',
    soundId: alarm?.soundId ?? DEFAULT_SOUND_ID,
    task: task ?? DEFAULT_JUMP_TASK,
    isTest: false,
  });
}

export function createTestSession(testAlarm: TestAlarm): OpenSession {
  return createSession(
    getTestOccurrenceId(testAlarm),
    new Date(testAlarm.firesAt),
    { ...testAlarm, isTest: true },
  );
}
