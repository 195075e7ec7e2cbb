import { Vibration } from 'react-native';

import type { AlarmServices } from '../AlarmServices';
import { accelerometer } from './accelerometer';
import { KeepAwake } from './KeepAwake';
import { logger } from './logger';
import { createAlarmScheduler } from './notifications/alarmScheduler';
import { createSoundPlayer } from './soundPlayer';
import NativeSystemAlarm from './specs/NativeSystemAlarm';
import { createSystemAlarm } from './systemAlarm';
import { TimeWheel } from './TimeWheel';

/** Call it as the entry file loads, since a notification can start the process without a screen. */
export function createAlarmServices(): AlarmServices {
  return {
    alarmScheduler: createAlarmScheduler(logger),
    systemAlarm: createSystemAlarm(NativeSystemAlarm),
    alarmPlayer: createSoundPlayer(),
    previewPlayer: createSoundPlayer(),
    accelerometer,
    vibrator: Vibration,
    KeepAwake,
    TimeWheel,
  };
}
