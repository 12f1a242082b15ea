// A viewport, `{ startMs, spanMs }`, is the part of a take that the waveform shows. A scale is a
// viewport with the `width` in points over which it is drawn.
import { clampNumber } from '@takesheet/common/numbers.js'

/** Leaves at least one fine peak for each bar of the waveform. */
export const MIN_SPAN_MS = 2000

export function convertTimeToX ({ startMs, spanMs, width }, timeMs) {
  'worklet'
  return spanMs > 0 ? (timeMs - startMs) / spanMs * width : 0
}

/** An `x` beyond an edge gives the time at that edge. */
export function convertXToTime ({ startMs, spanMs, width }, x) {
  'worklet'
  return startMs + clampNumber(x / width, 0, 1) * spanMs
}

export function isInViewport ({ startMs, spanMs }, timeMs) {
  'worklet'
  return timeMs >= startMs && timeMs <= startMs + spanMs
}

/** Returns the nearest viewport that lies inside the take. */
export function clampViewport (viewport, durationMs) {
  const spanMs = clampNumber(viewport.spanMs, MIN_SPAN_MS, durationMs)
  return { startMs: clampNumber(viewport.startMs, 0, durationMs - spanMs), spanMs }
}

/** Returns the viewport of `spanMs` that shows `timeMs` at `fraction` of its width. */
export function alignViewport ({ timeMs, fraction = 0.5, spanMs }) {
  const alignedSpanMs = Math.max(spanMs, MIN_SPAN_MS)
  return { startMs: timeMs - fraction * alignedSpanMs, spanMs: alignedSpanMs }
}

/** Returns those of `peaks`, which cover `durationMs` evenly, that `viewport` shows. */
export function slicePeaks (peaks, { startMs, spanMs }, durationMs) {
  if (durationMs === 0) return peaks
  const peaksPerMs = peaks.length / durationMs
  return peaks.slice(Math.floor(startMs * peaksPerMs), Math.ceil((startMs + spanMs) * peaksPerMs))
}
