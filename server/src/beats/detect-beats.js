// The stages of beat detection, which docs/audio.md describes.
import { BEATS_PER_BAR } from '@takesheet/common/takes.js'
import { FRAME_DURATION_MS, streamBandSpectra } from './band-spectra.js'
import { collectFrameFeatures } from './frame-features.js'
import { computeOnsetEnvelopes } from './onset-envelopes.js'
import { filterRhythmicBeats } from './rhythm-filter.js'
import { splitAtPauses } from './sections.js'
import { estimateBeatPeriods } from './tempo-path.js'
import { trackBeats } from './track-beats.js'

/** Log flux peaks as an attack enters the FFT window, up to two frames before linear flux does. */
const ATTACK_FRAME_OFFSETS = [-1, 0, 1, 2]

function trackSection ({ startFrame, endFrame }, { onsetStrength, periods }) {
  const beatFrames = trackBeats(
    onsetStrength.subarray(startFrame, endFrame),
    periods.subarray(startFrame, endFrame)
  )
  return beatFrames.map(frame => startFrame + frame)
}

/** Returns the fractional frame of a beat's attack: the centroid of the linear flux around it. */
function locateAttack (beatFrame, linearFlux) {
  let weightSum = 0
  let weightedOffsetSum = 0
  for (const offset of ATTACK_FRAME_OFFSETS) {
    const weight = linearFlux[beatFrame + offset] ?? 0
    weightSum += weight
    weightedOffsetSum += weight * offset
  }
  return weightSum === 0 ? beatFrame : beatFrame + weightedOffsetSum / weightSum
}

/**
 * Returns ascending beat times in whole milliseconds, or [] when the audio has no beat.
 * `sampleChunks` is an iterable or async iterable of mono Float32Arrays at ANALYSIS_SAMPLE_RATE.
 * `tempoBpm` is the metronome tempo that the take was recorded with, if any.
 */
export async function detectBeats (sampleChunks, { tempoBpm } = {}) {
  const features = await collectFrameFeatures(streamBandSpectra(sampleChunks))
  if (!features) return []

  const { onsetStrength, drumContrast } = computeOnsetEnvelopes(features)
  const periods = estimateBeatPeriods({ onsetStrength, drumContrast }, tempoBpm)
  const analysis = { features, onsetStrength, periods }
  const beatFrames = splitAtPauses(analysis)
    .map(section => trackSection(section, analysis))
    .filter(sectionBeatFrames => sectionBeatFrames.length >= BEATS_PER_BAR)
    .flat()
  return filterRhythmicBeats(beatFrames, analysis)
    .map(frame => Math.round(locateAttack(frame, features.linearFlux) * FRAME_DURATION_MS))
}
