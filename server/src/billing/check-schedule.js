import { DAY_MS, HOUR_MS } from '@takesheet/common/time.js'

/** A store can resume a subscription after a billing retry or a pause of up to three months. */
const RESUMPTION_WINDOW_MS = 100 * DAY_MS

/** Returns when to ask the store about the subscription again, or null for never. */
export function getNextCheckAt ({ isActive, expiresAt, checkedAt }) {
  const remainingMs = expiresAt - checkedAt
  const addDelay = delayMs => new Date(checkedAt.getTime() + delayMs)

  if (!isActive) return -remainingMs > RESUMPTION_WINDOW_MS ? null : addDelay(DAY_MS)
  const isInGracePeriod = remainingMs <= 0
  return addDelay(isInGracePeriod ? HOUR_MS : Math.min(remainingMs, DAY_MS))
}
