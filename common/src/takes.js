import { clampNumber } from './numbers.js'
import { MARK_COLOURS } from './palette.js'
import { compareStrings } from './text.js'

/** The values of a track's or a take's `colour`. */
export const COLOURS = ['none', ...Object.keys(MARK_COLOURS)]

export const PEAK_COUNT = 1000
export const THUMBNAIL_PEAK_COUNT = 100

export const BEATS_PER_BAR = 4
/** `beatOffsetFix` counts half beats within one bar. */
export const MAX_BEAT_OFFSET_FIX = 2 * BEATS_PER_BAR - 1
export const BEAT_RATE_MULTIPLIERS = [0.5, 1, 2]

export function compareTakesNewestFirst (first, second) {
  return compareStrings(second.recordedAt, first.recordedAt) ||
    compareStrings(second.createdAt, first.createdAt)
}

/** Returns the starred take, or else the newest `ready` one. */
export function findMainTake (track, trackTakes) {
  const starredTake = trackTakes.find(take => take.id === track.mainTakeId)
  if (starredTake) return starredTake
  return trackTakes.filter(take => take.status === 'ready').sort(compareTakesNewestFirst)[0]
}

/** `durationMs` is 0 until an import is measured; the server clamps its comments again then. */
export function clampCommentTime (atMs, durationMs) {
  return clampNumber(Math.round(atMs), 0, durationMs || Infinity)
}
