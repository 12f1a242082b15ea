// The beat grid is a take's detected beats with its correction applied: an array, in time order,
// of `{ timeMs, isDownbeat, barNumber, halfBeatIndex, sectionIndex }`.
// - `barNumber` is 1 from the first downbeat, and 0 before it.
// - `halfBeatIndex` counts half beats, at the corrected rate, from the first detected beat.
// - `sectionIndex` counts the pauses before the beat.
import { MIN_TEMPO_BPM } from '@takesheet/common/limits.js'
import { BEATS_PER_BAR } from '@takesheet/common/takes.js'
import { MINUTE_MS } from '@takesheet/common/time.js'

const HALF_BEATS_PER_BEAT = 2
export const HALF_BEATS_PER_BAR = HALF_BEATS_PER_BEAT * BEATS_PER_BAR

// Above any tempo drift between two beats, and below the ratio of one omitted beat.
const PAUSE_INTERVAL_RATIO = 1.75
const MAX_BEAT_INTERVAL_MS = MINUTE_MS / MIN_TEMPO_BPM
const TEMPO_RADIUS_BEAT_COUNT = 4

/** Returns, for each detected beat, the number of pauses before it. */
function listSectionIndexes (beats) {
  const intervalsMs = beats.slice(1).map((timeMs, index) => timeMs - beats[index])
  const sectionIndexes = [0]
  intervalsMs.forEach((intervalMs, index) => {
    const expectedIntervalMs = Math.min(
      intervalsMs[index - 1] ?? Infinity,
      intervalsMs[index + 1] ?? Infinity,
      MAX_BEAT_INTERVAL_MS
    )
    const isPause = intervalMs > PAUSE_INTERVAL_RATIO * expectedIntervalMs
    sectionIndexes.push(sectionIndexes[index] + (isPause ? 1 : 0))
  })
  return sectionIndexes
}

/** Returns the beat grid for a take's `beats` (ms) and correction. It is O(n), so memoize it. */
export function buildBeatGrid ({ beats, beatOffsetFix, beatRateMultiplier }) {
  const sectionIndexes = listSectionIndexes(beats)
  const halfBeatsPerInterval = HALF_BEATS_PER_BEAT * beatRateMultiplier
  const lastHalfBeatIndex = (beats.length - 1) * halfBeatsPerInterval
  const grid = []
  for (
    let halfBeatIndex = beatOffsetFix % HALF_BEATS_PER_BEAT;
    halfBeatIndex <= lastHalfBeatIndex;
    halfBeatIndex += HALF_BEATS_PER_BEAT
  ) {
    const fractionalIndex = halfBeatIndex / halfBeatsPerInterval
    const previousIndex = Math.floor(fractionalIndex)
    const nextIndex = Math.ceil(fractionalIndex)
    const isInsidePause = sectionIndexes[previousIndex] !== sectionIndexes[nextIndex]
    if (isInsidePause) continue

    const intervalMs = beats[nextIndex] - beats[previousIndex]
    grid.push({
      timeMs: Math.round(beats[previousIndex] + (fractionalIndex - previousIndex) * intervalMs),
      isDownbeat: halfBeatIndex % HALF_BEATS_PER_BAR === beatOffsetFix,
      barNumber: Math.floor((halfBeatIndex - beatOffsetFix) / HALF_BEATS_PER_BAR) + 1,
      halfBeatIndex,
      sectionIndex: sectionIndexes[previousIndex]
    })
  }
  return grid
}

/** Returns the index of the first beat at or after `timeMs`, or `grid.length`. */
function findNextBeatIndex (grid, timeMs) {
  'worklet'
  let lowIndex = 0
  let highIndex = grid.length
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    if (grid[middleIndex].timeMs < timeMs) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return lowIndex
}

/** Returns the index of the beat nearest to `timeMs`, or -1 for an empty grid. */
export function findNearestBeatIndex (grid, timeMs) {
  'worklet'
  const nextIndex = findNextBeatIndex(grid, timeMs)
  if (nextIndex === grid.length) return nextIndex - 1
  if (nextIndex === 0) return nextIndex
  const isNextNearer = grid[nextIndex].timeMs - timeMs < timeMs - grid[nextIndex - 1].timeMs
  return isNextNearer ? nextIndex : nextIndex - 1
}

/** Returns the beat nearest to `timeMs`, or null for an empty grid. */
export function findNearestBeat (grid, timeMs) {
  'worklet'
  return grid[findNearestBeatIndex(grid, timeMs)] ?? null
}

/** Returns the beats from `startMs` up to, but not including, `endMs`. */
export function listBeatsInRange (grid, startMs, endMs) {
  'worklet'
  return grid.slice(findNextBeatIndex(grid, startMs), findNextBeatIndex(grid, endMs))
}

/** Returns the time of the nearest beat if it is within `toleranceMs`, or else `timeMs`. */
export function snapToBeat (grid, timeMs, toleranceMs) {
  'worklet'
  const beat = findNearestBeat(grid, timeMs)
  return beat && Math.abs(beat.timeMs - timeMs) <= toleranceMs ? beat.timeMs : timeMs
}

/** Returns the integer tempo of the two bars around `timeMs`, or null where there is no beat. */
export function getLocalTempo (grid, timeMs) {
  const nearestIndex = findNearestBeatIndex(grid, timeMs)
  const nearestBeat = grid[nearestIndex]
  const startIndex = Math.max(nearestIndex - TEMPO_RADIUS_BEAT_COUNT, 0)
  const nearbyBeats = grid
    .slice(startIndex, nearestIndex + TEMPO_RADIUS_BEAT_COUNT + 1)
    .filter(beat => beat.sectionIndex === nearestBeat.sectionIndex)
  if (nearbyBeats.length < 2) return null

  const intervalMs = (nearbyBeats.at(-1).timeMs - nearbyBeats[0].timeMs) / (nearbyBeats.length - 1)
  const isInsidePause = Math.abs(timeMs - nearestBeat.timeMs) > intervalMs
  return isInsidePause ? null : Math.round(MINUTE_MS / intervalMs)
}
