import { FRAMES_PER_SECOND } from './band-spectra.js'

const MIN_ONSET_STRENGTH = 0.5
const MIN_PAUSE_FRAMES = 1.5 * FRAMES_PER_SECOND
/** A band that plays only every second beat is not pausing. */
const MIN_PAUSE_BEATS = 2.5

/**
 * Splits the take wherever no onset occurs for the length of a pause. Returns the rest as
 * `[{ startFrame, endFrame }]`, from a first onset to a last one; `endFrame` is exclusive.
 */
export function splitAtPauses (onsetStrength, periods) {
  const sections = []
  for (let frame = 0; frame < onsetStrength.length; frame++) {
    if (onsetStrength[frame] < MIN_ONSET_STRENGTH) continue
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
