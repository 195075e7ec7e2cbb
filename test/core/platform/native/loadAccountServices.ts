import type * as AccountServicesModule from '../../../../src/core/platform/native/createAccountServices';
import { type PlatformName, resetNativeRuntime } from './resetNativeRuntime';

/** Runs the JavaScript of app-auth, config and keychain over fake native modules. */
export function loadAccountServices(
  platform: PlatformName,
  config: Record<string, string> = {},
) {
  const nativeModules = {
    RNAppAuth: { authorize: jest.fn() },
    RNCConfigModule: { getConfig: () => ({ config }) },
    RNKeychainManager: {
      getGenericPasswordForOptions: jest.fn(),
      resetGenericPasswordForOptions: jest.fn(),
      setGenericPasswordForOptions: jest.fn(),
    },
  };
  resetNativeRuntime(platform, nativeModules);
  const {
    createAccountServices,
  }: typeof AccountServicesModule = require('../../../../src/core/platform/native/createAccountServices');
  return { ...nativeModules, createAccountServices };
}
