// Each instrument renders one mono note, with a peak near 1.
import { getNoise } from '#test/helpers/audio-files/wav.js'

/** Half of the streaming rate, which keeps synthesis and uploads short. */
export const SYNTHESIS_SAMPLE_RATE = 24_000

const CONCERT_A = { midiNote: 69, frequencyHz: 440 }
const ATTACK_SECONDS = 0.002
const RELEASE_SECONDS = 0.04
const STRING_FEEDBACK_GAIN = 0.994

export const SEMITONES_PER_OCTAVE = 12

function getFrequencyHz (midiNote) {
  return CONCERT_A.frequencyHz * 2 ** ((midiNote - CONCERT_A.midiNote) / SEMITONES_PER_OCTAVE)
}

function getSine (cycleCount) {
  return Math.sin(2 * Math.PI * cycleCount)
}

function getDecay (seconds, timeConstantSeconds) {
  return Math.exp(-seconds / timeConstantSeconds)
}

/** The difference of consecutive noise samples is a first-order high-pass filter. */
function getHighPassNoise (seconds) {
  return (getNoise(seconds) - getNoise(seconds - 1 / SYNTHESIS_SAMPLE_RATE)) / 2
}

function renderSignal (durationSeconds, getSample) {
  const samples = new Float32Array(Math.round(durationSeconds * SYNTHESIS_SAMPLE_RATE))
  for (let index = 0; index < samples.length; index++) {
    const seconds = index / SYNTHESIS_SAMPLE_RATE
    const remainingSeconds = durationSeconds - seconds
    const envelope = Math.min(1, seconds / ATTACK_SECONDS, remainingSeconds / RELEASE_SECONDS)
    samples[index] = envelope * getSample(seconds, index)
  }
  return samples
}

/** A sine whose pitch falls quickly to `frequencyHz`. */
function getDrumheadSample (seconds, { frequencyHz, decaySeconds }) {
  const sweepCycleCount = 2.5 * (1 - getDecay(seconds, 0.025))
  return getSine(frequencyHz * seconds + sweepCycleCount) * getDecay(seconds, decaySeconds)
}

function renderKick () {
  return renderSignal(0.3, seconds =>
    getDrumheadSample(seconds, { frequencyHz: 52, decaySeconds: 0.09 }))
}

function renderSnare () {
  return renderSignal(0.3, seconds => {
    const head = getDrumheadSample(seconds, { frequencyHz: 180, decaySeconds: 0.04 })
    const wires = getNoise(seconds) * getDecay(seconds, 0.06)
    return 0.5 * head + 0.6 * wires
  })
}

function renderHiHat () {
  return renderSignal(0.15, seconds => getHighPassNoise(seconds) * getDecay(seconds, 0.025))
}

function renderCrash () {
  return renderSignal(2.5, seconds => getHighPassNoise(seconds) * getDecay(seconds, 0.55))
}

/** Phase modulation whose depth decays, so that a note starts bright and mellows. */
function getModulatedSample (seconds, { frequencyHz, depth, decaySeconds }) {
  const cycleCount = frequencyHz * seconds
  const modulation = depth * getDecay(seconds, decaySeconds / 2) * getSine(cycleCount)
  return getSine(cycleCount + modulation) * getDecay(seconds, decaySeconds)
}

function renderBass (midiNote, durationSeconds) {
  const timbre = { frequencyHz: getFrequencyHz(midiNote), depth: 0.25, decaySeconds: 0.9 }
  return renderSignal(durationSeconds, seconds => getModulatedSample(seconds, timbre))
}

function renderKeys (midiNote, durationSeconds) {
  const timbre = { frequencyHz: getFrequencyHz(midiNote), depth: 0.2, decaySeconds: 1.4 }
  return renderSignal(durationSeconds, seconds => getModulatedSample(seconds, timbre))
}

function interpolateSample (samples, position) {
  const index = Math.floor(position)
  return samples[index] + (position - index) * (samples[index + 1] - samples[index])
}

/** A Karplus-Strong string: each period is a smoothed and quieter copy of the one before. */
function renderGuitar (midiNote, durationSeconds) {
  const period = SYNTHESIS_SAMPLE_RATE / getFrequencyHz(midiNote)
  const string = new Float32Array(Math.ceil(durationSeconds * SYNTHESIS_SAMPLE_RATE))
  for (let index = 0; index < period + 1; index++) {
    const sawtooth = index % period / period - 0.5
    string[index] = 1.4 * sawtooth + 0.3 * getNoise(index)
  }
  for (let index = Math.ceil(period + 1); index < string.length; index++) {
    const earlierSample = interpolateSample(string, index - period - 0.5)
    const laterSample = interpolateSample(string, index - period + 0.5)
    string[index] = STRING_FEEDBACK_GAIN * (earlierSample + laterSample) / 2
  }
  return renderSignal(durationSeconds, (_, index) => string[index])
}

/** An overdriven sine with vibrato. */
function renderLead (midiNote, durationSeconds) {
  const frequencyHz = getFrequencyHz(midiNote)
  return renderSignal(durationSeconds, seconds => {
    const vibrato = 0.15 * Math.min(seconds, 1) * getSine(5.5 * seconds)
    return Math.tanh(2.5 * getDecay(seconds, 0.9) * getSine(frequencyHz * seconds + vibrato))
  })
}

/** `pan` runs from -1 (left) to 1 (right). */
export const INSTRUMENTS = {
  kick: { renderNote: renderKick, gain: 0.42, pan: 0 },
  snare: { renderNote: renderSnare, gain: 0.42, pan: 0.1 },
  hiHat: { renderNote: renderHiHat, gain: 0.14, pan: 0.4 },
  crash: { renderNote: renderCrash, gain: 0.16, pan: -0.3 },
  bass: { renderNote: renderBass, gain: 0.26, pan: 0 },
  guitar: { renderNote: renderGuitar, gain: 0.12, pan: -0.5 },
  keys: { renderNote: renderKeys, gain: 0.07, pan: 0.5 },
  lead: { renderNote: renderLead, gain: 0.1, pan: 0.15 }
}
