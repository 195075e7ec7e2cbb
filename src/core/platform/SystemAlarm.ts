import type { NativeAlarmStatus, Spec } from './native/specs/NativeSystemAlarm';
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
export interface SystemAlarm extends Omit<Spec, 'getConstants' | 'onChange'> {
  /** True where the system alarm also plays the sound while the app is open (Android). */
  readonly ownsPlayback: boolean;
  openSettings(page: SystemSettingsPage): Promise<void>;
  subscribe(onChange: () => void): Unsubscribe;
}
