// Runs ffmpeg and ffprobe below the API's CPU priority and streams their standard output.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'

import { MINUTE_MS } from '@takesheet/common/time.js'
import { lowerProcessPriority } from './process-priority.js'

const INACTIVITY_TIMEOUT_MS = 5 * MINUTE_MS
const MAX_STDERR_LENGTH = 2000

/** `exitCode` is null when a signal ended the process. `stderr` holds the end of its log. */
class ProcessError extends Error {
  constructor ({ command, exitCode, signalCode, stderr }) {
    super(`${command} ended with ${signalCode ?? `exitCode ${exitCode}`}: ${stderr.trim()}`)
    this.name = 'ProcessError'
    this.exitCode = exitCode
    this.stderr = stderr
  }
}

async function * streamProcessOutput (command, args, options = {}) {
  const { signal, inactivityTimeoutMs = INACTIVITY_TIMEOUT_MS } = options
  signal?.throwIfAborted()
  const child = spawn(command, ['-v', 'error', ...args], { stdio: ['ignore', 'pipe', 'pipe'] })
  await once(child, 'spawn')

  const closePromise = once(child, 'close')
  const killChild = () => child.kill('SIGKILL')
  const inactivityTimer = setTimeout(killChild, inactivityTimeoutMs)
  signal?.addEventListener('abort', killChild)
  let stderr = ''
  child.stderr.setEncoding('utf8').on('data', chunk => {
    stderr = (stderr + chunk).slice(-MAX_STDERR_LENGTH)
  })

  try {
    lowerProcessPriority(child.pid)
    for await (const chunk of child.stdout) {
      inactivityTimer.refresh()
      signal?.throwIfAborted()
      yield chunk
    }
    const [exitCode, signalCode] = await closePromise
    signal?.throwIfAborted()
    if (exitCode !== 0) throw new ProcessError({ command, exitCode, signalCode, stderr })
  } finally {
    clearTimeout(inactivityTimer)
    signal?.removeEventListener('abort', killChild)
    killChild()
    await closePromise
  }
}

/**
 * Yields ffmpeg's standard output as Buffers of any length. The process is killed when the caller
 * stops iterating, when `signal` aborts, and after `inactivityTimeoutMs` without output.
 */
export function streamFfmpegOutput (args, options) {
  return streamProcessOutput('ffmpeg', ['-nostdin', ...args], options)
}

export function streamFfprobeOutput (args, options) {
  return streamProcessOutput('ffprobe', args, options)
}

/** Resolves when ffmpeg has written its output files. */
export async function runFfmpeg (args, options) {
  await text(streamFfmpegOutput(args, options))
}
