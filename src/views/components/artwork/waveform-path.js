import { clampNumber } from '@takesheet/common/numbers.js'
import { resamplePeaks } from '@takesheet/common/peaks.js'

const BAR_WIDTH = 2
const BAR_GAP = 1
const MIN_BAR_HEIGHT = 2
// -40 dBFS. Scaling up anything quieter would draw the noise of a silent take as music.
const MIN_FULL_HEIGHT_PEAK = 0.01

export const BAR_PITCH = BAR_WIDTH + BAR_GAP

/** Returns the peak value to draw at full height, so that a quiet take is readable too. */
export function getFullHeightPeak (peaks) {
  return peaks.reduce((maxPeak, peak) => Math.max(maxPeak, peak), MIN_FULL_HEIGHT_PEAK)
}

/** Returns the SVG path data of vertically centred bars for `peaks`. */
export function buildWaveformPath (peaks, { width, height, fullHeightPeak }) {
  const scale = height / (fullHeightPeak ?? getFullHeightPeak(peaks))
  const barCount = Math.floor((width + BAR_GAP) / BAR_PITCH)
  return resamplePeaks(peaks, barCount).map((peak, index) => {
    const barHeight = clampNumber(Math.round(peak * scale), MIN_BAR_HEIGHT, height)
    const top = (height - barHeight) / 2
    return `M${index * BAR_PITCH} ${top}h${BAR_WIDTH}v${barHeight}h${-BAR_WIDTH}z`
  }).join('')
}
