import { getDefaultStore } from 'jotai';
import { atomWithStorage } from 'jotai/utils';

import type { PermissionStatus } from '../../../src/core/platform/Permissions';
import type { SystemAlarmStatus } from '../../../src/core/platform/SystemAlarm';
import type { FakeAccelerometer } from '../../../test/fakes/FakeAccelerometer';
import type { PreviewServices } from '../createPreviewServices';
import { PREVIEW_KEYS } from '../storageKeys';

export interface DeviceSettings extends SystemAlarmStatus {
  notifications: PermissionStatus;
  camera: PermissionStatus;
  motionSensor: FakeAccelerometer['state'];
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  notifications: 'requestable',
  camera: 'requestable',
  motionSensor: 'working',
  authorization: 'notDetermined',
  isPowerSaveMode: false,
  volume: 1,
  canUseFullScreenIntent: true,
  isBatteryRestricted: false,
  isMutedByDoNotDisturb: false,
};

export const deviceSettingsAtom = atomWithStorage(
  PREVIEW_KEYS.deviceSettings,
  DEFAULT_DEVICE_SETTINGS,
  undefined,
  { getOnInit: true },
);

/** Keeps the stand-ins and the panel's settings equal, in both directions. */
export function connectDeviceSettings({
  accelerometer,
  appLifecycle,
  permissions,
  systemAlarm,
}: PreviewServices): void {
  const store = getDefaultStore();

  function applySettings(): void {
    const { notifications, camera, motionSensor, ...status } =
      store.get(deviceSettingsAtom);
    permissions.statuses = { notifications, camera };
    accelerometer.state = motionSensor;
    systemAlarm.status = status;
    // On a phone, the user returns from the system settings to the app.
    appLifecycle.setState('foreground');
  }

  function storePromptResponses(): void {
    const { authorization } = systemAlarm.status;
    store.set(deviceSettingsAtom, settings => ({
      ...settings,
      ...permissions.statuses,
      authorization,
    }));
  }

  applySettings();
  store.sub(deviceSettingsAtom, applySettings);
  permissions.promptAnswers.subscribe(storePromptResponses);
  systemAlarm.promptAnswers.subscribe(storePromptResponses);
}
