import FFT from 'fft.js'
import { SECOND_MS } from '@takesheet/common/time.js'

export const ANALYSIS_SAMPLE_RATE = 24_000
export const FRAMES_PER_SECOND = 100
export const FRAME_DURATION_MS = SECOND_MS / FRAMES_PER_SECOND

const HOP_SIZE = ANALYSIS_SAMPLE_RATE / FRAMES_PER_SECOND
const FFT_SIZE = 1024
const BIN_WIDTH_HZ = ANALYSIS_SAMPLE_RATE / FFT_SIZE
const MIN_FREQUENCY_HZ = 40
const MAX_FREQUENCY_HZ = 10_000
const SEMITONE_RATIO = 2 ** (1 / 12)

const HANN_WINDOW = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => Math.sin(Math.PI * index / FFT_SIZE) ** 2
)

/** Bands are one semitone wide, or one FFT bin where a semitone is narrower than that. */
function listBandEdgeBins () {
  const bins = new Set()
  for (let edgeHz = MIN_FREQUENCY_HZ; edgeHz <= MAX_FREQUENCY_HZ; edgeHz *= SEMITONE_RATIO) {
    bins.add(Math.round(edgeHz / BIN_WIDTH_HZ))
  }
  return [...bins]
}

const BAND_EDGE_BINS = listBandEdgeBins()

export const BAND_COUNT = BAND_EDGE_BINS.length - 1

/** Returns the index of the first band that starts at or above `frequencyHz`. */
export function findBandIndex (frequencyHz) {
  return BAND_EDGE_BINS.findIndex(bin => bin * BIN_WIDTH_HZ >= frequencyHz)
}

/** `complexBins` holds interleaved real and imaginary parts. */
function computeBandMagnitudes (complexBins) {
  const magnitudes = new Array(BAND_COUNT)
  for (let band = 0; band < BAND_COUNT; band++) {
    let power = 0
    for (let index = 2 * BAND_EDGE_BINS[band]; index < 2 * BAND_EDGE_BINS[band + 1]; index++) {
      power += complexBins[index] * complexBins[index]
    }
    magnitudes[band] = Math.sqrt(power) / FFT_SIZE
  }
  return magnitudes
}

function createSpectrumTransform () {
  const fft = new FFT(FFT_SIZE)
  const windowedSamples = new Float64Array(FFT_SIZE)
  const complexBins = new Float64Array(2 * FFT_SIZE)

  return function computeSpectrum (samples, startIndex) {
    for (let index = 0; index < FFT_SIZE; index++) {
      windowedSamples[index] = samples[startIndex + index] * HANN_WINDOW[index]
    }
    fft.realTransform(complexBins, windowedSamples)
    return computeBandMagnitudes(complexBins)
  }
}

/**
 * Yields the band magnitudes of each frame. `sampleChunks` is an iterable or async iterable of
 * mono Float32Arrays at ANALYSIS_SAMPLE_RATE. Frame N is centred on N / FRAMES_PER_SECOND seconds.
 */
export async function * streamBandSpectra (sampleChunks) {
  const computeSpectrum = createSpectrumTransform()
  let pendingSamples = new Float32Array(FFT_SIZE / 2)

  for await (const chunk of sampleChunks) {
    const samples = new Float32Array(pendingSamples.length + chunk.length)
    samples.set(pendingSamples)
    samples.set(chunk, pendingSamples.length)

    let startIndex = 0
    for (; startIndex + FFT_SIZE <= samples.length; startIndex += HOP_SIZE) {
      yield computeSpectrum(samples, startIndex)
    }
    pendingSamples = samples.subarray(startIndex)
  }
}
