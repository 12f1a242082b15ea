import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'

import { encodeWav, getNoise } from '#test/helpers/audio-files/wav.js'

import { arrangeSong, STEPS_PER_BEAT } from './arrangement.js'
import { INSTRUMENTS, SYNTHESIS_SAMPLE_RATE } from './instruments.js'

const CHANNEL_COUNT = 2
const LEAD_IN_SECONDS = 0.1
const FADE_OUT_SECONDS = 1
const STRUM_INTERVAL_SECONDS = 0.006
const MAX_TIMING_ERROR_SECONDS = 0.004
const MAX_VELOCITY_ERROR = 0.15
const OUTPUT_PEAK = 0.85 * 2 ** 15
// An odd delay feeds each interleaved channel from the other one, which widens the stereo image.
const ECHO_DELAY_SAMPLE_COUNTS = [1427, 2339, 3881]
const ECHO_GAIN = 0.2

function getSampleIndex (seconds) {
  return Math.round(seconds * SYNTHESIS_SAMPLE_RATE) * CHANNEL_COUNT
}

function createNoteRenderer (stepSeconds) {
  const samplesByKey = {}
  return function renderNote ({ instrument, stepCount }, midiNote) {
    const key = [instrument, midiNote, stepCount].join()
    samplesByKey[key] ??= INSTRUMENTS[instrument].renderNote(midiNote, stepCount * stepSeconds)
    return samplesByKey[key]
  }
}

function mixSamples (mix, samples, { startSeconds, gain, pan }) {
  const startIndex = getSampleIndex(startSeconds)
  const frameCount = Math.min(samples.length, (mix.length - startIndex) / CHANNEL_COUNT)
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const leftIndex = startIndex + frameIndex * CHANNEL_COUNT
    mix[leftIndex] += samples[frameIndex] * gain * (1 - pan)
    mix[leftIndex + 1] += samples[frameIndex] * gain * (1 + pan)
  }
}

function mixNotes ({ notes, stepCount }, stepSeconds) {
  const mix = new Float32Array(getSampleIndex(LEAD_IN_SECONDS + stepCount * stepSeconds))
  const renderNote = createNoteRenderer(stepSeconds)

  for (const [noteIndex, note] of notes.entries()) {
    const { gain, pan } = INSTRUMENTS[note.instrument]
    const exactSeconds = LEAD_IN_SECONDS + note.startStep * stepSeconds
    const playedSeconds = exactSeconds + MAX_TIMING_ERROR_SECONDS * getNoise(noteIndex)
    const velocity = note.velocity * (1 + MAX_VELOCITY_ERROR * getNoise(exactSeconds))
    for (const [voiceIndex, midiNote] of note.midiNotes.entries()) {
      const startSeconds = playedSeconds + voiceIndex * STRUM_INTERVAL_SECONDS
      mixSamples(mix, renderNote(note, midiNote), { startSeconds, gain: gain * velocity, pan })
    }
  }
  return mix
}

function addRoomEchoes (mix) {
  for (const delay of ECHO_DELAY_SAMPLE_COUNTS) {
    for (let index = delay; index < mix.length; index++) {
      mix[index] += ECHO_GAIN * mix[index - delay]
    }
  }
}

/** Normalizes the mix, fades out its end and converts it to 16 bits. */
function masterMix (mix) {
  let peak = 0
  for (let index = 0; index < mix.length; index++) peak = Math.max(peak, Math.abs(mix[index]))

  const fadeSampleCount = getSampleIndex(FADE_OUT_SECONDS)
  const samples = new Int16Array(mix.length)
  for (let index = 0; index < mix.length; index++) {
    const fadeGain = Math.min(1, (mix.length - index) / fadeSampleCount)
    samples[index] = mix[index] * fadeGain * OUTPUT_PEAK / peak
  }
  return samples
}

/** Returns the WAV bytes of one performance of `song`. The result is repeatable. */
export function synthesizeTake (song, { form, lineup, tempoBpm = song.tempoBpm }) {
  const stepSeconds = MINUTE_MS / tempoBpm / STEPS_PER_BEAT / SECOND_MS
  const mix = mixNotes(arrangeSong(song, { form, lineup }), stepSeconds)
  addRoomEchoes(mix)
  const format = { sampleRate: SYNTHESIS_SAMPLE_RATE, channelCount: CHANNEL_COUNT }
  return encodeWav(masterMix(mix), format)
}
