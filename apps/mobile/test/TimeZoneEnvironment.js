const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Gives tests a global `setTimeZone(name)`. A test's own `process.env` is a copy, so assigning
 * `TZ` there does not change `Date`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
