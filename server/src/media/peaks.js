import { sumNumbers } from '@takesheet/common/numbers.js'
import { PEAK_COUNT, THUMBNAIL_PEAK_COUNT } from '@takesheet/common/takes.js'

import { WINDOWS_PER_SECOND } from './measure-audio.js'

const MAX_UINT8 = 255
// Significant digits, not decimals, so that a very quiet take keeps its shape.
const PEAK_PRECISION = 3

export function findMaxPeak (peaks) {
  return peaks.reduce((maxPeak, peak) => Math.max(maxPeak, peak), 0)
}

function getMeanPeak (peaks) {
  return sumNumbers(peaks) / peaks.length
}

function roundPeak (peak) {
  return Number(peak.toPrecision(PEAK_PRECISION))
}

/** With fewer peaks than buckets, neighbouring buckets repeat a peak. */
function resamplePeaks (peaks, bucketCount, reduceBucket) {
  return Array.from({ length: bucketCount }, (_, bucketIndex) => {
    const startIndex = Math.floor(bucketIndex * peaks.length / bucketCount)
    const endIndex = Math.floor((bucketIndex + 1) * peaks.length / bucketCount)
    return roundPeak(reduceBucket(peaks.slice(startIndex, Math.max(endIndex, startIndex + 1))))
  })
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
  const peaks = resamplePeaks(clampedPeaks, PEAK_COUNT, findMaxPeak)
  return {
    peaks,
    // The maximum over several seconds is nearly constant in a song; the mean shows its sections.
    thumbnailPeaks: resamplePeaks(peaks, THUMBNAIL_PEAK_COUNT, getMeanPeak),
    finePeaks: { peaksPerSecond: WINDOWS_PER_SECOND, peaks: encodeFinePeaks(clampedPeaks) }
  }
}
