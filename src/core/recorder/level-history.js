import { buildThumbnailPeaks, resamplePeaks } from '@takesheet/common/peaks.js'

const INITIAL_BUCKET_DURATION_MS = 50
const MAX_BUCKET_COUNT = 2000

/** Converts dBFS to an amplitude from 0 to 1. */
export function convertDbToAmplitude (levelDb) {
  return Math.min(10 ** (levelDb / 20), 1)
}

/** Collects a recording's metering in constant memory, by halving its resolution as it grows. */
export function createLevelHistory () {
  let bucketDurationMs = INITIAL_BUCKET_DURATION_MS
  let buckets = [0]

  /** The level applies to all of the audio since the previous report. */
  function addLevel ({ positionMs, levelDb }) {
    const amplitude = convertDbToAmplitude(levelDb)
    while (buckets.length * bucketDurationMs < positionMs) {
      if (buckets.length === MAX_BUCKET_COUNT) {
        buckets = resamplePeaks(buckets, MAX_BUCKET_COUNT / 2)
        bucketDurationMs *= 2
      }
      buckets.push(amplitude)
    }
    buckets[buckets.length - 1] = Math.max(buckets.at(-1), amplitude)
  }

  function getThumbnailPeaks (startMs) {
    return buildThumbnailPeaks(buckets.slice(Math.ceil(startMs / bucketDurationMs)))
  }

  return { addLevel, getThumbnailPeaks }
}
