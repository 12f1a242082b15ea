// ffmpeg's fast AAC coder clips a partial that is louder than about -6 dBFS when little else is
// playing, as in a solo bass or a synthesizer. The distortion shows as a loss of level.
import { measureOutputFile } from './measure-audio.js'
import { findMaxPeak } from './peaks.js'

/** The RMS level of the quietest sine that the coder clips. */
const MIN_OVERLOAD_LEVEL = 0.33
const MIN_LEVEL_RATIO = 0.93
const MAX_ATTENUATED_WINDOW_COUNT = 4
/** The encoder deliberately lowers a frame that peaks above this. */
const ENCODER_PEAK_LIMIT = 0.95

/** Compares the m4a with the `measurement` of its input. A quiet input needs no decoding. */
export async function hasCoderOverload (m4aPath, measurement, { signal }) {
  const { windowPeaks, windowLevels: inputLevels } = measurement
  if (!inputLevels.some(level => level >= MIN_OVERLOAD_LEVEL)) return false

  const { windowLevels: outputLevels } = await measureOutputFile(m4aPath, { signal })
  const minGain = MIN_LEVEL_RATIO * Math.min(1, ENCODER_PEAK_LIMIT / findMaxPeak(windowPeaks))
  const attenuatedLevels = inputLevels.filter((level, index) =>
    level >= MIN_OVERLOAD_LEVEL && outputLevels[index] < minGain * level)
  return attenuatedLevels.length > MAX_ATTENUATED_WINDOW_COUNT
}
