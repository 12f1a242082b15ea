// Estimates the beat period over time from the autocorrelation of the onset envelopes.
// Periods and lags are in frames.
import { MINUTE_MS } from '@takesheet/common/time.js'
import { FRAME_DURATION_MS, FRAMES_PER_SECOND } from './band-spectra.js'
import { interpolateValue } from './series.js'
import { findBestPath } from './viterbi.js'

const BLOCK_FRAMES = 0.5 * FRAMES_PER_SECOND

const MIN_SEARCH_BPM = 50
const MAX_SEARCH_BPM = 230
const PERIOD_STEP_RATIO = 1.01

// Each prior is a Gaussian over log tempo, with a standard deviation in octaves.
const GENERAL_PRIOR_BPM = 125
const GENERAL_PRIOR_OCTAVES = 1
const RECORDED_PRIOR_OCTAVES = 0.4
const RECORDED_PRIOR_WEIGHT = 2
/** The search extends to this ratio on each side of the recorded tempo. */
const RECORDED_SEARCH_RATIO = 1.2

/** Music repeats after a beat, half a bar and a bar. */
const PERIOD_MULTIPLES = [1, 2, 4]
const SUBDIVISION_WEIGHT = 0.25

/** Multiplies the squared number of period steps between one block and the next. */
const DRIFT_PENALTY = 0.01
const MAX_DRIFT_STEPS = 6
/** About the score of six seconds of a clear beat, so that a fill does not change the tempo. */
const TEMPO_JUMP_PENALTY = 12

function convertBpmToPeriod (bpm) {
  return MINUTE_MS / bpm / FRAME_DURATION_MS
}

function listCandidatePeriods (tempoBpm) {
  const expectedBpm = tempoBpm ?? GENERAL_PRIOR_BPM
  const minBpm = Math.min(MIN_SEARCH_BPM, expectedBpm / RECORDED_SEARCH_RATIO)
  const maxBpm = Math.max(MAX_SEARCH_BPM, expectedBpm * RECORDED_SEARCH_RATIO)
  const periods = []
  for (let bpm = maxBpm; bpm >= minBpm; bpm /= PERIOD_STEP_RATIO) {
    periods.push(convertBpmToPeriod(bpm))
  }
  return periods
}

function computeLogGaussian (period, centreBpm, deviationOctaves) {
  const distanceOctaves = Math.log2(period / convertBpmToPeriod(centreBpm))
  return Math.exp(-0.5 * (distanceOctaves / deviationOctaves) ** 2)
}

/** The recorded tempo adds a narrow peak, so another song in the take keeps the general prior. */
function computePrior (period, tempoBpm) {
  const generalPrior = computeLogGaussian(period, GENERAL_PRIOR_BPM, GENERAL_PRIOR_OCTAVES)
  if (!tempoBpm) return generalPrior
  const recordedPrior = computeLogGaussian(period, tempoBpm, RECORDED_PRIOR_OCTAVES)
  return Math.max(generalPrior, RECORDED_PRIOR_WEIGHT * recordedPrior)
}

/** Returns the mean product at each lag, over the pairs of frames centred in the block. */
function computeAutocorrelation (envelope, blockIndex, lagCount) {
  const correlations = new Float64Array(lagCount)
  for (let lag = 0; lag < lagCount; lag++) {
    const startFrame = blockIndex * BLOCK_FRAMES - Math.floor(lag / 2)
    const endFrame = Math.min(startFrame + BLOCK_FRAMES, envelope.length - lag)
    let sum = 0
    for (let frame = Math.max(startFrame, 0); frame < endFrame; frame++) {
      sum += envelope[frame] * envelope[frame + lag]
    }
    correlations[lag] = sum / BLOCK_FRAMES
  }
  return correlations
}

function scorePeriod (period, onsetCorrelations, drumCorrelations) {
  let repetition = 0
  for (const multiple of PERIOD_MULTIPLES) {
    repetition += interpolateValue(onsetCorrelations, multiple * period)
  }
  const subdivision = Math.max(
    interpolateValue(onsetCorrelations, period / 2),
    interpolateValue(onsetCorrelations, period / 3)
  )
  // Kick and snare alternate on successive beats. A period after which the same drum returns is
  // more likely to be two beats.
  const drumAlternation = -interpolateValue(drumCorrelations, period)
  return repetition + SUBDIVISION_WEIGHT * subdivision + drumAlternation
}

/** Returns the beat period at each frame, also where there is no music. */
export function estimateBeatPeriods ({ onsetStrength, drumContrast }, tempoBpm) {
  const periods = listCandidatePeriods(tempoBpm)
  const priors = periods.map(period => computePrior(period, tempoBpm))
  const lagCount = Math.ceil(PERIOD_MULTIPLES.at(-1) * periods.at(-1)) + 1

  function scoreBlock (blockIndex) {
    const onsetCorrelations = computeAutocorrelation(onsetStrength, blockIndex, lagCount)
    const drumCorrelations = computeAutocorrelation(drumContrast, blockIndex, lagCount)
    return periods.map((period, index) => {
      return priors[index] * scorePeriod(period, onsetCorrelations, drumCorrelations)
    })
  }

  const periodIndexes = findBestPath({
    stepCount: Math.ceil(onsetStrength.length / BLOCK_FRAMES),
    stateCount: periods.length,
    scoreStates: scoreBlock,
    movePenalties: Array.from(
      { length: MAX_DRIFT_STEPS + 1 },
      (_, distance) => DRIFT_PENALTY * distance ** 2
    ),
    jumpPenalty: TEMPO_JUMP_PENALTY
  })
  return onsetStrength.map((_, frame) => periods[periodIndexes[Math.floor(frame / BLOCK_FRAMES)]])
}
