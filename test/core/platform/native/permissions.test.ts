import { Platform } from 'react-native';
import * as nativePermissions from 'react-native-permissions';

import { createPermissions } from '../../../../src/core/platform/native/permissions';
import { type PlatformName, PLATFORMS } from './resetNativeRuntime';
import { runUntilTimeout } from './runUntilTimeout';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const library = jest.mocked(nativePermissions);

function setUpPermissions(platform: PlatformName, version = 36) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  library.check.mockResolvedValue('denied');
  library.request.mockResolvedValue('granted');
  library.checkNotifications.mockResolvedValue({
    status: 'denied',
    settings: {},
  });
  return createPermissions();
}

describe.each(PLATFORMS)('permissions on %s', platform => {
  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'reports the library status %s as %s',
    async (status, expectedStatus) => {
      const permissions = setUpPermissions(platform);
      library.check.mockResolvedValue(status);
      library.checkNotifications.mockResolvedValue({ status, settings: {} });

      expect(await permissions.getStatus('camera')).toBe(expectedStatus);
      expect(await permissions.getStatus('notifications')).toBe(expectedStatus);
    },
  );

  it('rejects when a check never settles', async () => {
    const permissions = setUpPermissions(platform);
    library.check.mockReturnValue(new Promise(() => {}));

    const result = runUntilTimeout(() => permissions.getStatus('camera'));

    await expect(result).rejects.toThrow('timed out');
  });

  it('requests notifications with sound and critical alerts', async () => {
    const status = await setUpPermissions(platform).request('notifications');

    expect(status).toBe('granted');
    expect(library.requestNotifications).toHaveBeenCalledWith([
      'alert',
      'sound',
      'criticalAlert',
    ]);
  });

  it.each([
    ['notifications', 'notifications'],
    ['camera', 'application'],
  ] as const)(
    'for %s opens the %s settings page',
    async (name, expectedPage) => {
      await setUpPermissions(platform).openSettings(name);

      expect(library.openSettings).toHaveBeenCalledWith(expectedPage);
    },
  );
});

it.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
] as const)(
  'requests the camera on %s as %s',
  async (platform, expectedPermission) => {
    await setUpPermissions(platform).request('camera');

    expect(library.request).toHaveBeenCalledWith(expectedPermission);
  },
);

describe('on Android, where a check never reports a blocked permission', () => {
  async function setUpBlockedCamera() {
    const permissions = setUpPermissions('android');
    library.request.mockResolvedValue('blocked');
    await permissions.request('camera');
    return permissions;
  }

  it('remembers that a request was blocked', async () => {
    const permissions = await setUpBlockedCamera();

    expect(await permissions.getStatus('camera')).toBe('denied');
  });

  it('keeps the other permission requestable', async () => {
    const permissions = await setUpBlockedCamera();

    expect(await permissions.getStatus('notifications')).toBe('requestable');
  });

  it('forgets the block once the permission has been granted in Settings', async () => {
    const permissions = await setUpBlockedCamera();
    library.check.mockResolvedValueOnce('granted');

    expect(await permissions.getStatus('camera')).toBe('granted');
    expect(await permissions.getStatus('camera')).toBe('requestable');
  });

  it.each([
    [32, 'denied'],
    [33, 'requestable'],
  ])(
    'reports disabled notifications at API level %i as %s',
    async (apiLevel, expectedStatus) => {
      const permissions = setUpPermissions('android', apiLevel);

      expect(await permissions.getStatus('notifications')).toBe(expectedStatus);
    },
  );
});
