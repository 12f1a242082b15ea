import { FRAMES_PER_SECOND } from './band-spectra.js'
import { computeMovingRms, subtractMovingMean } from './series.js'

const MIN_ONSET_STRENGTH = 0.5

const LEVEL_RADIUS_FRAMES = 3 * FRAMES_PER_SECOND
/** Sound below this fraction of the surrounding level (-20 dB) is background. */
const MIN_LEVEL_RATIO = 0.1

const DEVIATION_RADIUS_FRAMES = 0.5 * FRAMES_PER_SECOND
/** Tonal and cymbal flux deviate by about 0.03 in steady noise, and by 0.06 in dense music. */
const MAX_STEADY_DEVIATION = 0.045

const MIN_PAUSE_FRAMES = 1.5 * FRAMES_PER_SECOND
/** A band that plays only every second beat is not pausing. */
const MIN_PAUSE_BEATS = 2.5

function computeDeviations (flux) {
  const residuals = subtractMovingMean(flux, DEVIATION_RADIUS_FRAMES)
  return computeMovingRms(residuals, DEVIATION_RADIUS_FRAMES)
}

/** Onset strength is normalized, so it also peaks in background sound and in steady noise. */
function * findOnsetFrames (onsetStrength, { level, tonalFlux, cymbalFlux }) {
  const surroundingLevels = computeMovingRms(level, LEVEL_RADIUS_FRAMES)
  const tonalDeviations = computeDeviations(tonalFlux)
  const cymbalDeviations = computeDeviations(cymbalFlux)
  for (let frame = 0; frame < onsetStrength.length; frame++) {
    const isBackground = level[frame] < MIN_LEVEL_RATIO * surroundingLevels[frame]
    const deviation = Math.max(tonalDeviations[frame], cymbalDeviations[frame])
    const isSteady = deviation < MAX_STEADY_DEVIATION
    if (onsetStrength[frame] >= MIN_ONSET_STRENGTH && !isBackground && !isSteady) yield frame
  }
}

/**
 * Splits the take wherever no onset occurs for the length of a pause. Returns the rest as
 * `[{ startFrame, endFrame }]`, from a first onset to a last one; `endFrame` is exclusive.
 */
export function splitAtPauses ({ onsetStrength, periods, features }) {
  const sections = []
  for (const frame of findOnsetFrames(onsetStrength, features)) {
    const section = sections.at(-1)
    const minPauseFrames = Math.max(MIN_PAUSE_FRAMES, MIN_PAUSE_BEATS * periods[frame])
    if (section && frame - section.endFrame < minPauseFrames) {
      section.endFrame = frame + 1
    } else {
      sections.push({ startFrame: frame, endFrame: frame + 1 })
    }
  }
  return sections
}
