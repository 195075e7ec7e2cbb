import type * as ReactNative from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

export type PlatformName = (typeof PLATFORMS)[number];

/**
 * Empties the module registry and installs fake native modules, so that a
 * library which reads `Platform.OS` as it loads runs its real JavaScript.
 * Require the module under test afterwards.
 */
export function resetNativeRuntime(
  platform: PlatformName,
  nativeModules: Record<string, object>,
) {
  jest.resetModules();
  const reactNative: typeof ReactNative = require('react-native');
  Object.assign(reactNative.Platform, { OS: platform });
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** The methods that NativeEventEmitter requires of a native module. */
export function createEmitterMethods() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
