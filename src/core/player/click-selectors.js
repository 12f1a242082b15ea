import { createSelector } from '@reduxjs/toolkit'

import { buildBeatGrid } from '#audio/index.js'
import { selectIsOnline } from '#core/device/index.js'
import { selectTakeDetails } from '#core/take-data/index.js'

import { selectCurrentTake } from './selectors.js'
import { selectBeatErrorCode, selectIsClickOn } from './slice.js'

/** Loops, click and audible scrub need the AAC copy, so they wait until the take is `ready`. */
export function selectIsCurrentTakeReady (state) {
  return selectCurrentTake(state)?.status === 'ready'
}

function selectBeats (state) {
  return selectTakeDetails(state, selectCurrentTake(state)?.id)?.beats
}

/** Returns 'off', 'detecting', 'offline', 'failed', 'noBeat' or 'on'. */
export function selectClickStatus (state) {
  if (!selectIsClickOn(state) || !selectIsCurrentTakeReady(state)) return 'off'
  const beats = selectBeats(state)
  if (beats) return beats.length > 0 ? 'on' : 'noBeat'
  if (!selectIsOnline(state)) return 'offline'
  return selectBeatErrorCode(state) ? 'failed' : 'detecting'
}

/** The current take's corrected beats while the click is on, or else null. */
export const selectBeatGrid = createSelector(
  [
    state => selectClickStatus(state) === 'on' ? selectBeats(state) : null,
    state => selectCurrentTake(state)?.beatOffsetFix,
    state => selectCurrentTake(state)?.beatRateMultiplier
  ],
  (beats, beatOffsetFix, beatRateMultiplier) =>
    beats && buildBeatGrid({ beats, beatOffsetFix, beatRateMultiplier })
)
