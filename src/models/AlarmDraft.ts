import type { Alarm } from './Alarm';
import type { CodeSet } from './CodeSet';
import type { PhotoRef } from './PhotoRef';

/** The editor's unsaved copy of an alarm, with its photo and codes inline. */
export interface AlarmDraft extends Pick<
  Alarm,
  | 'id'
  | 'time'
  | 'label'
  | 'repeatDays'
  | 'soundId'
  | 'taskType'
  | 'jumpGoal'
  | 'difficulty'
> {
  photo: PhotoRef | null;
  codeSet: CodeSet | null;
}
