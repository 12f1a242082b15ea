import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { SECOND_MS } from '@takesheet/common/time.js'

const PCM_FORMAT_TAG = 1
const FLOAT_FORMAT_TAG = 3
const MAX_INT16 = 32_767
const BEAT_INTERVAL_SECONDS = 0.5

/** Returns a pseudo-random value from -1 to 1 that depends only on `seed`. */
export function getNoise (seed) {
  const scaledSine = Math.sin(seed * 1e5) * 1e4
  return 2 * (scaledSine - Math.round(scaledSine))
}

/** A noise burst on each beat at 120 BPM, over a tone. Noise makes an encoder use its bit rate. */
export function getPulseSample (seconds, channelIndex) {
  const envelope = 0.05 + 0.5 * Math.exp(-12 * (seconds % BEAT_INTERVAL_SECONDS))
  return envelope * getNoise(seconds + channelIndex) + 0.1 * getSineSample(seconds, 220)
}

export function getSineSample (seconds, frequencyHz) {
  return Math.sin(2 * Math.PI * frequencyHz * seconds)
}

export function buildRiffChunk (id, ...bodyParts) {
  const body = Buffer.concat(bodyParts.map(part => Buffer.from(part)))
  const header = Buffer.alloc(8)
  header.write(id)
  header.writeUInt32LE(body.length, 4)
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)])
}

function buildFormatChunk ({ isFloat, channelCount, sampleRate }) {
  const sampleByteCount = isFloat ? 4 : 2
  const body = Buffer.alloc(16)
  body.writeUInt16LE(isFloat ? FLOAT_FORMAT_TAG : PCM_FORMAT_TAG, 0)
  body.writeUInt16LE(channelCount, 2)
  body.writeUInt32LE(sampleRate, 4)
  body.writeUInt32LE(sampleRate * channelCount * sampleByteCount, 8)
  body.writeUInt16LE(channelCount * sampleByteCount, 12)
  body.writeUInt16LE(8 * sampleByteCount, 14)
  return buildRiffChunk('fmt ', body)
}

/** `samples` is an interleaved Int16Array or Float32Array. `metadataChunks` follow the samples. */
export function encodeWav (samples, { sampleRate, channelCount, metadataChunks = [] }) {
  return buildRiffChunk(
    'RIFF',
    'WAVE',
    buildFormatChunk({ isFloat: samples instanceof Float32Array, channelCount, sampleRate }),
    buildRiffChunk('data', samples.buffer),
    ...metadataChunks
  )
}

/** Returns a 16-bit or 32-bit float WAV file of the signal `getSample(seconds, channelIndex)`. */
export function buildWav ({
  durationMs = SECOND_MS,
  sampleRate = SAMPLE_RATE,
  channelCount = 2,
  isFloat = false,
  getSample = getPulseSample,
  metadataChunks = []
} = {}) {
  const frameCount = Math.round(durationMs * sampleRate / SECOND_MS)
  const [SampleArray, fullScale] = isFloat ? [Float32Array, 1] : [Int16Array, MAX_INT16]
  const samples = new SampleArray(frameCount * channelCount)
  for (let index = 0; index < samples.length; index++) {
    const seconds = Math.floor(index / channelCount) / sampleRate
    samples[index] = fullScale * getSample(seconds, index % channelCount)
  }
  return encodeWav(samples, { sampleRate, channelCount, metadataChunks })
}
