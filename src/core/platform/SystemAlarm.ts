import type {
  AlarmSchedule,
  ExactOccurrence,
  FiredOccurrence,
  NativeAlarmStatus,
} from './native/specs/NativeSystemAlarm';
import type { Unsubscribe } from './Unsubscribe';

export type {
  AlarmContent,
  AlarmRule,
  AlarmSchedule,
  ExactOccurrence,
  FiredOccurrence,
} from './native/specs/NativeSystemAlarm';

export type SystemAlarmStatus = NativeAlarmStatus;

export type SystemSettingsPage =
  | 'authorization'
  | 'fullScreenIntent'
  | 'battery'
  | 'powerSave'
  | 'volume'
  | 'doNotDisturb';

/** The alarm that rings without JavaScript. NativeSystemAlarm.ts documents each method. */
export interface SystemAlarm {
  /** True where the system alarm also plays the sound while the app is open (Android). */
  readonly ownsPlayback: boolean;
  replaceSchedule(schedule: AlarmSchedule): Promise<void>;
  getFiredOccurrences(): Promise<FiredOccurrence[]>;
  sustainOccurrence(
    occurrence: ExactOccurrence,
    isAppPlaying: boolean,
  ): Promise<void>;
  completeOccurrence(occurrenceId: string): Promise<void>;
  consumeTappedOccurrenceId(): Promise<string | null>;
  getStatus(): Promise<SystemAlarmStatus>;
  requestAuthorization(): Promise<void>;
  openSettings(page: SystemSettingsPage): Promise<void>;
  subscribe(onChange: () => void): Unsubscribe;
}
