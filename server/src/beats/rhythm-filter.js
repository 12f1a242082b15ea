// The tracker places beats in any sound. In music the onsets around one beat resemble those
// around its neighbours; in speech and noise they do so only by chance.
import { sumNumbers } from '@takesheet/common/numbers.js'
import { FRAMES_PER_SECOND } from './band-spectra.js'
import {
  computeMovingMean, computeMovingRms, interpolateValue, subtractMovingMean
} from './series.js'
import { findBestPath } from './viterbi.js'

const PATTERN_LENGTH = 24
/** In beats. They include one and two bars of 3/4 and of 4/4. */
const NEIGHBOUR_DISTANCES = [1, 2, 3, 4, 6, 8]

const SIMILARITY_THRESHOLD = 0.12
/** Applies where the dynamics of the sound are those of speech or of steady noise. */
const STRICT_SIMILARITY_THRESHOLD = 0.3

const DYNAMICS_RADIUS_FRAMES = 0.5 * FRAMES_PER_SECOND
const DIP_LEVEL_RATIO = 0.5
const MIN_SPEECH_DIP_FRACTION = 0.1
/** Steady noise of any spectrum measures about 0.03, and dense music 0.06 or more. */
const MAX_NOISE_TONAL_DEVIATION = 0.04

const RHYTHMIC_STATE = 1
const STATE_CHANGE_PENALTY = 0.8

/** Returns the onset strength over one period centred on the beat, as a unit vector. */
function extractPattern (onsetStrength, beatFrame, period) {
  const pattern = Array.from({ length: PATTERN_LENGTH }, (_, index) => {
    return interpolateValue(onsetStrength, beatFrame + period * (index / PATTERN_LENGTH - 0.5))
  })
  const norm = Math.hypot(...pattern)
  return norm === 0 ? pattern : pattern.map(value => value / norm)
}

function computeDotProduct (first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0)
}

/** Returns the mean cosine similarity between a beat's pattern and its neighbours' patterns. */
function computeSimilarity (patterns, beatIndex) {
  const similarities = NEIGHBOUR_DISTANCES
    .flatMap(distance => [patterns[beatIndex - distance], patterns[beatIndex + distance]])
    .filter(neighbour => neighbour !== undefined)
    .map(neighbour => computeDotProduct(patterns[beatIndex], neighbour))
  // The minimum divisor discounts a take so short that its few beats may agree by chance.
  return sumNumbers(similarities) / Math.max(similarities.length, NEIGHBOUR_DISTANCES.length)
}

/** Returns the local fraction of frames whose level dips, as it does between syllables. */
function computeDipFractions (levels) {
  const meanLevels = computeMovingMean(levels, DYNAMICS_RADIUS_FRAMES)
  const dipFlags = levels.map((level, frame) => Number(level < DIP_LEVEL_RATIO * meanLevels[frame]))
  return computeMovingMean(dipFlags, DYNAMICS_RADIUS_FRAMES)
}

function listThresholds (beatFrames, { level, tonalFlux }) {
  const dipFractions = computeDipFractions(level)
  const tonalResiduals = subtractMovingMean(tonalFlux, DYNAMICS_RADIUS_FRAMES)
  const tonalDeviations = computeMovingRms(tonalResiduals, DYNAMICS_RADIUS_FRAMES)
  return beatFrames.map(frame => {
    const resemblesSpeech = dipFractions[frame] > MIN_SPEECH_DIP_FRACTION
    const resemblesNoise = tonalDeviations[frame] < MAX_NOISE_TONAL_DEVIATION
    return resemblesSpeech || resemblesNoise ? STRICT_SIMILARITY_THRESHOLD : SIMILARITY_THRESHOLD
  })
}

/** Returns those of `beatFrames` that lie in passages whose similarity exceeds the threshold. */
export function filterRhythmicBeats (beatFrames, { onsetStrength, periods, features }) {
  const patterns = beatFrames.map(frame => extractPattern(onsetStrength, frame, periods[frame]))
  const thresholds = listThresholds(beatFrames, features)
  const states = findBestPath({
    stepCount: beatFrames.length,
    stateCount: 2,
    scoreStates: index => [thresholds[index], computeSimilarity(patterns, index)],
    movePenalties: [0],
    jumpPenalty: STATE_CHANGE_PENALTY
  })
  return beatFrames.filter((_, index) => states[index] === RHYTHMIC_STATE)
}
