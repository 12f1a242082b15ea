// The tracker places beats in any sound. In music the onsets around one beat resemble those
// around its neighbours; in speech they do so only by chance.
import { sumNumbers } from '@takesheet/common/numbers.js'
import { FRAMES_PER_SECOND } from './band-spectra.js'
import { computeMovingMean, interpolateValue } from './series.js'
import { findBestPath } from './viterbi.js'

const PATTERN_LENGTH = 24
/** In beats. They include one and two bars of 3/4 and of 4/4. */
const NEIGHBOUR_DISTANCES = [1, 2, 3, 4, 6, 8]

const DEFAULT_THRESHOLD = 0.13
/** Applies where the level dips as in speech, whose similarity is about 0.15 by chance. */
const SPEECH_THRESHOLD = 0.27
/** Applies where such a sound is also much quieter than its surroundings, as between songs. */
const QUIET_SPEECH_THRESHOLD = 0.5

const DIP_RADIUS_FRAMES = 0.5 * FRAMES_PER_SECOND
const DIP_LEVEL_RATIO = 0.5
const MIN_SPEECH_DIP_FRACTION = 0.1

const PASSAGE_RADIUS_FRAMES = 1.5 * FRAMES_PER_SECOND
const SURROUNDING_RADIUS_FRAMES = 30 * FRAMES_PER_SECOND
const QUIET_LEVEL_RATIO = 0.4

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
  const meanLevels = computeMovingMean(levels, DIP_RADIUS_FRAMES)
  const dipFlags = levels.map((level, frame) => Number(level < DIP_LEVEL_RATIO * meanLevels[frame]))
  return computeMovingMean(dipFlags, DIP_RADIUS_FRAMES)
}

/** Returns the similarity that each beat must exceed to count as music. */
function listThresholds (beatFrames, levels) {
  const dipFractions = computeDipFractions(levels)
  const passageLevels = computeMovingMean(levels, PASSAGE_RADIUS_FRAMES)
  const surroundingLevels = computeMovingMean(levels, SURROUNDING_RADIUS_FRAMES)
  return beatFrames.map(frame => {
    if (dipFractions[frame] < MIN_SPEECH_DIP_FRACTION) return DEFAULT_THRESHOLD
    const isQuiet = passageLevels[frame] < QUIET_LEVEL_RATIO * surroundingLevels[frame]
    return isQuiet ? QUIET_SPEECH_THRESHOLD : SPEECH_THRESHOLD
  })
}

/** Returns those of `beatFrames` that lie in passages whose similarity exceeds the threshold. */
export function filterRhythmicBeats (beatFrames, { onsetStrength, periods, features }) {
  const patterns = beatFrames.map(frame => extractPattern(onsetStrength, frame, periods[frame]))
  const similarities = patterns.map((_, index) => computeSimilarity(patterns, index))
  const thresholds = listThresholds(beatFrames, features.level)
  const states = findBestPath({
    stepCount: beatFrames.length,
    stateCount: 2,
    scoreStates: index => [thresholds[index], similarities[index]],
    movePenalties: [0],
    jumpPenalty: STATE_CHANGE_PENALTY
  })
  return beatFrames.filter((_, index) => states[index] === RHYTHMIC_STATE)
}
