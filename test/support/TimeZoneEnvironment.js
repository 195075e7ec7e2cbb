const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Tests see a copy of `process.env`, so only the environment can change the real TZ. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
