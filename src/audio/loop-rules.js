// A loop is `{ startMs, endMs }` in integer milliseconds, inside its take. It lasts at least
// MIN_LOOP_DURATION_MS, unless the take itself is shorter.
import { clampNumber } from '@takesheet/common/numbers.js'
import { BEATS_PER_BAR } from '@takesheet/common/takes.js'
import { findNearestBeatIndex, getLocalTempo } from './beat-grid.js'

export const MIN_LOOP_DURATION_MS = 250

const DEFAULT_LOOP_DURATION_MS = 8000
const DEFAULT_LOOP_BEAT_COUNT = 4 * BEATS_PER_BAR
const ON_BEAT_TOLERANCE_MS = 70

/** `isFull` distinguishes it from a region that happens to span a short take. */
export function createFullLoop (durationMs) {
  return { startMs: 0, endMs: durationMs, isFull: true }
}

function isInsideLoop (loop, positionMs) {
  'worklet'
  return positionMs >= loop.startMs && positionMs < loop.endMs
}

/** Moves `edge` ('start' or 'end') toward `timeMs`. It stops short of the other edge. */
export function moveLoopEdge ({ loop, edge, timeMs, durationMs }) {
  'worklet'
  const { startMs, endMs } = loop
  if (edge === 'start') {
    const maxStartMs = Math.max(endMs - MIN_LOOP_DURATION_MS, 0)
    return { startMs: clampNumber(Math.round(timeMs), 0, maxStartMs), endMs }
  }
  const minEndMs = Math.min(startMs + MIN_LOOP_DURATION_MS, durationMs)
  return { startMs, endMs: clampNumber(Math.round(timeMs), minEndMs, durationMs) }
}

/** Returns a loop of `lengthMs` from `startMs`, moved as far as needed to fit inside the take. */
function fitLoop (startMs, lengthMs, durationMs) {
  'worklet'
  const fittedStartMs = clampNumber(startMs, 0, Math.max(durationMs - lengthMs, 0))
  return { startMs: fittedStartMs, endMs: Math.min(fittedStartMs + lengthMs, durationMs) }
}

/** Returns the loop for a drag from `anchorMs` to `dragMs`. A short one grows in its direction. */
export function createDraggedLoop ({ anchorMs, dragMs, durationMs }) {
  'worklet'
  const fromMs = clampNumber(Math.round(anchorMs), 0, durationMs)
  const toMs = clampNumber(Math.round(dragMs), 0, durationMs)
  const lengthMs = Math.max(Math.abs(toMs - fromMs), MIN_LOOP_DURATION_MS)
  return fitLoop(toMs < fromMs ? fromMs - lengthMs : fromMs, lengthMs, durationMs)
}

/** Returns up to four whole bars from the bar at `positionMs`, or null where there is none. */
function findBarLoop (grid, positionMs) {
  if (getLocalTempo(grid, positionMs) === null) return null
  const startIndex = grid.findLastIndex(beat => beat.isDownbeat && beat.timeMs <= positionMs)
  if (startIndex === -1) return null

  const startBeat = grid[startIndex]
  const endBeat = grid
    .slice(startIndex, startIndex + DEFAULT_LOOP_BEAT_COUNT + 1)
    .findLast(beat => beat.isDownbeat && beat.sectionIndex === startBeat.sectionIndex)
  const loop = { startMs: startBeat.timeMs, endMs: endBeat.timeMs }
  return isInsideLoop(loop, positionMs) ? loop : null
}

/** Returns the Loop button's loop at the playhead: four bars of `grid`, or else eight seconds. */
export function createDefaultLoop ({ positionMs, durationMs, grid }) {
  const barLoop = grid ? findBarLoop(grid, positionMs) : null
  return barLoop ?? fitLoop(Math.floor(positionMs), DEFAULT_LOOP_DURATION_MS, durationMs)
}

/** Returns the length of `loop` in bars, or null unless it spans whole bars from beat to beat. */
export function countLoopBars (grid, loop) {
  if (grid.length === 0) return null
  const startIndex = findNearestBeatIndex(grid, loop.startMs)
  const endIndex = findNearestBeatIndex(grid, loop.endMs)
  const isOnBeats = Math.abs(grid[startIndex].timeMs - loop.startMs) <= ON_BEAT_TOLERANCE_MS &&
    Math.abs(grid[endIndex].timeMs - loop.endMs) <= ON_BEAT_TOLERANCE_MS
  const hasPause = grid[startIndex].sectionIndex !== grid[endIndex].sectionIndex
  const barCount = (endIndex - startIndex) / BEATS_PER_BAR
  return isOnBeats && !hasPause && barCount > 0 && Number.isInteger(barCount) ? barCount : null
}

/** Returns the playhead `elapsedMs` of playback after `positionMs`. `loop` may be null. */
export function advancePosition ({ positionMs, elapsedMs, loop, durationMs }) {
  'worklet'
  const unwrappedMs = positionMs + elapsedMs
  if (!loop || unwrappedMs < loop.endMs) return Math.min(unwrappedMs, durationMs)
  const overshootMs = unwrappedMs - Math.max(loop.endMs, positionMs)
  return loop.startMs + overshootMs % (loop.endMs - loop.startMs)
}
