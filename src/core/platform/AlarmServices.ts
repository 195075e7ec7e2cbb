import type { ComponentType } from 'react';

import type { Accelerometer } from './Accelerometer';
import type { AlarmScheduler } from './AlarmScheduler';
import type { SoundPlayer } from './SoundPlayer';
import type { SystemAlarm } from './SystemAlarm';
import type { TimeWheelProps } from './TimeWheel';

/** What it takes to set an alarm, ring it and count jumps. */
export interface AlarmServices {
  alarmScheduler: AlarmScheduler;
  systemAlarm: SystemAlarm;
  alarmPlayer: SoundPlayer;
  /** A second player, so that stopping a preview can never stop an alarm. */
  previewPlayer: SoundPlayer;
  accelerometer: Accelerometer;
  vibrator: { vibrate(durationMs: number): void };
  /** Keeps the screen on while mounted. */
  KeepAwake: ComponentType;
  TimeWheel: ComponentType<TimeWheelProps>;
}
