// The rules of the live waveform. Its `bars` are `{ lastIndex, amplitudes }`: the newest
// amplitudes, and the index of the last one, counted from the start of the recording.
import { convertDbToAmplitude } from '#core/recorder/index.js'

/** Android refreshes its meter no faster. */
export const BAR_DURATION_MS = 100
export const BAR_PITCH = 5
export const EMPTY_BARS = { lastIndex: 0, amplitudes: [0] }

const BAR_WIDTH = 3
const MIN_BAR_HEIGHT = 2
const MAX_BAR_COUNT = 160
const CLIPPING_LEVEL_DB = -0.1

const MAX_FLASH_OPACITY = 0.12
/** Three clicks a second. Faster flashes are dimmed, so that they do not strobe. */
const MAX_FULL_FLASH_TEMPO_BPM = 180

export function isClippingLevel (levelDb) {
  return levelDb >= CLIPPING_LEVEL_DB
}

/** Returns `bars` with a progress report added. A bar that no report fell into is silent. */
export function addBarLevel (bars, { positionMs, levelDb }) {
  const lastIndex = Math.max(Math.floor(positionMs / BAR_DURATION_MS), bars.lastIndex)
  const addedCount = Math.min(lastIndex - bars.lastIndex, MAX_BAR_COUNT)
  const amplitudes = [...bars.amplitudes, ...Array(addedCount).fill(0)].slice(-MAX_BAR_COUNT)
  amplitudes[amplitudes.length - 1] = Math.max(amplitudes.at(-1), convertDbToAmplitude(levelDb))
  return { lastIndex, amplitudes }
}

/** Returns SVG path data with the newest bar at the right edge. */
export function buildLivePath (amplitudes, { width, height }) {
  'worklet'
  const visibleAmplitudes = amplitudes.slice(-Math.ceil(width / BAR_PITCH))
  return visibleAmplitudes.map((amplitude, index) => {
    // The square root keeps a quiet instrument visible, and full height still means full scale.
    const barHeight = Math.max(Math.round(Math.sqrt(amplitude) * height), MIN_BAR_HEIGHT)
    const x = width - (visibleAmplitudes.length - index) * BAR_PITCH
    return `M${x} ${(height - barHeight) / 2}h${BAR_WIDTH}v${barHeight}h${-BAR_WIDTH}z`
  }).join('')
}

/** `phase` rises from 0 on a click to 1 at the next. */
export function getFlashOpacity (phase, tempoBpm) {
  'worklet'
  const peakOpacity = MAX_FLASH_OPACITY * Math.min(MAX_FULL_FLASH_TEMPO_BPM / tempoBpm, 1) ** 2
  return peakOpacity * (1 - phase) ** 2
}
