import { BEATS_PER_BAR } from '@takesheet/common/takes.js'

import { listBeatsInRange } from '#audio/index.js'

import { convertTimeToX } from './viewport.js'

const MIN_BEAT_SPACING = 6
const MIN_BAR_NUMBER_SPACING = 36

/**
 * Returns the visible `beats` and numbered `bars`, each with its `x`. Beats too close to tell apart
 * are left out, and so is every second bar for as long as their numbers would collide.
 */
export function layOutBeats (grid, scale) {
  const visibleBeats = listBeatsInRange(grid, scale.startMs, scale.startMs + scale.spanMs)
  const beatSpacing = scale.width / Math.max(visibleBeats.length, 1)
  const barRatio = MIN_BAR_NUMBER_SPACING / (beatSpacing * BEATS_PER_BAR)
  const barStep = 2 ** Math.max(Math.ceil(Math.log2(barRatio)), 0)
  const addX = beat => ({ ...beat, x: Math.round(convertTimeToX(scale, beat.timeMs)) })
  const isNumbered = beat => beat.isDownbeat && (beat.barNumber - 1) % barStep === 0

  return {
    beats: beatSpacing >= MIN_BEAT_SPACING ? visibleBeats.map(addX) : [],
    bars: visibleBeats.filter(isNumbered).map(addX)
  }
}
