const {TestEnvironment} = require('jest-environment-node');

/** Adds a global `setTimeZone`. A test cannot set `TZ` itself: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
