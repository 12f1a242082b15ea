export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** Formats `durationMs` as m:ss, or h:mm:ss from one hour, rounding down. */
export function formatDuration (durationMs) {
  'worklet'
  const hours = Math.floor(durationMs / HOUR_MS)
  const minutes = Math.floor(durationMs % HOUR_MS / MINUTE_MS)
  const paddedSeconds = String(Math.floor(durationMs % MINUTE_MS / SECOND_MS)).padStart(2, '0')
  if (hours === 0) return `${minutes}:${paddedSeconds}`
  return `${hours}:${String(minutes).padStart(2, '0')}:${paddedSeconds}`
}
