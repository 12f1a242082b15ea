import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'
import { createMetronome, getBeatState } from '#audio/index.js'
import {
  assertClickTimes, assertNear, collectGarbage, createPhoneOutput, LEAD_MS, listSteadyBeats,
  renderClicks
} from '#test/helpers/audio/index.js'

async function startTestMetronome (settings, phoneOptions) {
  const phone = createPhoneOutput(phoneOptions)
  const metronome = createMetronome({ audioOutput: phone.audioOutput })
  const { downbeatSeconds } = await metronome.startMetronome(settings)
  return { phone, metronome, downbeatSeconds }
}

test('keeps every click within 1 ms of its beat for ten minutes', async () => {
  const { phone } = await startTestMetronome({ tempoBpm: 133 })

  const clicks = await renderClicks(phone, 10 * MINUTE_MS)

  assertClickTimes(clicks, listSteadyBeats({ beatCount: 1330, intervalMs: MINUTE_MS / 133 }))
})

test('is still on the beat after four silent hours', async () => {
  const { phone, metronome } = await startTestMetronome({ tempoBpm: 133, isAudible: false })
  phone.blockThread(4 * HOUR_MS - 100)
  phone.discardOutput()

  metronome.setAudible(true)

  const expectedTimesMs = [4 * HOUR_MS, 4 * HOUR_MS + MINUTE_MS / 133]
  assertClickTimes(await renderClicks(phone, 1000), expectedTimesMs)
})

test('accents the first beat of each bar', async () => {
  const { phone } = await startTestMetronome({ tempoBpm: 300 })

  const clicks = await renderClicks(phone, 1200)

  const accents = clicks.map(click => click.peak > 1.3 * clicks[1].peak)
  assert.deepEqual(accents, [true, false, false, false, true, false])
})

test('sounds only the count-in when the click is off', async () => {
  const { phone } = await startTestMetronome({ tempoBpm: 30, countInBars: 1, isAudible: false })

  const clicks = await renderClicks(phone, 13_000)

  assertClickTimes(clicks, [0, 2000, 4000, 6000])
})

test('returns the time of the downbeat after the count-in', async () => {
  const { phone, downbeatSeconds } = await startTestMetronome({ tempoBpm: 120, countInBars: 2 })

  const clicks = await renderClicks(phone, 4500)

  assertNear(clicks[8].timeMs, downbeatSeconds * SECOND_MS, 1)
})

test('stays on the beat when muted and unmuted', async () => {
  const { phone, metronome } = await startTestMetronome({ tempoBpm: 120 })

  await phone.advanceTime(700)
  metronome.setAudible(false)
  await phone.advanceTime(1100)
  metronome.setAudible(true)

  assertClickTimes(await renderClicks(phone, 2000), [0, 500, 2000, 2500, 3000, 3500])
})

test('finishes the current beat at a changed tempo', async () => {
  const { phone, metronome } = await startTestMetronome({ tempoBpm: 120 })
  await phone.advanceTime(750)

  metronome.setTempo(30)

  assertClickTimes(await renderClicks(phone, 6000), [0, 500, 1750, 3750, 5750])
})

test('neither drops nor repeats a click when the tempo is set on every gesture event', async () => {
  const { phone, metronome } = await startTestMetronome({ tempoBpm: 120 })

  for (let eventIndex = 0; eventIndex < 180; eventIndex++) {
    metronome.setTempo(120)
    await phone.advanceTime(10)
  }

  assertClickTimes(await renderClicks(phone, 100), [0, 500, 1000, 1500])
})

test('skips the beats that passed while the thread was blocked', async () => {
  const { phone } = await startTestMetronome({ tempoBpm: 60 })

  phone.blockThread(6500)

  assertClickTimes(await renderClicks(phone, 2000), [0, 1000, 2000, 3000, 4000, 7000, 8000])
})

test('keeps clicking after a garbage collection', async () => {
  const { phone } = await startTestMetronome({ tempoBpm: 60 })

  await collectGarbage()

  assert.equal((await renderClicks(phone, 8000)).length, 8)
})

test('reports the beat that is heard, after the output latency', async () => {
  const settings = { tempoBpm: 120, countInBars: 1, isAudible: false }
  const { phone, metronome } = await startTestMetronome(settings, { latencyMs: 200 })

  await phone.advanceTime(LEAD_MS + 200 + 2750)

  const expectedState = { barNumber: 2, beatNumber: 2, phase: 0.5, isCountIn: false }
  assert.deepEqual(getBeatState(metronome.getBeatClock(), 0), expectedState)
})

test('cancels the queued clicks on a restart', async () => {
  const { phone, metronome } = await startTestMetronome({ tempoBpm: 120 })
  await phone.advanceTime(700)

  await metronome.startMetronome({ tempoBpm: 60 })

  assertClickTimes(await renderClicks(phone, 1500), [0, 500, 700, 1700])
})

test('suspends the context after a stop', async () => {
  const { phone, metronome } = await startTestMetronome({ tempoBpm: 120 })
  await phone.advanceTime(550)

  metronome.stopMetronome()
  await phone.advanceTime(100)

  assert.equal(phone.isContextRunning(), false)
})

test('does not start when stopped while the context resumes', async () => {
  const metronome = createMetronome({ audioOutput: createPhoneOutput().audioOutput })

  const start = metronome.startMetronome({ tempoBpm: 120 })
  metronome.stopMetronome()

  assert.equal(await start, null)
  assert.equal(metronome.getBeatClock(), null)
})
