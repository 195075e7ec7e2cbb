import type * as Notifee from '@notifee/react-native';

import type * as ServicesModule from '../../../../src/core/platform/native/createAlarmServices';
import {
  createEmitterMethods,
  type PlatformName,
  PLATFORMS,
  resetNativeRuntime,
} from './resetNativeRuntime';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

function setUpServices(platform: PlatformName) {
  const nativeSystemAlarm = { completeOccurrence: jest.fn() };
  resetNativeRuntime(platform, {
    SystemAlarm: nativeSystemAlarm,
    RNSound: { ...createEmitterMethods(), getDirectories: () => ({}) },
    RNSensorsAccelerometer: {},
    ReactNativeKCKeepAwake: {},
  });
  const {
    createAlarmServices,
  }: typeof ServicesModule = require('../../../../src/core/platform/native/createAlarmServices');
  return { services: createAlarmServices(), nativeSystemAlarm };
}

describe.each(PLATFORMS)('the alarm services on %s', platform => {
  it('register the background notification handler without a subscriber', () => {
    setUpServices(platform);

    const {
      default: notifee,
    }: typeof Notifee = require('@notifee/react-native');

    expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  });

  it('use the SystemAlarm native module', async () => {
    const { services, nativeSystemAlarm } = setUpServices(platform);

    await services.systemAlarm.completeOccurrence('occurrence-1');

    expect(nativeSystemAlarm.completeOccurrence).toHaveBeenCalledWith(
      'occurrence-1',
    );
  });

  it('have separate players for alarms and previews', () => {
    const { services } = setUpServices(platform);

    expect(services.previewPlayer).not.toBe(services.alarmPlayer);
  });
});
