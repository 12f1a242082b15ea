import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { createDraggedLoop } from '#audio/index.js'
import {
  assertAtMost, assertSameSamples, createSineTake, createTestPlayer, getMaxStep, LEAD_MS,
  MAX_SINE_STEP, sliceMs
} from '#test/helpers/audio/index.js'

const take = await createSineTake({ durationMs: 11_000 })

async function startTestPlayer (positionMs, phoneOptions) {
  const testPlayer = createTestPlayer(take, phoneOptions)
  await testPlayer.player.startPlayback(positionMs)
  return testPlayer
}

describe('playback', () => {
  test('plays the samples of the take from the start position', async () => {
    const { phone } = await startTestPlayer(4000)

    const { left } = await phone.renderOutput(LEAD_MS + 3000)

    assertSameSamples(sliceMs(left, LEAD_MS + 10), sliceMs(take.samples, 4010, 7000))
  })

  test('plays from the target of a seek', async () => {
    const { phone, player } = await startTestPlayer(0)
    await phone.renderOutput(500)

    player.seekTo(10_300)

    const { left } = await phone.renderOutput(LEAD_MS + 500)
    assertSameSamples(sliceMs(left, LEAD_MS + 10), sliceMs(take.samples, 10_310, 10_800))
  })

  test('resumes where it was paused', async () => {
    const { phone, player } = await startTestPlayer(1000)
    await phone.advanceTime(LEAD_MS + 500)
    player.pausePlayback()
    await phone.advanceTime(2000)

    await player.startPlayback()
    await phone.advanceTime(LEAD_MS + 100)

    assert.equal(player.getPositionMs(), 1600)
  })

  test('suspends the context after a pause', async () => {
    const { phone, player } = await startTestPlayer(0)
    await phone.advanceTime(2000)

    player.pausePlayback()
    await phone.advanceTime(60)

    assert.equal(phone.isContextRunning(), false)
  })

  test('stays paused after a seek', async () => {
    const { phone, player } = createTestPlayer(take)

    player.seekTo(3000)
    await phone.advanceTime(500)

    assert.equal(player.getPositionMs(), 3000)
  })

  test('reports the end once it has been heard', async () => {
    const { phone, listEvents } = await startTestPlayer(10_000, { latencyMs: 200 })
    await phone.advanceTime(LEAD_MS + 1190)
    assert.deepEqual(listEvents('ended'), [])

    await phone.advanceTime(30)

    assert.deepEqual(listEvents('ended'), [{ type: 'ended' }])
  })

  test('has no step for any sequence of commands', async () => {
    const timeMs = fc.integer({ min: 0, max: take.durationMs })
    const loop = fc.record({ anchorMs: timeMs, dragMs: timeMs })
      .map(drag => createDraggedLoop({ ...drag, durationMs: take.durationMs }))
    const command = fc.oneof(
      fc.tuple(fc.constantFrom('seekTo', 'startPlayback'), timeMs),
      fc.tuple(fc.constant('setLoop'), fc.option(loop)),
      fc.tuple(fc.constant('pausePlayback'))
    )
    const step = fc.tuple(command, fc.constantFrom(0, 10, 50, 300))

    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10 }), async steps => {
      const { phone, player, listEvents } = await startTestPlayer(10_900)
      await phone.advanceTime(100)

      for (const [[methodName, argument], delayMs] of steps) {
        player[methodName](argument)
        await phone.advanceTime(delayMs)
      }

      assertAtMost(getMaxStep((await phone.renderOutput(300)).left), 2 * MAX_SINE_STEP)
      assert.deepEqual(listEvents('failed'), [])
    }), { seed: 1, numRuns: 15 })
  })
})

describe('the position', () => {
  test('trails the audio clock by the output latency', async () => {
    const { phone, player } = await startTestPlayer(1000, { latencyMs: 200 })

    await phone.advanceTime(LEAD_MS + 700)

    assert.equal(player.getPositionMs(), 1500)
  })

  test('is the target of a seek until that is heard', async () => {
    const { phone, player } = await startTestPlayer(1000, { latencyMs: 200 })
    await phone.advanceTime(500)

    player.seekTo(4000)
    await phone.advanceTime(200)

    assert.equal(player.getPositionMs(), 4000)
  })

  test('keeps advancing while a loop change is not yet heard', async () => {
    const { phone, player } = await startTestPlayer(1000, { latencyMs: 200 })
    await phone.advanceTime(LEAD_MS + 700)

    player.setLoop({ startMs: 0, endMs: 5000 })
    await phone.advanceTime(100)

    assert.equal(player.getPositionMs(), 1600)
  })

  test('is reported twice a second', async () => {
    const { phone, listEvents } = await startTestPlayer(1000)

    await phone.advanceTime(1200)

    assert.deepEqual(listEvents('progress').map(event => event.positionMs), [1060, 1560, 2060])
  })
})

test('continues from the end of its queue after the thread was blocked', async () => {
  const { phone, player } = await startTestPlayer(0)
  await phone.advanceTime(1000)
  phone.blockThread(8000)
  const stoppedMs = player.getPositionMs()

  await phone.advanceTime(10 + LEAD_MS + 500)

  assertAtMost(stoppedMs, 5000)
  assert.equal(player.getPositionMs(), stoppedMs + 500)
})
