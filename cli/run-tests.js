// Usage: node cli/run-tests.js --processes=COUNT DIRECTORY...
// Runs the *.test.js files under the directories with Node's test runner. Loading the server takes
// longer than most files' tests, so COUNT parallel processes each run several files.
import { spawnSync } from 'node:child_process'
import { mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { constants, getPriority, setPriority, tmpdir } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { MINUTE_MS } from '@takesheet/common/time.js'

import { dropRemainingDatabases } from '#test/helpers/server/test-database.js'

const RUNNER_URL = import.meta.resolve('#test/helpers/run-test-files.js')
// Each file has a timeout too, but that does not cover its loading or a blocked event loop.
const PROCESS_TIMEOUT_MS = 20 * MINUTE_MS

function listTestPaths (directory) {
  return readdirSync(directory, { recursive: true })
    .filter(path => path.endsWith('.test.js'))
    .map(path => join(directory, path))
}

/** A large file tends to run long, and would delay the end if it started last. */
function compareBySizeDescending (firstPath, secondPath) {
  return statSync(secondPath).size - statSync(firstPath).size
}

/** Node's runner starts one process for each file that it is given. Returns the files' paths. */
function writeEntryFiles (outputDirectory, testPaths, processCount) {
  return Array.from({ length: processCount }, (_, processIndex) => {
    const entryPath = join(outputDirectory, `process-${processIndex}.mjs`)
    writeFileSync(entryPath, `
      import { runTestFiles } from ${JSON.stringify(RUNNER_URL)}
      await runTestFiles(${JSON.stringify(testPaths)}, ${JSON.stringify(outputDirectory)})
    `)
    return entryPath
  })
}

const { values: options, positionals: testDirectories } = parseArgs({
  options: { processes: { type: 'string', default: '1' } },
  allowPositionals: true
})
const testPaths = testDirectories.flatMap(listTestPaths).sort(compareBySizeDescending)
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'takesheet-test-'))
const entryPaths = writeEntryFiles(temporaryDirectory, testPaths, Number(options.processes))

// The server runs ffmpeg at this priority. Test processes at a higher one would starve it.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))

// Ctrl+C also reaches the test processes. This one continues, to clean up after them.
process.on('SIGINT', () => { process.exitCode = 1 })

const runnerArgs = [
  // Node 20 marks the runner's mock timers as experimental.
  '--disable-warning=ExperimentalWarning',
  '--test',
  '--test-reporter=spec',
  `--test-concurrency=${entryPaths.length}`,
  `--test-timeout=${PROCESS_TIMEOUT_MS}`
]
const { status } = spawnSync(process.execPath, [...runnerArgs, ...entryPaths], {
  env: { ...process.env, TMPDIR: temporaryDirectory },
  stdio: 'inherit'
})
process.exitCode = status ?? 1

try {
  await dropRemainingDatabases(temporaryDirectory)
} finally {
  rmSync(temporaryDirectory, { recursive: true })
}
