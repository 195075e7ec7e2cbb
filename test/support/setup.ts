import { Platform } from 'react-native';

declare global {
  /** Changes the device's time zone until the end of the test. */
  function setTimeZone(timeZone: string): void;
}

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

// The preset reports version 1000.0.0, for which Paper animates shadows natively and throws.
Platform.constants.reactNativeVersion.minor = 86;

setTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
