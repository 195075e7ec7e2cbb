import type { Alarm } from '../../models/Alarm';
import type { AlarmDraft } from '../../models/AlarmDraft';
import { DEFAULT_SOUND_ID } from '../../models/Sound';
import type { StoredState } from '../../models/StoredState';
import { DEFAULT_JUMP_TASK, type Task } from '../../models/Task';

const DEFAULT_TIME = '07:00';

export function createDraft(id: string): AlarmDraft {
  return {
    id,
    time: DEFAULT_TIME,
    label: '',
    repeatDays: [],
    soundId: DEFAULT_SOUND_ID,
    taskType: DEFAULT_JUMP_TASK.type,
    jumpGoal: DEFAULT_JUMP_TASK.jumpGoal,
    difficulty: DEFAULT_JUMP_TASK.difficulty,
    photo: null,
    codeSet: null,
  };
}

export function createDraftFromAlarm(
  alarm: Alarm,
  { photos, codeSets }: Pick<StoredState, 'photos' | 'codeSets'>,
): AlarmDraft {
  return {
    id: alarm.id,
    time: alarm.time,
    label: alarm.label,
    repeatDays: alarm.repeatDays,
    soundId: alarm.soundId,
    taskType: alarm.taskType,
    jumpGoal: alarm.jumpGoal,
    difficulty: alarm.difficulty,
    photo: photos.find(({ id }) => id === alarm.photoId) ?? null,
    codeSet: codeSets.find(({ id }) => id === alarm.codeSetId) ?? null,
  };
}

/** Returns null if the draft lacks the photo or code that its task type needs. */
export function getDraftTask({
  taskType,
  jumpGoal,
  difficulty,
  photo,
  codeSet,
}: AlarmDraft): Task | null {
  switch (taskType) {
    case 'jump':
      return { type: 'jump', jumpGoal, difficulty };
    case 'photo':
      return photo && { type: 'photo', photo };
    case 'code':
      return codeSet && { type: 'code', codeSet };
  }
}
