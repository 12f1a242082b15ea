import { sumNumbers } from './numbers.js'
import { PEAK_COUNT, THUMBNAIL_PEAK_COUNT } from './takes.js'

const PEAKS_PER_THUMBNAIL_PEAK = PEAK_COUNT / THUMBNAIL_PEAK_COUNT
// Significant digits, not decimals, so that a very quiet take keeps its shape.
const PEAK_PRECISION = 3

export function roundPeak (peak) {
  return Number(peak.toPrecision(PEAK_PRECISION))
}

/** Returns `bucketCount` values, each the maximum of the peaks that fall in its bucket. */
export function resamplePeaks (peaks, bucketCount) {
  return Array.from({ length: bucketCount }, (_, bucketIndex) => {
    const startIndex = Math.floor(bucketIndex * peaks.length / bucketCount)
    const endIndex = Math.floor((bucketIndex + 1) * peaks.length / bucketCount)
    let maxPeak = peaks[startIndex] ?? 0
    for (let index = startIndex + 1; index < endIndex; index++) {
      maxPeak = Math.max(maxPeak, peaks[index])
    }
    return maxPeak
  })
}

/** The maximum over several seconds is nearly constant in a song; the mean shows its sections. */
export function buildThumbnailPeaks (peaks) {
  const maxPeaks = resamplePeaks(peaks, PEAK_COUNT)
  return Array.from({ length: THUMBNAIL_PEAK_COUNT }, (_, index) => {
    const startIndex = index * PEAKS_PER_THUMBNAIL_PEAK
    const bucket = maxPeaks.slice(startIndex, startIndex + PEAKS_PER_THUMBNAIL_PEAK)
    return roundPeak(sumNumbers(bucket) / bucket.length)
  })
}
