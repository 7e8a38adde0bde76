const { TestEnvironment } = require('jest-environment-node')

/**
 * Provides the global setTimeZone(timeZone). A test's process.env is a copy, so assigning TZ there has no effect on
 * Date; only an environment can reach the real one.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone

  async setup() {
    await super.setup()
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone
    }
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone
    await super.teardown()
  }
}
