import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const DETECTOR_PATH = join(import.meta.dirname, 'detector-main.js')

/** Four hours at 300 BPM print about 650 kB. */
const MAX_OUTPUT_BYTE_COUNT = 4_000_000

const executeFile = promisify(execFile)

/** Detects the beats of a take's AAC copy in a child process, which `signal` terminates. */
export async function runDetector (m4aPath, { tempoBpm, signal }) {
  const args = [DETECTOR_PATH, m4aPath, `${tempoBpm ?? ''}`]
  const options = { signal, maxBuffer: MAX_OUTPUT_BYTE_COUNT }
  const { stdout } = await executeFile(process.execPath, args, options)
  return JSON.parse(stdout)
}
