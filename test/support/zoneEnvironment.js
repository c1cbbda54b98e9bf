const { TestEnvironment } = require('jest-environment-node');

/** Adds the global setProcessZone. Inside a test, process.env is a copy that Date ignores. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setProcessZone('UTC');
  }
};
