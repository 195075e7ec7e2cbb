import type { Alarm } from '../../models/Alarm';
import type { TestAlarm } from '../../models/TestAlarm';
import { getLocalTime } from '../time/wallClock';

/** The fields that decide what a notification or system alarm shows and plays. */
export type AlarmSummary = Pick<
  Alarm,
  'time' | 'label' | 'soundId' | 'taskType' | 'jumpGoal'
>;

/** Summarizes a test alarm or an open session that rings at `instant`. */
export function createAlarmSummary(
  { label, soundId, task }: Pick<TestAlarm, 'label' | 'soundId' | 'task'>,
  instant: Date,
): AlarmSummary {
  return {
    time: getLocalTime(instant),
    label,
    soundId,
    taskType: task.type,
    jumpGoal: task.type === 'jump' ? task.jumpGoal : 0,
  };
}
