import { test } from 'node:test'
import { MINUTE_MS } from '@takesheet/common/time.js'
import {
  assertAtMost, assertClickTimes, buildTestGrid, createLongTake, createTestPlayer,
  listSteadyBeats, renderClicks
} from '#test/helpers/audio/index.js'

const MAX_SAMPLE_BYTE_COUNT = 64_000_000

// 230 MB when decoded.
const take = await createLongTake({ durationMs: 10 * MINUTE_MS })

test('keeps every click within 1 ms of its drifting beat for ten minutes', async () => {
  const beats = listSteadyBeats({ beatCount: 1199 })
    .map((timeMs, index) => timeMs + Math.round(400 * Math.sin(index / 20)))
  const { phone, player } = createTestPlayer(take)
  player.setClick({ grid: buildTestGrid(beats), volume: 1 })
  await player.startPlayback(0)

  const clicks = await renderClicks(phone, 10 * MINUTE_MS)

  assertClickTimes(clicks, beats)
})

test('keeps decoded audio under 64 MB after seeks through the take and a handle drag', async () => {
  const { phone, player } = createTestPlayer(take)
  await player.startPlayback(0)

  for (let positionMs = 0; positionMs < 4 * MINUTE_MS; positionMs += 10_000) {
    player.seekTo(positionMs)
    await phone.advanceTime(150)
  }
  for (let eventIndex = 0; eventIndex < 100; eventIndex++) {
    player.setLoop({ startMs: eventIndex * 1000, endMs: 4 * MINUTE_MS })
    await phone.advanceTime(10)
  }

  assertAtMost(await phone.measureSampleBytes(), MAX_SAMPLE_BYTE_COUNT)
})
