import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import {
  assertSameSamples, createSineTake, createTestPlayer, LEAD_MS, sliceMs
} from '#test/helpers/audio/index.js'

const take = await createSineTake({ durationMs: 11_000 })

/** Starts at 0 with only the first window loaded, so that `storageState` affects the next. */
async function startWithStorage (storageState) {
  const testPlayer = createTestPlayer(take)
  await testPlayer.player.preloadAudio(0)
  Object.assign(testPlayer.storage, storageState)
  await testPlayer.player.startPlayback(0)
  return testPlayer
}

describe('with unreliable storage', () => {
  test('plays without a gap when each read takes four seconds', async () => {
    const { phone } = await startWithStorage({ delayMs: 4000 })

    const { left } = await phone.renderOutput(LEAD_MS + 11_000)

    assertSameSamples(sliceMs(left, LEAD_MS + 10), sliceMs(take.samples, 10))
  })

  test('plays without a gap when reads fail for two seconds', async () => {
    const { phone, storage } = await startWithStorage({ error: new Error('network unreachable') })
    await phone.advanceTime(2000)

    storage.error = null

    const { left } = await phone.renderOutput(LEAD_MS + 5000)
    assertSameSamples(sliceMs(left, LEAD_MS + 10), sliceMs(take.samples, 10, 7000))
  })

  test('reports buffering for the length of an underrun', async () => {
    const { phone, listEvents } = await startWithStorage({ delayMs: 7000 })

    await phone.advanceTime(7100)

    assert.deepEqual(listEvents('buffering').map(event => event.isBuffering), [true, false])
  })

  test('continues after an underrun from the position at which it stopped', async () => {
    const { phone, player } = await startWithStorage({ delayMs: 7000 })
    await phone.renderOutput(7000)
    const stoppedMs = player.getPositionMs()

    const { left } = await phone.renderOutput(LEAD_MS + 1000)

    const expectedSamples = sliceMs(take.samples, stoppedMs + 10, stoppedMs + 1000)
    assert.equal(stoppedMs, 5060)
    assertSameSamples(sliceMs(left, LEAD_MS + 10), expectedSamples)
  })

  test('reports a lasting read failure once, after the loaded audio has played', async () => {
    const error = new Error('network unreachable')
    const { phone, player, listEvents } = await startWithStorage({ error })

    await phone.advanceTime(8000)

    assert.deepEqual(listEvents('failed'), [{ type: 'failed', error }])
    assert.equal(player.getPositionMs(), 5060)
  })

  test('reports a read failure at the start', async () => {
    const { player, storage, listEvents } = createTestPlayer(take)
    storage.error = new Error('network unreachable')

    await player.startPlayback(0)

    assert.deepEqual(listEvents('failed'), [{ type: 'failed', error: storage.error }])
  })

  test('stays paused when a read completes after the pause', async () => {
    const { phone, player, storage } = createTestPlayer(take)
    storage.delayMs = 500
    player.startPlayback(1000)
    await phone.advanceTime(100)

    player.pausePlayback()
    await phone.advanceTime(1000)

    assert.equal(phone.countUnrenderedSources(), 0)
  })

  test('starts at a seek that arrives while buffering', async () => {
    const { phone, player, storage } = createTestPlayer(take)
    storage.delayMs = 500
    player.startPlayback(1000)
    await phone.advanceTime(100)

    player.seekTo(7000)
    await phone.advanceTime(900 + LEAD_MS + 200)

    assert.equal(player.getPositionMs(), 7200)
  })

  test('starts no further reads for a handle drag while buffering', async () => {
    const { phone, player, storage } = createTestPlayer(take)
    storage.delayMs = 500
    player.startPlayback(0)

    for (let startMs = 0; startMs <= 10_000; startMs += 1000) {
      await phone.advanceTime(10)
      player.setLoop({ startMs, endMs: 11_000 })
    }

    assert.equal(storage.readCount, 1)
  })

  test('stops buffering at once for a seek to loaded audio', async () => {
    const { phone, player } = await startWithStorage({ delayMs: 60_000 })
    await phone.advanceTime(6000)

    player.seekTo(1000)
    await phone.advanceTime(LEAD_MS + 200)

    assert.equal(player.getPositionMs(), 1200)
  })
})
