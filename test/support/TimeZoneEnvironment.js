const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so only the environment can change the process's time zone. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
  }
};
