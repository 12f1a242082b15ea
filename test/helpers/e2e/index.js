import { afterEach } from 'node:test'

import { runAfterAllFiles } from '#test/helpers/run-test-files.js'

import { startHarness } from './harness.js'

export { VIEWPORTS } from './device.js'

let harness

/** Returns the harness that this process's test files share, and closes devices after each test. */
export async function setUpHarness () {
  if (!harness) {
    harness = await startHarness({ hasReducedRendering: true })
    runAfterAllFiles(harness.stopHarness)
  }
  afterEach(harness.closeDevices)
  return harness
}
