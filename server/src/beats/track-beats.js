// Places beats by dynamic programming. A state is a beat's frame and its interval, in frames,
// from the previous beat. Penalizing a change of interval carries the beat through syncopation.
import { findMaxIndex } from './series.js'

const MAX_DEVIATION_FRAMES = 6
const INTERVAL_COUNT = 2 * MAX_DEVIATION_FRAMES + 1
// Each multiplies a squared log ratio, and is in units of onset strength.
const INTERVAL_CHANGE_PENALTY = 200
const PERIOD_DEVIATION_PENALTY = 100

/** Exceeds the longest interval, which is 246 frames for a take recorded at 30 BPM. */
const HISTORY_FRAMES = 256
const LOG_BY_INTERVAL = Float64Array.from({ length: HISTORY_FRAMES }, (_, index) => Math.log(index))

function getMinInterval (period) {
  return Math.round(period) - MAX_DEVIATION_FRAMES
}

/**
 * Scores the best beat sequence that ends in each state. `getTotals(frame)` returns those scores
 * by interval index, for the last HISTORY_FRAMES only. `predecessors` holds each state's previous
 * interval index.
 */
function scoreSequences (onsetStrength, periods) {
  const predecessors = new Uint8Array(onsetStrength.length * INTERVAL_COUNT)
  const ringBuffer = Array.from({ length: HISTORY_FRAMES }, () => new Float64Array(INTERVAL_COUNT))
  const getTotals = frame => ringBuffer[frame % HISTORY_FRAMES]

  function findPredecessor (frame, interval) {
    const previousFrame = frame - interval
    if (previousFrame < 0) return { index: 0, total: 0 }

    const previousTotals = getTotals(previousFrame)
    const minInterval = getMinInterval(periods[previousFrame])
    const best = { index: 0, total: -Infinity }
    for (let index = 0; index < INTERVAL_COUNT; index++) {
      const change = LOG_BY_INTERVAL[interval] - LOG_BY_INTERVAL[minInterval + index]
      const total = previousTotals[index] - INTERVAL_CHANGE_PENALTY * change * change
      if (total > best.total) {
        best.index = index
        best.total = total
      }
    }
    return best
  }

  for (let frame = 0; frame < onsetStrength.length; frame++) {
    const totals = getTotals(frame)
    const minInterval = getMinInterval(periods[frame])
    const logPeriod = Math.log(periods[frame])
    for (let index = 0; index < INTERVAL_COUNT; index++) {
      const interval = minInterval + index
      const deviation = LOG_BY_INTERVAL[interval] - logPeriod
      const score = onsetStrength[frame] - PERIOD_DEVIATION_PENALTY * deviation * deviation
      const predecessor = findPredecessor(frame, interval)
      totals[index] = predecessor.total + score
      predecessors[frame * INTERVAL_COUNT + index] = predecessor.index
    }
  }
  return { getTotals, predecessors }
}

/** The last beat is the best state within one period of the end. */
function findLastBeatFrame (getTotals, periods) {
  const startFrame = Math.max(0, periods.length - Math.round(periods.at(-1)))
  const bestTotals = Array.from(
    { length: periods.length - startFrame },
    (_, offset) => Math.max(...getTotals(startFrame + offset))
  )
  return startFrame + findMaxIndex(bestTotals)
}

/** Returns the ascending frames of an unbroken beat. Both arguments have one value per frame. */
export function trackBeats (onsetStrength, periods) {
  const { getTotals, predecessors } = scoreSequences(onsetStrength, periods)
  const beatFrames = []
  let frame = findLastBeatFrame(getTotals, periods)
  let intervalIndex = findMaxIndex(getTotals(frame))
  while (frame >= 0) {
    beatFrames.push(frame)
    const interval = getMinInterval(periods[frame]) + intervalIndex
    intervalIndex = predecessors[frame * INTERVAL_COUNT + intervalIndex]
    frame -= interval
  }
  return beatFrames.reverse()
}
