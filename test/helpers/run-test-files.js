import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { after, describe, mock } from 'node:test'
import { pathToFileURL } from 'node:url'

import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'

const FILE_TIMEOUT_MS = 10 * MINUTE_MS
const EXIT_TIMEOUT_MS = 2 * SECOND_MS

/** Null under `node --test FILE`, where the process runs a single file. */
let processHooks = null

/** Like `after`, for a resource that all test files of this process share. */
export function runAfterAllFiles (hook) {
  if (processHooks) processHooks.push(hook)
  else after(hook)
}

/** Runs the file as a suite, so that its top-level hooks apply only to its own tests. */
function runTestFile (path) {
  return describe(path, { timeout: FILE_TIMEOUT_MS }, async () => {
    after(() => mock.reset())
    await import(pathToFileURL(path))
  })
}

/** Returns true in exactly one process: `mkdirSync` returns a path only if it created it. */
function acquireLock (lockPath) {
  return mkdirSync(lockPath, { recursive: true }) !== undefined
}

/** Runs each file that no other process has locked in `lockDirectory`, and ends the process. */
export async function runTestFiles (paths, lockDirectory) {
  processHooks = []
  for (const [index, path] of paths.entries()) {
    if (acquireLock(join(lockDirectory, `file-${index}.lock`))) await runTestFile(path)
  }
  for (const hook of processHooks) await hook()

  // A failed test can leave a socket open, which would keep the process alive.
  setTimeout(() => process.exit(), EXIT_TIMEOUT_MS).unref()
}
