import { after, describe, mock } from 'node:test'
import { pathToFileURL } from 'node:url'

import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'

const FILE_TIMEOUT_MS = 10 * MINUTE_MS
const EXIT_TIMEOUT_MS = 2 * SECOND_MS

/** Runs the file as a suite, so that its top-level hooks apply only to its own tests. */
function runTestFile (path) {
  return describe(path, { timeout: FILE_TIMEOUT_MS }, async () => {
    after(() => mock.reset())
    await import(pathToFileURL(path))
  })
}

/** Runs the test files one after another in this process, and then ends the process. */
export async function runTestFiles (paths) {
  for (const path of paths) await runTestFile(path)

  // A failed test can leave a socket open, which would keep the process alive.
  setTimeout(() => process.exit(), EXIT_TIMEOUT_MS).unref()
}
