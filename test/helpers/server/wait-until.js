import { setTimeout as sleep } from 'node:timers/promises'

const DEFAULT_TIMEOUT_MS = 60_000
const POLL_INTERVAL_MS = 25

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil (description, getResult, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadlineMs = Date.now() + timeoutMs
  while (Date.now() < deadlineMs) {
    const result = await getResult()
    if (result) return result
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`)
}
