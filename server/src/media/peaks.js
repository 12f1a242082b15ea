import { buildThumbnailPeaks, resamplePeaks, roundPeak } from '@takesheet/common/peaks.js'
import { PEAK_COUNT } from '@takesheet/common/takes.js'

import { WINDOWS_PER_SECOND } from './measure-audio.js'

const MAX_UINT8 = 255

export function findMaxPeak (peaks) {
  return peaks.reduce((maxPeak, peak) => Math.max(maxPeak, peak), 0)
}

function encodeFinePeaks (windowPeaks) {
  const maxPeak = findMaxPeak(windowPeaks)
  const scale = maxPeak === 0 ? 0 : MAX_UINT8 / maxPeak
  return Buffer.from(windowPeaks.map(peak => Math.round(peak * scale))).toString('base64')
}

/**
 * Returns a take's waveform at three resolutions. In `peaks` and `thumbnailPeaks`, 1 is full
 * scale. In `finePeaks`, 255 is the take's highest peak, so that 8 bits suffice for a quiet take.
 */
export function buildWaveforms (windowPeaks) {
  // Decoded lossy audio overshoots full scale slightly.
  const clampedPeaks = windowPeaks.map(peak => Math.min(peak, 1))
  const peaks = resamplePeaks(clampedPeaks, PEAK_COUNT).map(roundPeak)
  return {
    peaks,
    thumbnailPeaks: buildThumbnailPeaks(peaks),
    finePeaks: { peaksPerSecond: WINDOWS_PER_SECOND, peaks: encodeFinePeaks(clampedPeaks) }
  }
}
