const { TestEnvironment } = require('jest-environment-node');

/** React Native's test environment, plus `setTimeZone`: a test's own `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
