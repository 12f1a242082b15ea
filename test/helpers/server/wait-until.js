import { setTimeout as waitForTimeout } from 'node:timers/promises'

const DEFAULT_TIMEOUT_MS = 60_000
const MIN_POLL_INTERVAL_MS = 20
// Frequent polling would take processor time from ffmpeg, which runs at a lower priority.
const MAX_POLL_INTERVAL_MS = 200
const POLL_INTERVAL_FACTOR = 1.2

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil (description, getResult, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadlineMs = Date.now() + timeoutMs
  let intervalMs = MIN_POLL_INTERVAL_MS
  while (Date.now() < deadlineMs) {
    const result = await getResult()
    if (result) return result
    await waitForTimeout(intervalMs)
    intervalMs = Math.min(intervalMs * POLL_INTERVAL_FACTOR, MAX_POLL_INTERVAL_MS)
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`)
}
