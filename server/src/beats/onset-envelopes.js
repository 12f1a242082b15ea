import { FRAMES_PER_SECOND } from './band-spectra.js'
import { FLUX_LAG_FRAMES, TONAL_WINDOW_FRAMES } from './frame-features.js'
import { computeMovingRms, subtractMovingMean } from './series.js'

const MEAN_RADIUS_FRAMES = 0.4 * FRAMES_PER_SECOND
const DEVIATION_RADIUS_FRAMES = 3 * FRAMES_PER_SECOND
/** Keeps the ripple of a steady sound from being scaled up to the size of onsets. */
const MIN_FLUX_DEVIATION = 0.05
/** Tonal flux compares longer windows, so it peaks this much later than the other fluxes. */
const TONAL_DELAY_FRAMES = TONAL_WINDOW_FRAMES - FLUX_LAG_FRAMES / 2
/** Hi-hats often accent the off-beat, so they count less than the six other fluxes. */
const CYMBAL_WEIGHT = 0.5
const TOTAL_FLUX_WEIGHT = 6 + CYMBAL_WEIGHT

/** Returns the local z-score of `flux`, compressed so that no single accent dominates. */
function normalizeFlux (flux) {
  const residuals = subtractMovingMean(flux, MEAN_RADIUS_FRAMES)
  const deviations = computeMovingRms(residuals, DEVIATION_RADIUS_FRAMES)
  return residuals.map((residual, frame) => {
    return Math.asinh(residual / Math.max(deviations[frame], MIN_FLUX_DEVIATION))
  })
}

/**
 * Returns two series with one value per frame. `onsetStrength` is about 0 between onsets and 1
 * to 2 at a clear one. `drumContrast` is positive at a kick and negative at a snare.
 */
export function computeOnsetEnvelopes (features) {
  const kick = normalizeFlux(features.kickFlux)
  const lowMid = normalizeFlux(features.lowMidFlux)
  const mid = normalizeFlux(features.midFlux)
  const snare = normalizeFlux(features.snareFlux)
  const cymbal = normalizeFlux(features.cymbalFlux)
  const linear = normalizeFlux(features.linearFlux)
  const tonal = normalizeFlux(features.tonalFlux).subarray(TONAL_DELAY_FRAMES)

  function computeOnsetStrength (frame) {
    const bandSum = kick[frame] + lowMid[frame] + mid[frame] + snare[frame] +
      CYMBAL_WEIGHT * cymbal[frame]
    return (bandSum + linear[frame] + (tonal[frame] ?? 0)) / TOTAL_FLUX_WEIGHT
  }

  return {
    onsetStrength: kick.map((_, frame) => computeOnsetStrength(frame)),
    drumContrast: kick.map((_, frame) => (kick[frame] - snare[frame]) / 2)
  }
}
