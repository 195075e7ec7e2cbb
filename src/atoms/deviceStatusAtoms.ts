import isEqual from 'fast-deep-equal';
import { atom } from 'jotai';

import type {
  PermissionName,
  PermissionStatus,
} from '../core/platform/Permissions';
import type { RegionSettings } from '../core/platform/Region';
import type { SystemAlarmStatus } from '../core/platform/SystemAlarm';
import { servicesAtom } from './servicesAtom';
import { settingsAtom } from './stateAtoms';

export interface DeviceStatus {
  permissions: Record<PermissionName, PermissionStatus>;
  systemAlarm: SystemAlarmStatus;
  region: RegionSettings;
}

/** Until the first read succeeds, nothing counts as granted. */
export const deviceStatusAtom = atom<DeviceStatus>({
  permissions: { notifications: 'requestable', camera: 'requestable' },
  systemAlarm: {
    authorization: 'notDetermined',
    isPowerSaveMode: false,
    volume: 1,
    canUseFullScreenIntent: null,
    isBatteryRestricted: null,
    isMutedByDoNotDisturb: null,
  },
  region: { uses24HourClock: false, firstDayOfWeek: 1 },
});

export const hasSystemAlarmStatusAtom = atom(false);

export const isInForegroundAtom = atom(true);

export const isSystemAlarmActiveAtom = atom(
  get =>
    get(settingsAtom).systemAlarmsEnabled &&
    get(deviceStatusAtom).systemAlarm.authorization === 'authorized',
);

export const uses24HourClockAtom = atom(get => {
  const { timeFormat } = get(settingsAtom);
  return timeFormat === 'system'
    ? get(deviceStatusAtom).region.uses24HourClock
    : timeFormat === '24h';
});

export const firstDayOfWeekAtom = atom(
  get => get(deviceStatusAtom).region.firstDayOfWeek,
);

/** A failed read keeps its last known value and does not affect the others. */
export const refreshDeviceStatusAtom = atom(
  null,
  async (get, set): Promise<void> => {
    const { logger, permissions, region, systemAlarm } = get(servicesAtom);

    function logFailure(error: unknown): null {
      logger.logError('Failed to read the device status', error);
      return null;
    }

    const [notifications, camera, systemAlarmStatus, regionSettings] =
      await Promise.all([
        permissions.getStatus('notifications').catch(logFailure),
        permissions.getStatus('camera').catch(logFailure),
        systemAlarm.getStatus().catch(logFailure),
        Promise.resolve()
          .then(() => region.getSettings())
          .catch(logFailure),
      ]);
    const previous = get(deviceStatusAtom);
    const status: DeviceStatus = {
      permissions: {
        notifications: notifications ?? previous.permissions.notifications,
        camera: camera ?? previous.permissions.camera,
      },
      systemAlarm: systemAlarmStatus ?? previous.systemAlarm,
      region: regionSettings ?? previous.region,
    };
    if (!isEqual(previous, status)) {
      set(deviceStatusAtom, status);
    }
    if (systemAlarmStatus !== null) {
      set(hasSystemAlarmStatusAtom, true);
    }
  },
);
