// Synthesized mono audio for the beat detector, as Float32Arrays at its sample rate.
import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'
import { ANALYSIS_SAMPLE_RATE } from '#server/beats/band-spectra.js'
import { encodeWav, getNoise, getSineSample } from '#test/helpers/audio-files/wav.js'

const DRUM_HIT_DURATION_MS = 200

function countSamples (durationMs) {
  return Math.round(durationMs * ANALYSIS_SAMPLE_RATE / SECOND_MS)
}

export function renderSignal (durationMs, getSample) {
  return new Float32Array(countSamples(durationMs))
    .map((_, index) => getSample(index / ANALYSIS_SAMPLE_RATE))
}

export function renderNoise (durationMs, amplitude = 0.002) {
  return renderSignal(durationMs, seconds => amplitude * getNoise(seconds))
}

function mixSignal (output, signal, startMs) {
  const region = output.subarray(countSamples(startMs)).subarray(0, signal.length)
  region.set(region.map((sample, index) => sample + signal[index]))
}

const KICK = renderSignal(DRUM_HIT_DURATION_MS, seconds => {
  const body = 0.5 * Math.exp(-30 * seconds) * getSineSample(seconds, 70)
  return body + 0.2 * Math.exp(-100 * seconds) * getNoise(seconds)
})
const SNARE = renderSignal(DRUM_HIT_DURATION_MS, seconds => {
  return 0.4 * Math.exp(-30 * seconds) * getNoise(seconds)
})

/** Returns beat times in milliseconds. The tempo changes linearly from `bpm` to `endBpm`. */
export function listBeatTimes ({ bpm, endBpm = bpm, startMs = 500, endMs }) {
  const beatsMs = []
  let timeMs = startMs
  while (timeMs < endMs) {
    beatsMs.push(Math.round(timeMs))
    const progress = (timeMs - startMs) / (endMs - startMs)
    timeMs += MINUTE_MS / (bpm + progress * (endBpm - bpm))
  }
  return beatsMs
}

/** Plays kick and snare in turn at `hitTimesMs`, over quiet noise that lasts a second longer. */
export function renderDrums (hitTimesMs) {
  const output = renderNoise(hitTimesMs.at(-1) + SECOND_MS)
  hitTimesMs.forEach((timeMs, index) => mixSignal(output, index % 2 === 0 ? KICK : SNARE, timeMs))
  return output
}

function renderSyllable (durationMs, pitchHz) {
  return renderSignal(durationMs, seconds => {
    const sawtooth = (seconds * pitchHz) % 1 - 0.5
    return 0.06 * sawtooth * Math.sin(Math.PI * seconds * SECOND_MS / durationMs)
  })
}

/** Imitates speech, quieter than the drums, with bursts of irregular length, pitch and spacing. */
export function renderSpeech (durationMs) {
  const output = renderNoise(durationMs)
  let seed = 0
  const getRandomNumber = (min, max) => min + (max - min) * Math.abs(getNoise(++seed))
  let timeMs = 0
  while (timeMs < durationMs) {
    const syllableDurationMs = getRandomNumber(80, 350)
    mixSignal(output, renderSyllable(syllableDurationMs, getRandomNumber(100, 180)), timeMs)
    timeMs += syllableDurationMs + getRandomNumber(0, 300)
  }
  return output
}

export function encodeSignal (signal) {
  return encodeWav(signal, { sampleRate: ANALYSIS_SAMPLE_RATE, channelCount: 1 })
}
