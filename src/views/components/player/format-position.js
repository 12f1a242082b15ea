import { SECOND_MS, formatDuration } from '@takesheet/common/time.js'

const TENTH_MS = SECOND_MS / 10

/** ".4" */
export function formatTenths (positionMs) {
  'worklet'
  return `.${Math.floor(positionMs % SECOND_MS / TENTH_MS)}`
}

/** "1:23.4" */
export function formatPosition (positionMs) {
  return formatDuration(positionMs) + formatTenths(positionMs)
}
