import { buildBeatGrid, DEFAULT_BEAT_CORRECTION } from '#audio/index.js'

export function listSteadyBeats ({ beatCount, intervalMs = 500, startMs = 0 }) {
  return Array.from({ length: beatCount }, (_, index) => startMs + index * intervalMs)
}

export function buildTestGrid (beats, correction) {
  return buildBeatGrid({ beats, ...DEFAULT_BEAT_CORRECTION, ...correction })
}
