import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'
import { waitUntil } from './wait-until.js'

const MAIN_PATH = fileURLToPath(new URL('../../../server/src/main.js', import.meta.url))

// A detached child receives no signal from the terminal, so it is killed in an 'exit' listener.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1))

/**
 * Runs the production entry point with `variables`, and resolves once it listens.
 * `stopProcess(signal)` signals its process group, ffmpeg included, and returns the exit code.
 */
export async function startServerProcess (variables) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { PATH: process.env.PATH, ...variables, LOG_LEVEL: 'info' },
    detached: true
  })
  const exitPromise = once(child, 'close')
  const hasExited = () => child.exitCode !== null || child.signalCode !== null
  const logEntries = []
  let errorOutput = ''
  createInterface({ input: child.stdout }).on('line', line => logEntries.push(JSON.parse(line)))
  child.stderr.on('data', chunk => { errorOutput += chunk })

  async function stopProcess (signal = 'SIGKILL') {
    if (!hasExited()) process.kill(-child.pid, signal)
    const [exitCode] = await exitPromise
    return exitCode
  }

  const handleExit = () => stopProcess()
  process.once('exit', handleExit)
  child.once('close', () => process.off('exit', handleExit))

  const baseUrl = await waitUntil('the server to listen', async () => {
    if (hasExited()) throw new Error(`exit code ${await stopProcess()}: ${errorOutput}`)
    return logEntries.map(entry => entry.msg?.match(/^Server listening at (.+)/)?.[1]).find(Boolean)
  })
  return { baseUrl, pid: child.pid, logEntries, stopProcess }
}
