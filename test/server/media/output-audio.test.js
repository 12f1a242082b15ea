import assert from 'node:assert/strict'
import { test } from 'node:test'

import { measureToneAmplitude, readIndexedPackets } from '#test/helpers/audio-files/analysis.js'
import {
  buildAudioFile, buildWav, convertBytes, decodeChannels, getSineSample
} from '#test/helpers/audio-files/index.js'
import { assertNear } from '#test/helpers/audio/measurements.js'

// Leaves out the abrupt start and end of a one-second tone.
const STEADY_SAMPLE_RANGE = [24_000, 43_200]
const LOUD_TONE_TOLERANCE = 0.05

const wavConversion = await convertBytes(buildWav({ durationMs: 2000, sampleRate: 44_100 }))

function getChannelFrequencyHz (channelIndex) {
  return 300 * (channelIndex + 1)
}

/** Converts `buildWav(wavOptions)`, and returns `[left, right]`. */
async function convertSignal (wavOptions) {
  const { m4aBytes } = await convertBytes(buildWav(wavOptions))
  return (await decodeChannels(m4aBytes)).map(samples => samples.subarray(...STEADY_SAMPLE_RANGE))
}

/** Converts a WAV with its own tone in each channel. */
function convertTones ({ amplitude = 0.4, ...wavOptions }) {
  const getSample = (seconds, channelIndex) =>
    amplitude * getSineSample(seconds, getChannelFrequencyHz(channelIndex))
  return convertSignal({ ...wavOptions, getSample })
}

/** Returns the amplitude of one source channel's tone on each side, to two decimals. */
function measureChannelLevels (outputChannels, sourceChannelIndex) {
  const frequencyHz = getChannelFrequencyHz(sourceChannelIndex)
  return outputChannels
    .map(samples => Number(measureToneAmplitude(samples, frequencyHz).toFixed(2)))
}

test('resamples to 48 kHz', () => {
  assert.equal(wavConversion.packetIndex.sampleCount, 96_000)
})

test('encodes at 192 kbps', () => {
  const byteCount = Buffer.concat(readIndexedPackets(wavConversion)).length

  const kilobitsPerSecond = 8 * byteCount / wavConversion.durationMs

  assertNear(kilobitsPerSecond, 192, 10)
})

test('indexes exactly the bytes of the mdat box, which ends the file', () => {
  const { m4aBytes } = wavConversion
  const expectedBytes = m4aBytes.subarray(m4aBytes.indexOf('mdat') + 'mdat'.length)

  assert.deepEqual(Buffer.concat(readIndexedPackets(wavConversion)), expectedBytes)
})

test('starts the index of an encoded take at the priming packet', () => {
  assert.equal(wavConversion.packetIndex.firstPacketPts, -1024)
})

test('copies an m4a that is in the output format without changing a sample', async () => {
  const sourceBytes = await buildAudioFile('m4a')

  const { m4aBytes } = await convertBytes(sourceBytes)

  assert.deepEqual(await decodeChannels(m4aBytes), await decodeChannels(sourceBytes))
})

test('omits the metadata of the source', async () => {
  const sourceBytes = await buildAudioFile('m4a', { ffmpegArgs: ['-metadata', 'title=Mill Lane'] })

  const { m4aBytes } = await convertBytes(sourceBytes)

  assert.equal(sourceBytes.includes('Mill Lane'), true)
  assert.equal(m4aBytes.includes('Mill Lane'), false)
})

test('puts mono on both sides at its own level', async () => {
  const channels = await convertTones({ channelCount: 1 })

  assert.deepEqual(measureChannelLevels(channels, 0), [0.4, 0.4])
})

test('keeps the left and right channels separate', async () => {
  const channels = await convertTones({ channelCount: 2 })

  assert.deepEqual(measureChannelLevels(channels, 0), [0.4, 0])
  assert.deepEqual(measureChannelLevels(channels, 1), [0, 0.4])
})

for (const channelCount of [6, 9, 32]) {
  test(`mixes all ${channelCount} channels of a multitrack WAV`, async () => {
    const channels = await convertTones({ channelCount })

    const missingChannelIndexes = [...Array(channelCount).keys()]
      .filter(channelIndex => Math.max(...measureChannelLevels(channels, channelIndex)) === 0)
    assert.deepEqual(missingChannelIndexes, [])
  })
}

test('keeps a loud pure tone, which the fast coder clips, at its level', async () => {
  const channels = await convertTones({ amplitude: 0.8 })

  assertNear(measureChannelLevels(channels, 0)[0], 0.8, LOUD_TONE_TOLERANCE)
})

test('lowers float audio over full scale to -1 dBFS', async () => {
  const channels = await convertTones({ isFloat: true, amplitude: 4 })

  assertNear(measureChannelLevels(channels, 0)[0], 0.89, LOUD_TONE_TOLERANCE)
})

test('keeps the level of float audio within full scale', async () => {
  const channels = await convertTones({ isFloat: true, amplitude: 0.25 })

  assert.deepEqual(measureChannelLevels(channels, 0), [0.25, 0])
})

for (const invalidSample of [NaN, Infinity]) {
  test(`keeps the audio of a float WAV that contains ${invalidSample}`, async () => {
    const getSample = seconds =>
      seconds === 0.1 ? invalidSample : 0.4 * getSineSample(seconds, getChannelFrequencyHz(0))

    const channels = await convertSignal({ isFloat: true, getSample })

    assert.deepEqual(measureChannelLevels(channels, 0), [0.4, 0.4])
  })
}

for (const sampleCount of [3072, 3100]) {
  test(`converts ${sampleCount} samples, which end at the start of a packet`, async () => {
    const { packetIndex } = await convertBytes(buildWav({ durationMs: sampleCount / 48 }))

    assert.equal(packetIndex.sampleCount, sampleCount)
  })
}
