// Computes the two take fields that correct a beat grid. `beatOffsetFix` counts half beats at the
// corrected rate, so any marker can be the downbeat in half time too.
import { findNearestBeat, HALF_BEATS_PER_BAR } from './beat-grid.js'

export const DEFAULT_BEAT_CORRECTION = { beatOffsetFix: 0, beatRateMultiplier: 1 }

/** Returns the `beatOffsetFix` that makes the marker nearest to `timeMs` a downbeat. */
export function getTappedBeatOffsetFix (grid, timeMs) {
  const beat = findNearestBeat(grid, timeMs)
  return beat ? beat.halfBeatIndex % HALF_BEATS_PER_BAR : DEFAULT_BEAT_CORRECTION.beatOffsetFix
}

/** Returns the correction with every beat half a beat later. */
export function shiftHalfBeat ({ beatOffsetFix, beatRateMultiplier }) {
  return { beatOffsetFix: (beatOffsetFix + 1) % HALF_BEATS_PER_BAR, beatRateMultiplier }
}

/** Returns the correction at `nextMultiplier`, with a downbeat on or just before the first one. */
export function changeBeatRate ({ beatOffsetFix, beatRateMultiplier }, nextMultiplier) {
  const halfBeatIndex = Math.floor(beatOffsetFix * nextMultiplier / beatRateMultiplier)
  return { beatOffsetFix: halfBeatIndex % HALF_BEATS_PER_BAR, beatRateMultiplier: nextMultiplier }
}
