import { Linking, Vibration } from 'react-native';

import type { DeviceServices } from '../../src/core/platform/DeviceServices';
import { KeepAwake } from '../../src/core/platform/native/KeepAwake';
import { logger } from '../../src/core/platform/native/logger';
import { region } from '../../src/core/platform/native/region';
import { FakeAccelerometer } from '../../test/fakes/FakeAccelerometer';
import { FakeAlarmScheduler } from '../../test/fakes/FakeAlarmScheduler';
import { FakeAppLifecycle } from '../../test/fakes/FakeAppLifecycle';
import type { FakeBillingService } from '../billing/FakeBillingService';
import { createPreviewAccountServices } from './account/createPreviewAccountServices';
import { createAudioPlayer } from './alarm/audioPlayer';
import { PreviewTimeWheel } from './alarm/PreviewTimeWheel';
import { createPreviewBilling } from './billing/createPreviewBilling';
import { createPreviewCameraServices } from './camera/createPreviewCameraServices';
import { connectDeviceSettings } from './device/deviceSettings';
import { localStorageStore } from './device/localStorageStore';
import { PreviewClock } from './device/PreviewClock';
import { PreviewPermissions } from './device/PreviewPermissions';
import { PreviewSystemAlarm } from './device/PreviewSystemAlarm';
import { createPreviewSharingServices } from './sharing/createPreviewSharingServices';

/** The stand-ins, with the types through which the panel controls them. */
export interface PreviewServices extends DeviceServices {
  accelerometer: FakeAccelerometer;
  alarmScheduler: FakeAlarmScheduler;
  appLifecycle: FakeAppLifecycle;
  billing: FakeBillingService;
  clock: PreviewClock;
  permissions: PreviewPermissions;
  systemAlarm: PreviewSystemAlarm;
}

export interface PreviewProps {
  services: PreviewServices;
}

export function createPreviewServices(): PreviewServices {
  const clock = new PreviewClock();
  const permissions = new PreviewPermissions();
  const services: PreviewServices = {
    clock,
    permissions,
    appLifecycle: new FakeAppLifecycle(),
    keyValueStore: localStorageStore,
    region,
    linking: Linking,
    logger,
    alarmScheduler: new FakeAlarmScheduler(clock, permissions),
    systemAlarm: new PreviewSystemAlarm(clock),
    alarmPlayer: createAudioPlayer(),
    previewPlayer: createAudioPlayer(),
    accelerometer: new FakeAccelerometer(),
    vibrator: Vibration,
    KeepAwake,
    TimeWheel: PreviewTimeWheel,
    billing: createPreviewBilling(clock),
    ...createPreviewCameraServices(),
    ...createPreviewSharingServices(),
    ...createPreviewAccountServices(),
  };
  connectDeviceSettings(services);
  return services;
}
