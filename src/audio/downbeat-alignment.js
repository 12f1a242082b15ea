import { SECOND_MS } from '@takesheet/common/time.js'

// The recorder's and the context's clocks drift apart, so later reports would bias the estimate.
const ESTIMATION_SECONDS_AFTER_DOWNBEAT = 2

/**
 * Locates the downbeat in a recording that started before the count-in.
 *
 * @param {object} options
 * @param {object} options.audioOutput
 * @param {number} options.downbeatSeconds From `startMetronome`.
 * @param {number} options.positionUncertaintyMs From the recorder service.
 */
export function createTrimEstimator ({ audioOutput, downbeatSeconds, positionUncertaintyMs }) {
  const context = audioOutput.getContext()
  let recordingStartSeconds = null

  /** Whether `getTrimStartMs` has reached its final value. */
  function isEstimateFinal () {
    return recordingStartSeconds !== null &&
      context.currentTime > downbeatSeconds + ESTIMATION_SECONDS_AFTER_DOWNBEAT
  }

  /** Call with each progress report of the recorder, as it arrives, while the metronome runs. */
  function addRecorderPosition (positionMs) {
    if (isEstimateFinal()) return
    // A report can only arrive late, so the minimum is the one with the least delay.
    const startSeconds = context.currentTime - positionMs / SECOND_MS
    recordingStartSeconds = Math.min(recordingStartSeconds ?? Infinity, startSeconds)
  }

  /** Returns the lead-in to remove, as an integer. It is 0 before the first report. */
  function getTrimStartMs () {
    if (recordingStartSeconds === null) return 0
    const leadInMs = (downbeatSeconds - recordingStartSeconds) * SECOND_MS
    return Math.max(Math.round(leadInMs - positionUncertaintyMs), 0)
  }

  return { addRecorderPosition, getTrimStartMs, isEstimateFinal }
}
