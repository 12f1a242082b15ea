export {
  changeBeatRate, DEFAULT_BEAT_CORRECTION, getTappedBeatOffsetFix, shiftHalfBeat
} from './beat-correction.js'
export {
  buildBeatGrid, findNearestBeat, getLocalTempo, listBeatsInRange, snapToBeat
} from './beat-grid.js'
export { createBufferPlayer } from './buffer-player.js'
export { createTrimEstimator } from './downbeat-alignment.js'
export {
  advancePosition, countLoopBars, createDefaultLoop, createDraggedLoop, createFullLoop,
  MIN_LOOP_DURATION_MS, moveLoopEdge
} from './loop-rules.js'
export { createMetronome } from './metronome.js'
export { createScrubber } from './scrubber.js'
export { createTakeAudio } from './take-audio.js'
export {
  appendTapTime, clampTempo, COUNT_IN_BAR_OPTIONS, DEFAULT_TEMPO_BPM, getBeatIntervalMs,
  getBeatState, getCountInDurationMs, getTapTempo
} from './tempo.js'
