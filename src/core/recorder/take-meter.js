import { SECOND_MS } from '@takesheet/common/time.js'

import { getCountInDurationMs } from '#audio/index.js'

import { createLevelHistory } from './level-history.js'

const MAX_METRONOME_DELAY_MS = 3 * SECOND_MS

/** Audio after this position always belongs to the take, even if the metronome's clock stalls. */
export function getMaxLeadInMs (metronomeSettings) {
  return getCountInDurationMs(metronomeSettings) + MAX_METRONOME_DELAY_MS
}

/** Derives a take's lead-in, duration and peaks from the recorder's progress reports. */
export function createTakeMeter (maxLeadInMs) {
  const levelHistory = createLevelHistory()
  let trimEstimator = null
  let trimStartMs = null
  let positionMs = 0

  function hasPassedDownbeat () {
    return positionMs > (trimStartMs ?? maxLeadInMs)
  }

  /** Call as each report arrives. The lead-in is fixed once the take has started. */
  function addReport (report) {
    if (trimEstimator && !hasPassedDownbeat()) {
      trimEstimator.addRecorderPosition(report.positionMs)
      trimStartMs = Math.min(trimEstimator.getTrimStartMs(), Math.round(maxLeadInMs))
    }
    positionMs = Math.round(report.positionMs)
    levelHistory.addLevel(report)
  }

  function getTrimStartMs () {
    return trimStartMs ?? 0
  }

  function getDurationMs () {
    return Math.max(positionMs - getTrimStartMs(), 0)
  }

  return {
    addReport,
    hasPassedDownbeat,
    getDurationMs,
    getTrimStartMs,
    getPositionMs: () => positionMs,
    setTrimEstimator: estimator => { trimEstimator = estimator },
    getRecordFields: () => ({
      trimStartMs: getTrimStartMs(),
      durationMs: getDurationMs(),
      peaks: levelHistory.getThumbnailPeaks(getTrimStartMs())
    })
  }
}
