import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  type NotificationOption,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../Permissions';
import { rejectOnTimeout } from './rejectOnTimeout';

/** Before this Android version, notifications are enabled only in Settings. */
const NOTIFICATION_PROMPT_API_LEVEL = 33;

/** iOS ignores `criticalAlert` unless the app has Apple's entitlement for it. */
const NOTIFICATION_OPTIONS: NotificationOption[] = [
  'alert',
  'sound',
  'criticalAlert',
];

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function getCameraPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

async function checkNativeStatus(name: PermissionName): Promise<NativeStatus> {
  return name === 'camera'
    ? check(getCameraPermission())
    : (await checkNotifications()).status;
}

async function requestNativeStatus(
  name: PermissionName,
): Promise<NativeStatus> {
  return name === 'camera'
    ? request(getCameraPermission())
    : (await requestNotifications(NOTIFICATION_OPTIONS)).status;
}

function hasSystemPrompt(name: PermissionName): boolean {
  if (Platform.OS === 'android' && name === 'notifications') {
    return Platform.Version >= NOTIFICATION_PROMPT_API_LEVEL;
  }
  return true;
}

export function createPermissions(): Permissions {
  // Android reports `blocked` from a request only, never from a check. The set
  // is not persisted, because the system can make a permission requestable again.
  const blockedNames = new Set<PermissionName>();

  function recordStatus(
    name: PermissionName,
    status: NativeStatus,
  ): PermissionStatus {
    if (status === 'blocked') {
      blockedNames.add(name);
    } else {
      blockedNames.delete(name);
    }
    return STATUS_BY_NATIVE_STATUS[status];
  }

  return {
    async getStatus(name) {
      const status = await rejectOnTimeout(
        'checkNativeStatus',
        checkNativeStatus(name),
      );
      const canPrompt = hasSystemPrompt(name) && !blockedNames.has(name);
      return recordStatus(
        name,
        status === 'denied' && !canPrompt ? 'blocked' : status,
      );
    },
    request: async name => recordStatus(name, await requestNativeStatus(name)),
    openSettings: name =>
      openSettings(name === 'notifications' ? 'notifications' : 'application'),
  };
}
