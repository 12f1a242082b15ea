import { SECOND_MS } from '@takesheet/common/time.js'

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

  /**
   * Call with each progress report of the recorder as it arrives, until the downbeat. The two
   * clocks drift apart, so later reports would bias the estimate.
   */
  function addRecorderPosition (positionMs) {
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

  return { addRecorderPosition, getTrimStartMs }
}
