import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createChannels } from '#audio/frames.js'
import { FRAMES_PER_WINDOW } from '#audio/take-audio.js'
import {
  assertSameSamples, collectGarbage, createCopiedNoiseTake, createEncodedNoiseTake, openTestTake
} from '#test/helpers/audio/index.js'

const FIRST_FRAMES = [{ startFrame: 0, endFrame: 100 }]

// The encoder's priming packet moves the end of 5.12 s into a second window of one packet.
const [encodedTake, copiedTake] = await Promise.all([
  createEncodedNoiseTake({ durationMs: 5120 }),
  createCopiedNoiseTake({ durationMs: 5500 })
])

for (const [name, take] of Object.entries({ 'an encoded': encodedTake, 'a copied': copiedTake })) {
  test(`decodes the windows of ${name} take to the samples of a complete decode`, async () => {
    const { takeAudio } = openTestTake(take)
    const channels = createChannels(takeAudio.frameCount)

    await takeAudio.loadRanges([{ startFrame: 0, endFrame: takeAudio.frameCount }])
    takeAudio.copyFrames(channels, 0)

    assertSameSamples(channels[0], take.samples)
  })
}

test('starts the first packet at a positive firstPacketPts', async () => {
  const packetIndex = { ...copiedTake.packetIndex, firstPacketPts: 1008 }
  const { takeAudio } = openTestTake({ ...copiedTake, packetIndex })
  const channels = createChannels(5008)

  await takeAudio.loadRanges([{ startFrame: 0, endFrame: 5008 }])
  takeAudio.copyFrames(channels, 0)

  assertSameSamples(channels[0].subarray(1008), copiedTake.samples.subarray(0, 4000))
})

test('reads a window once for concurrent and later requests', async () => {
  const { takeAudio, storage } = openTestTake(copiedTake)

  await Promise.all([takeAudio.loadRanges(FIRST_FRAMES), takeAudio.loadRanges(FIRST_FRAMES)])
  await takeAudio.loadRanges(FIRST_FRAMES)

  assert.equal(storage.readCount, 1)
})

test('loads only the windows of the requested range', async () => {
  const { takeAudio } = openTestTake(copiedTake)

  await takeAudio.loadRanges([{ startFrame: FRAMES_PER_WINDOW, endFrame: takeAudio.frameCount }])

  assert.equal(takeAudio.hasRanges(FIRST_FRAMES), false)
})

test('reads a window again after a failed read', async () => {
  const { takeAudio, storage } = openTestTake(copiedTake)
  storage.error = new Error('network unreachable')
  await assert.rejects(takeAudio.loadRanges(FIRST_FRAMES), storage.error)
  storage.error = null

  await takeAudio.loadRanges(FIRST_FRAMES)

  assert.equal(takeAudio.hasRanges(FIRST_FRAMES), true)
})

test('rejects a truncated file', async () => {
  const m4aBytes = copiedTake.m4aBytes.subarray(0, 50_000)
  const { takeAudio } = openTestTake({ ...copiedTake, m4aBytes })

  await assert.rejects(takeAudio.loadRanges(FIRST_FRAMES), /readBytes returned \d+ bytes/)
})

test('rejects a window that the decoder shortened', async ({ mock }) => {
  const { takeAudio, phone } = openTestTake(copiedTake)
  const context = phone.audioOutput.getContext()
  mock.method(context, 'decodeAudioData', async () => context.createBuffer(2, 1024, 48_000))

  await assert.rejects(takeAudio.loadRanges(FIRST_FRAMES), /returned 1024 frames/)
})

test('retains the input of the decoder through a garbage collection', async () => {
  const { takeAudio } = openTestTake(copiedTake, { beforeDecode: collectGarbage })

  await takeAudio.loadRanges(FIRST_FRAMES)

  assert.equal(takeAudio.hasRanges(FIRST_FRAMES), true)
})
