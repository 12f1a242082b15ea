import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { SECOND_MS } from '@takesheet/common/time.js'

import { getTranslator } from '#server/i18n.js'
import { runInTemporaryDirectory } from '#test/helpers/audio-files/index.js'
import { setUpHarness } from '#test/helpers/e2e/index.js'
import { openAlbum } from '#test/helpers/e2e/library.js'
import { readSliderValue } from '#test/helpers/e2e/locators.js'
import { openPlayer } from '#test/helpers/e2e/player.js'
import { createRecorderPage } from '#test/helpers/e2e/recorder.js'
import {
  createAlbum, createReadyTake, createTestUser, getSnapshot, waitUntil
} from '#test/helpers/server/index.js'

const harness = await setUpHarness()
const t = getTranslator('en')

/** Opens the Recorder for a new user, over the album `albumTitle` or else the empty library. */
async function openNewRecorder ({ albumTitle } = {}) {
  const { user, client } = await createTestUser(harness.server)
  const album = albumTitle && await createAlbum(client, { title: albumTitle })
  const phone = await harness.openDevice({ user })
  if (album) await openAlbum(phone, albumTitle)
  const recorder = createRecorderPage(phone, t)
  await recorder.openRecorder()
  return { client, album, phone, recorder }
}

/** Returns the snapshot of the user's only album, once its take is ready. */
function waitForReadyAlbum (client) {
  return waitUntil('a ready take', async () => {
    const [album] = (await client.get('/albums')).data.albums
    const snapshot = album && await getSnapshot(client, album.id)
    return snapshot?.takes[0]?.status === 'ready' && snapshot
  })
}

function probeStream (client, takeId) {
  return runInTemporaryDirectory(async directory => {
    const filePath = path.join(directory, 'take.m4a')
    const { data } = await client.get(`/takes/${takeId}/stream`, { responseType: 'arraybuffer' })
    await writeFile(filePath, data)
    const args = ['-v', 'error', '-show_streams', '-of', 'json', filePath]
    return JSON.parse(execFileSync('ffprobe', args)).streams[0]
  })
}

/** The touches carry their own timestamps, so a busy machine cannot stretch the intervals. */
async function tapAtIntervals ({ page }, locator, { tapCount, intervalMs }) {
  const cdpSession = await page.context().newCDPSession(page)
  const { x, y, width, height } = await locator.boundingBox()
  const point = { x: x + width / 2, y: y + height / 2 }
  const startMs = Date.now()
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    const timestamp = (startMs + tapIndex * intervalMs) / SECOND_MS
    const sendTouch = event => cdpSession.send('Input.dispatchTouchEvent', { ...event, timestamp })
    await Promise.all([
      sendTouch({ type: 'touchStart', touchPoints: [point] }),
      sendTouch({ type: 'touchEnd', touchPoints: [] })
    ])
    await page.waitForTimeout(intervalMs)
  }
}

function assertBetween (name, value, [min, max]) {
  assert.ok(value >= min && value <= max, `${name} ${value} is not between ${min} and ${max}`)
}

test('2. Discard', async () => {
  const { client, album, recorder } = await openNewRecorder({ albumTitle: 'Demos' })
  await recorder.recordFor(10)
  await recorder.stopRecording()

  await recorder.getButton('common.discard').tap()

  await recorder.getButton('common.undo').waitFor()
  await recorder.getButton('common.close').tap()
  await recorder.page.getByText('0 tracks').waitFor()
  assert.deepEqual((await getSnapshot(client, album.id)).takes, [])
  assert.equal((await client.get('/me')).data.usedSeconds, 0)
})

test('3. Keep and count-in', async () => {
  const { client, phone, recorder } = await openNewRecorder({ albumTitle: 'Demos' })
  await recorder.getCountInOption(2).tap()

  const tapTimeMs = Date.now()
  await recorder.getButton('recorder.record').tap()
  await recorder.page.getByRole('timer').waitFor()
  const startDelayMs = Date.now() - tapTimeMs
  await recorder.waitForSeconds(8)
  await recorder.stopRecording()
  await recorder.getButton('recorder.keep').tap()
  await phone.page.getByRole('textbox', { name: 'Track title' }).fill('Intro')
  await phone.page.getByRole('button', { name: 'Save to Intro' }).tap()

  await recorder.page.getByRole('heading', { name: 'Intro' }).waitFor()
  const { tracks: [track], takes: [take] } = await waitForReadyAlbum(client)
  const { trimStartMs } = await harness.server.database('takes').where({ id: take.id }).first()
  const stream = await probeStream(client, take.id)
  assert.deepEqual([track.title, take.tempoBpm, stream.codec_name], ['Intro', 120, 'aac'])
  assertBetween('bit_rate', Number(stream.bit_rate), [180_000, 204_000])
  // The lead-in is the count-in plus the start-up of the audio output, which load lengthens.
  assertBetween('trimStartMs', trimStartMs, [3500, 5900])
  assert.ok(startDelayMs >= 3900, `startDelayMs ${startDelayMs} is shorter than the count-in`)
  assert.ok(take.durationMs >= 7900, `durationMs ${take.durationMs} is under 8 s`)
})

test('4. Tap tempo', async () => {
  const { phone, recorder } = await openNewRecorder()
  await recorder.getButton('recorder.slower').tap()
  await recorder.tempoSlider.getByText('119').waitFor()

  const tapButton = recorder.getButton('recorder.tapTempo')
  await tapAtIntervals(phone, tapButton, { tapCount: 4, intervalMs: 500 })

  await recorder.tempoSlider.getByText('120').waitFor()
})

test('dragging the number sets a tempo that persists across a restart', async () => {
  const { phone, recorder } = await openNewRecorder()
  await recorder.tempoSlider.tap({ trial: true })

  await phone.dragElement(recorder.tempoSlider, { deltaX: 120 })
  const draggedBpm = await readSliderValue(recorder.tempoSlider)
  await phone.restartApp()
  await recorder.openRecorder()

  assertBetween('draggedBpm', draggedBpm, [140, 150])
  assertBetween('restoredBpm', await readSliderValue(recorder.tempoSlider), [140, 150])
})

test('holding an arrow keeps changing the tempo until it is released', async () => {
  const { phone, recorder } = await openNewRecorder()
  const readTempo = () => readSliderValue(recorder.tempoSlider)
  await recorder.getButton('recorder.faster').tap()

  await phone.holdAndDrag(recorder.getButton('recorder.faster'), {
    beforeRelease: () => waitUntil('repeated steps', async () => await readTempo() > 130)
  })

  const restingBpm = await waitUntil('a resting tempo', async () => {
    const tempoBpm = await readTempo()
    await phone.page.waitForTimeout(300)
    return tempoBpm === await readTempo() && tempoBpm
  })
  assertBetween('restingBpm', restingBpm, [131, 299])
})

test('a take that is killed during the choose-track sheet can be kept after launch', async () => {
  const { client, phone, recorder } = await openNewRecorder()
  const saveButton = phone.page.getByRole('button', { name: /^Save to / })
  await recorder.recordFor(1)
  await recorder.stopRecording()
  await recorder.getButton('recorder.keep').tap()
  await saveButton.waitFor()

  await phone.restartApp()
  await recorder.getButton('recorder.keep').tap()
  await saveButton.tap()

  const { takes } = await waitForReadyAlbum(client)
  assert.deepEqual(takes.map(take => take.name), ['Take 1'])
})

test('a take that is killed while recording plays back after launch', async () => {
  const { phone, recorder } = await openNewRecorder()
  await recorder.recordFor(3)

  await phone.restartApp()
  await recorder.getButton('common.play').tap()

  const position = recorder.page.getByRole('slider', { name: 'Position' })
  await waitUntil('playback', async () => await readSliderValue(position) >= 1)
})

test('the floating button stays on the side it was dragged to, across launches', async () => {
  const { user } = await createTestUser(harness.server)
  const phone = await harness.openDevice({ user })
  const button = phone.page.getByRole('button', { name: 'Record a take', exact: true })

  await phone.dragElement(button, { deltaX: -220 })
  await waitUntil('the left side', async () => (await button.boundingBox()).x === 16)
  await phone.restartApp()

  assert.equal((await button.boundingBox()).x, 16)
})

test('over the Player, the floating button records the next take of that track', async () => {
  const { user, take } = await createReadyTake(harness.server)
  const phone = await harness.openDevice({ user })
  const recorder = createRecorderPage(phone, t)
  await openPlayer(phone, t, { takeId: take.id })

  await recorder.openRecorder()

  await recorder.page.getByRole('heading', { name: 'Take 2' }).waitFor()
  await recorder.page.getByText('/ Intro').waitFor()
})
