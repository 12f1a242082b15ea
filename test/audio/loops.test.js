import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { convertMsToFrames } from '#audio/frames.js'
import { createFullLoop } from '#audio/index.js'
import {
  assertAtMost, assertSameSamples, createCopiedNoiseTake, createEncodedNoiseTake, createSineTake,
  createTestPlayer, findExcerptIndexes, getLongestSilenceMs, getMaxStep, LEAD_MS, MAX_SINE_STEP,
  sliceMs
} from '#test/helpers/audio/index.js'

const CROSSFADE_MS = 10

const [sineTake, encodedTake, copiedTake] = await Promise.all([
  createSineTake({ durationMs: 6002.4 }),
  createEncodedNoiseTake({ durationMs: 6000.4 }),
  createCopiedNoiseTake({ durationMs: 6000 })
])

async function startLoop (take, loop, positionMs = loop.startMs) {
  const testPlayer = createTestPlayer(take)
  testPlayer.player.setLoop(loop)
  await testPlayer.player.startPlayback(positionMs)
  return testPlayer
}

function assertContinuousSine (samples) {
  assertAtMost(getMaxStep(samples), 2 * MAX_SINE_STEP)
  assertAtMost(getLongestSilenceMs(sliceMs(samples, LEAD_MS + CROSSFADE_MS)), 1)
}

for (const [name, take] of Object.entries({ 'an encoded': encodedTake, 'a copied': copiedTake })) {
  describe(`a loop in ${name} take`, () => {
    test('has an exact period for 100 cycles', async () => {
      const { phone } = await startLoop(take, { startMs: 5001, endMs: 5258 })

      const { left } = await phone.renderOutput(101 * 257)

      const indexes = findExcerptIndexes(left, sliceMs(take.samples, 5051, 5056))
      const expectedIndexes = Array.from({ length: 101 }, (_, cycleIndex) => (
        convertMsToFrames(LEAD_MS + 50 + cycleIndex * 257)
      ))
      assert.deepEqual(indexes, expectedIndexes)
    })

    test('plays to its end, and past it only during the crossfade', async () => {
      const { phone } = await startLoop(take, { startMs: 4500, endMs: 5500 })

      const samples = sliceMs((await phone.renderOutput(2100)).left, LEAD_MS)

      const expectedCycle = sliceMs(take.samples, 4500 + CROSSFADE_MS, 5500)
      assertSameSamples(sliceMs(samples, CROSSFADE_MS, 1000), expectedCycle)
      assertSameSamples(sliceMs(samples, 1000 + CROSSFADE_MS, 2000), expectedCycle)
    })

    test('has the sample count of the take as its period when it is Full', async () => {
      const { phone } = await startLoop(take, createFullLoop(take.durationMs))

      const { left } = await phone.renderOutput(7000)

      const [firstIndex, secondIndex] = findExcerptIndexes(left, sliceMs(take.samples, 100, 105))
      assert.equal(secondIndex - firstIndex, take.packetIndex.sampleCount)
    })
  })
}

describe('a sine has no step or gap', () => {
  const loopsByDescription = {
    'at a loop join': { startMs: 1001, endMs: 1339 },
    'at a window join': { startMs: 4000, endMs: 5900 },
    'at a join whose crossfade spans two buffers': { startMs: 1001, endMs: 1556 },
    'at the join of a loop that starts at 0': { startMs: 0, endMs: 300 },
    'at the join of a loop that ends with the take': { startMs: 5701, endMs: sineTake.durationMs },
    'at a join just before the end of the take': { startMs: 5701, endMs: sineTake.durationMs - 4 },
    'at the join of Full': createFullLoop(sineTake.durationMs)
  }

  for (const [description, loop] of Object.entries(loopsByDescription)) {
    test(description, async () => {
      const { phone } = await startLoop(sineTake, loop)

      const { left } = await phone.renderOutput(loop.endMs - loop.startMs + 1000)

      assertContinuousSine(left)
    })
  }

  for (const [edge, stepMs] of Object.entries({ startMs: 17, endMs: -17 })) {
    test(`while ${edge} is dragged across the playhead`, async () => {
      const loop = { startMs: 1000, endMs: 4000 }
      const { phone, player } = await startLoop(sineTake, loop, 1500)

      for (let eventIndex = 0; eventIndex < 160; eventIndex++) {
        player.setLoop({ ...loop, [edge]: loop[edge] + eventIndex * stepMs })
        await phone.advanceTime(10)
      }

      assertContinuousSine((await phone.renderOutput(1000)).left)
    })
  }
})

describe('changing the loop during playback', () => {
  const take = encodedTake

  test('leaves the audio untouched while the playhead stays inside it', async () => {
    const { phone, player } = await startLoop(take, { startMs: 1000, endMs: 2000 })
    await phone.renderOutput(LEAD_MS + 500)

    player.setLoop({ startMs: 900, endMs: 3000 })

    assertSameSamples((await phone.renderOutput(1500)).left, sliceMs(take.samples, 1500, 3000))
  })

  test('joins at a moved end that was already queued', async () => {
    const { phone, player } = await startLoop(take, { startMs: 1000, endMs: 4000 })
    await phone.renderOutput(LEAD_MS + 500)

    player.setLoop({ startMs: 1000, endMs: 1700 })

    const { left } = await phone.renderOutput(900)
    const expectedCycle = sliceMs(take.samples, 1000 + CROSSFADE_MS, 1700)
    assertSameSamples(sliceMs(left, 200 + CROSSFADE_MS), expectedCycle)
  })

  test('moves the playhead to the start of a loop that excludes it', async () => {
    const { phone, player } = await startLoop(take, { startMs: 0, endMs: 1000 })
    await phone.advanceTime(500)

    player.setLoop({ startMs: 3000, endMs: 4000 })
    await phone.advanceTime(LEAD_MS + 100)

    assert.equal(player.getPositionMs(), 3100)
  })

  test('plays on past the end of a cleared loop', async () => {
    const { phone, player } = await startLoop(take, { startMs: 1000, endMs: 1500 })
    await phone.renderOutput(LEAD_MS + 700)

    player.setLoop(null)

    assertSameSamples((await phone.renderOutput(1000)).left, sliceMs(take.samples, 1200, 2200))
  })

  test('schedules a bounded number of sources for 1,000 moves in a second', async () => {
    const { phone, player } = await startLoop(take, { startMs: 0, endMs: 3000 })

    for (let moveIndex = 0; moveIndex < 1000; moveIndex++) {
      player.setLoop({ startMs: 0, endMs: 3000 + moveIndex })
      if (moveIndex % 10 === 0) await phone.advanceTime(10)
    }

    assertAtMost(phone.countUnrenderedSources(), 40)
  })
})

test('pads the Full loop of a take shorter than 250 ms', async () => {
  const take = await createEncodedNoiseTake({ durationMs: 100 })
  const { phone } = await startLoop(take, createFullLoop(take.durationMs))

  const { left } = await phone.renderOutput(500)

  const [firstIndex, secondIndex] = findExcerptIndexes(left, sliceMs(take.samples, 50, 55))
  assert.equal(secondIndex - firstIndex, convertMsToFrames(250))
})
