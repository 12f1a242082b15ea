import { after, afterEach } from 'node:test'

import { startHarness } from './harness.js'

export { VIEWPORTS } from './device.js'

/** Starts one harness for a test file, and closes the devices after each test. */
export async function setUpHarness (options) {
  const harness = await startHarness(options)
  afterEach(() => harness.closeDevices())
  after(() => harness.stopHarness())
  return harness
}
