import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createBufferPlayer, createScrubber } from '#audio/index.js'
import {
  assertAtMost, assertSameSamples, createSineTake, findExcerptIndexes, getLongestSilenceMs,
  getMaxStep, getPeak, LEAD_MS, MAX_SINE_STEP, openTestTake, sliceMs
} from '#test/helpers/audio/index.js'

const take = await createSineTake({ durationMs: 6000 })

function createTestScrubber () {
  const { phone, storage, takeAudio } = openTestTake(take)
  const errors = []
  const scrubber = createScrubber({
    audioOutput: phone.audioOutput,
    takeAudio,
    onError: error => errors.push(error)
  })

  /** Sends 50 gesture events in one second, `stepMs` apart in the take. */
  async function performDrag (stepMs) {
    for (let eventIndex = 0; eventIndex < 50; eventIndex++) {
      scrubber.scrubTo(1000 + eventIndex * stepMs)
      await phone.advanceTime(20)
    }
  }

  return { phone, storage, takeAudio, scrubber, errors, performDrag }
}

test('plays the audio under the finger', async () => {
  const { phone, scrubber } = createTestScrubber()

  scrubber.scrubTo(5070)

  const grain = sliceMs((await phone.renderOutput(200)).left, LEAD_MS)
  assertSameSamples(sliceMs(grain, 10, 60), sliceMs(take.samples, 5080, 5130))
})

test('has no step or gap during a drag past the end of the take', async () => {
  const { phone, performDrag } = createTestScrubber()

  await performDrag(103)

  const { left } = await phone.renderOutput(300)
  assertAtMost(getMaxStep(left), 2 * MAX_SINE_STEP)
  assertAtMost(getLongestSilenceMs(sliceMs(left, LEAD_MS + 10, 1000)), 1)
})

test('is silent while the finger rests', async () => {
  const { phone, performDrag } = createTestScrubber()

  await performDrag(0)

  assert.equal(getPeak(sliceMs((await phone.renderOutput(0)).left, LEAD_MS + 71)), 0)
})

test('plays the last position of a burst of events', async () => {
  const { phone, scrubber } = createTestScrubber()

  for (const positionMs of [1000, 2000, 3000]) scrubber.scrubTo(positionMs)

  const { left } = await phone.renderOutput(400)
  assert.equal(findExcerptIndexes(left, sliceMs(take.samples, 3010, 3060)).length, 1)
})

test('reads one window at a time from slow storage', async () => {
  const { storage, performDrag } = createTestScrubber()
  storage.delayMs = 2000

  await performDrag(100)

  assert.equal(storage.readCount, 1)
})

test('plays nothing when a read completes after the drag', async () => {
  const { phone, storage, scrubber } = createTestScrubber()
  storage.delayMs = 200
  scrubber.scrubTo(1000)

  scrubber.stopScrub()
  await phone.advanceTime(500)

  assert.equal(phone.countUnrenderedSources(), 0)
})

test('reports a read failure once for a drag', async () => {
  const { storage, errors, performDrag } = createTestScrubber()
  storage.error = new Error('network unreachable')

  await performDrag(100)

  assert.deepEqual(errors, [storage.error])
})

test('leaves the context running for a player that starts as the drag ends', async () => {
  const { phone, takeAudio, scrubber, performDrag } = createTestScrubber()
  const player = createBufferPlayer({ audioOutput: phone.audioOutput, takeAudio, onEvent () {} })
  await performDrag(10)

  scrubber.stopScrub()
  await player.startPlayback(1500)
  await phone.advanceTime(LEAD_MS + 1000)

  assert.equal(player.getPositionMs(), 2500)
})
