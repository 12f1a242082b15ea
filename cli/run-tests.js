// Runs the *.test.js files under the given directories. Node 20's runner has no glob support,
// and given a directory under test/ it would also run the helper modules.
import { spawnSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'

const MAX_CONCURRENCY = 4

function listTestPaths (directory) {
  return readdirSync(directory, { recursive: true })
    .filter(path => path.endsWith('.test.js'))
    .map(path => join(directory, path))
}

const concurrency = Math.min(availableParallelism(), MAX_CONCURRENCY)
const { status } = spawnSync(process.execPath, [
  '--test',
  '--test-reporter=spec',
  `--test-concurrency=${concurrency}`,
  ...process.argv.slice(2).flatMap(listTestPaths)
], { stdio: 'inherit' })

process.exitCode = status ?? 1
