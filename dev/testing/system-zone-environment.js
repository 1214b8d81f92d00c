const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setSystemTimeZone`. A test's own `process.env` is a copy that Node ignores. */
module.exports = class SystemZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setSystemTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
