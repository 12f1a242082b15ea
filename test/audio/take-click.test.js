import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { convertFramesToMs } from '#audio/frames.js'
import {
  assertAtMost, assertClickTimes, assertNear, assertSameSamples, buildTestGrid,
  createCopiedNoiseTake, createEncodedNoiseTake, createSineTake, createTestPlayer,
  findExcerptIndexes, getPeak, LEAD_MS, listSteadyBeats, renderClicks, sliceMs
} from '#test/helpers/audio/index.js'

const BEATS = listSteadyBeats({ beatCount: 12 })
const CLICK = { grid: buildTestGrid(BEATS), volume: 1 }
const TAKE_GAIN_AT_FULL_CLICK_VOLUME = 0.4

const [encodedTake, copiedTake] = await Promise.all([
  createEncodedNoiseTake({ durationMs: 3000 }),
  createCopiedNoiseTake({ durationMs: 3000 })
])

async function startWithClick (take, { click = CLICK, loop = null, positionMs = 0 } = {}) {
  const testPlayer = createTestPlayer(take)
  testPlayer.player.setClick(click)
  testPlayer.player.setLoop(loop)
  await testPlayer.player.startPlayback(positionMs)
  return testPlayer
}

for (const [name, take] of Object.entries({ 'an encoded': encodedTake, 'a copied': copiedTake })) {
  describe(`the click on ${name} take`, () => {
    test('starts with the audio of its beat', async () => {
      const { phone } = await startWithClick(take, { positionMs: 1234 })

      const { left, right } = await phone.renderOutput(500)

      const takeSamples = left.map((sample, index) => (
        (sample - right[index]) / 2 / TAKE_GAIN_AT_FULL_CLICK_VOLUME
      ))
      const [beatIndex] = findExcerptIndexes(takeSamples, sliceMs(take.samples, 1500, 1505))
      const clickIndex = left.findIndex((sample, index) => sample + right[index] > 0.05)
      assertNear(convertFramesToMs(clickIndex), convertFramesToMs(beatIndex), 0.1)
    })

    test('stays aligned across a seek', async () => {
      const { phone, player } = await startWithClick(take)
      await phone.advanceTime(700)

      player.seekTo(1877)

      assertClickTimes(await renderClicks(phone, 900), [0, 500, 823, 1323])
    })

    test('stays aligned across loop joins', async () => {
      const { phone } = await startWithClick(take, { loop: { startMs: 900, endMs: 1637 } })

      const clicks = await renderClicks(phone, 2200)

      assertClickTimes(clicks, [100, 600, 837, 1337, 1574, 2074])
    })
  })
}

test('clicks once, at full level, at the join of a loop from beat to beat', async () => {
  const { phone } = await startWithClick(encodedTake, { loop: { startMs: 500, endMs: 1500 } })

  const clicks = await renderClicks(phone, 1900)

  assertClickTimes(clicks, [0, 500, 1000, 1500])
  for (const click of clicks) assertNear(click.peak, clicks[1].peak, 0.001)
})

test('accents the corrected downbeat', async () => {
  const click = { grid: buildTestGrid(BEATS, { beatOffsetFix: 2 }), volume: 1 }
  const { phone } = await startWithClick(encodedTake, { click })

  const clicks = await renderClicks(phone, 2900)

  const accents = clicks.map(({ peak }) => peak > 1.3 * clicks[0].peak)
  assert.deepEqual(accents, [false, true, false, false, false, true])
})

test('turns on and off during playback', async () => {
  const { phone, player } = await startWithClick(encodedTake, { click: null })

  await phone.advanceTime(700)
  player.setClick(CLICK)
  await phone.advanceTime(1000)
  player.setClick(null)

  assertClickTimes(await renderClicks(phone, 1200), [1000, 1500])
})

test('restores the level of the take when it is turned off', async () => {
  const { phone, player } = await startWithClick(encodedTake)
  await phone.renderOutput(LEAD_MS + 700)

  player.setClick(null)

  const { left } = await phone.renderOutput(1000)
  assertSameSamples(sliceMs(left, 100), sliceMs(encodedTake.samples, 800, 1700))
})

test('follows a grid change during playback', async () => {
  const { phone, player } = await startWithClick(encodedTake)
  await phone.advanceTime(600)

  player.setClick({ grid: buildTestGrid(BEATS, { beatOffsetFix: 1 }), volume: 1 })

  assertClickTimes(await renderClicks(phone, 1000), [0, 500, 750, 1250])
})

test('follows a volume change during playback', async () => {
  const { phone, player } = await startWithClick(encodedTake)
  await phone.advanceTime(700)

  player.setClick({ ...CLICK, volume: 0.25 })

  const clicks = await renderClicks(phone, 500)
  assertNear(clicks[2].peak / clicks[1].peak, 0.25, 0.001)
})

test('leaves headroom on a take near full scale', async () => {
  const loudTake = await createSineTake({ durationMs: 3000, amplitude: 0.95 })
  const { phone, player } = await startWithClick(loudTake, { click: null, positionMs: 1500 })
  await phone.advanceTime(500)

  player.setClick(CLICK)

  assertAtMost(getPeak((await phone.renderOutput(900)).left), 1)
})
