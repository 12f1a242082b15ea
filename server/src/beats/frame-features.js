// Reduces each spectrum to a few numbers as it arrives, so no spectrogram is kept.
import { sumNumbers } from '@takesheet/common/numbers.js'
import { BAND_COUNT, FRAMES_PER_SECOND, findBandIndex } from './band-spectra.js'
import { createSeriesBuilder } from './series.js'

function findBandRange (startHz, endHz) {
  return { startBand: findBandIndex(startHz), endBand: findBandIndex(endHz) }
}

const KICK_BANDS = findBandRange(0, 150)
const LOW_MID_BANDS = findBandRange(150, 400)
const MID_BANDS = findBandRange(400, 1200)
const SNARE_BANDS = findBandRange(1200, 4000)
const CYMBAL_BANDS = { startBand: SNARE_BANDS.endBand, endBand: BAND_COUNT }
const TONAL_BANDS = findBandRange(0, 2000)

export const FLUX_LAG_FRAMES = 2
export const TONAL_WINDOW_FRAMES = 0.1 * FRAMES_PER_SECOND

const PEAK_RELEASE_FRAMES = 5 * FRAMES_PER_SECOND
const PEAK_DECAY_RATIO = Math.exp(-1 / PEAK_RELEASE_FRAMES)
/** Changes below this fraction of the recent peak level (-20 dB) add little flux. */
const FLUX_FLOOR_RATIO = 0.1
/** A mean band magnitude just above that of 16-bit dither. */
const MIN_LEVEL = 1e-6

/** Returns the mean rise in log magnitude, which does not depend on the recording's gain. */
function computeLogFlux (spectrum, earlierSpectrum, { startBand, endBand }, floor) {
  let flux = 0
  for (let band = startBand; band < endBand; band++) {
    if (spectrum[band] > earlierSpectrum[band]) {
      flux += Math.log((spectrum[band] + floor) / (earlierSpectrum[band] + floor))
    }
  }
  return flux / (endBand - startBand)
}

function computeLinearFlux (spectrum, earlierSpectrum) {
  let flux = 0
  for (let band = 0; band < BAND_COUNT; band++) {
    flux += Math.max(0, spectrum[band] - earlierSpectrum[band])
  }
  return flux / BAND_COUNT
}

/** Returns a function to call with each frame's spectrum, in order. */
function createFrameAnalyzer () {
  const createSilentSpectrum = () => new Array(BAND_COUNT).fill(MIN_LEVEL)
  // recentSpectra[N] is N frames old. The two means are those of its newer and older half.
  const recentSpectra = Array.from({ length: 2 * TONAL_WINDOW_FRAMES }, createSilentSpectrum)
  const newerMean = createSilentSpectrum()
  const olderMean = createSilentSpectrum()
  let peakLevel = MIN_LEVEL

  function addSpectrum (spectrum) {
    recentSpectra.unshift(spectrum)
    const middleSpectrum = recentSpectra[TONAL_WINDOW_FRAMES]
    const expiredSpectrum = recentSpectra.pop()
    for (let band = 0; band < BAND_COUNT; band++) {
      newerMean[band] += (spectrum[band] - middleSpectrum[band]) / TONAL_WINDOW_FRAMES
      olderMean[band] += (middleSpectrum[band] - expiredSpectrum[band]) / TONAL_WINDOW_FRAMES
    }
  }

  return function analyzeFrame (spectrum) {
    addSpectrum(spectrum)
    const earlierSpectrum = recentSpectra[FLUX_LAG_FRAMES]
    const level = Math.max(sumNumbers(spectrum) / BAND_COUNT, MIN_LEVEL)
    peakLevel = Math.max(level, peakLevel * PEAK_DECAY_RATIO)
    const floor = FLUX_FLOOR_RATIO * peakLevel
    return {
      kickFlux: computeLogFlux(spectrum, earlierSpectrum, KICK_BANDS, floor),
      lowMidFlux: computeLogFlux(spectrum, earlierSpectrum, LOW_MID_BANDS, floor),
      midFlux: computeLogFlux(spectrum, earlierSpectrum, MID_BANDS, floor),
      snareFlux: computeLogFlux(spectrum, earlierSpectrum, SNARE_BANDS, floor),
      cymbalFlux: computeLogFlux(spectrum, earlierSpectrum, CYMBAL_BANDS, floor),
      tonalFlux: computeLogFlux(newerMean, olderMean, TONAL_BANDS, floor),
      linearFlux: computeLinearFlux(spectrum, earlierSpectrum) / peakLevel,
      level
    }
  }
}

/** Returns each feature of analyzeFrame as a Float32Array by name, or null without any frame. */
export async function collectFrameFeatures (spectra) {
  const analyzeFrame = createFrameAnalyzer()
  const buildersByName = {}
  for await (const spectrum of spectra) {
    const features = analyzeFrame(spectrum)
    for (const name in features) {
      buildersByName[name] ??= createSeriesBuilder()
      buildersByName[name].appendValue(features[name])
    }
  }

  const entries = Object.entries(buildersByName)
  if (entries.length === 0) return null
  return Object.fromEntries(entries.map(([name, builder]) => [name, builder.getValues()]))
}
