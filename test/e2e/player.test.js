import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getTranslator } from '#server/i18n.js'
import { assertNear } from '#test/helpers/audio/measurements.js'
import { buildAudioFile } from '#test/helpers/audio-files/index.js'
import { VIEWPORTS, setUpHarness } from '#test/helpers/e2e/index.js'
import { readSliderValue } from '#test/helpers/e2e/locators.js'
import { openPlayer } from '#test/helpers/e2e/player.js'
import {
  createComment, createMember, createReadyTake, uploadTake, waitForPushToken, waitUntil
} from '#test/helpers/server/index.js'

// The click zooms to six bars, at 120 BPM.
const CLICK_SPAN_MS = 12_000
// About two points of the waveform.
const TOLERANCE_MS = 600

const t = getTranslator('en')
const harness = await setUpHarness()
// About 100 s in the phone's format, which the server copies. Encoding that much takes seconds.
const bytes = Buffer.concat(Array(10).fill(await buildAudioFile('aac', { durationMs: 10_000 })))
const owner = await createReadyTake(harness.server, { bytes })
const { id: takeId, durationMs: takeDurationMs } = owner.take
await createComment(owner.client, { takeId, atMs: 20_000, body: 'Keep this harmony!' })
await createComment(owner.client, { takeId, atMs: 60_000, body: 'Too busy?' })

async function openTake ({ user = owner.user, take = owner.take, viewport } = {}) {
  const phone = await harness.openDevice({ user, viewport: viewport ?? VIEWPORTS.standard })
  return { phone, player: await openPlayer(phone, t, { takeId: take.id }) }
}

/** Returns the slider's value once it is at least `minValue`. */
function waitForSlider (slider, minValue) {
  return waitUntil(`a slider value of ${minValue}`, async () => {
    const value = await readSliderValue(slider)
    return value >= minValue && value
  })
}

async function playToEnd (player, durationMs) {
  await player.getButton('common.play').tap()
  return waitForSlider(player.waveform, durationMs)
}

test('5. Pinned comment', async () => {
  const member = await createMember(harness.server, owner, { displayName: 'Javi' })
  const [first, second] = await Promise.all([openTake(), openTake({ user: member.user })])
  await waitForPushToken(harness.server, { userId: member.user.id })

  await first.phone.doubleTapAt(first.player.waveform, { x: 83_500 / takeDurationMs })
  await first.player.commentField.fill('late snare')
  await first.player.getButton('comments.post').tap()

  const pinValues = { time: '1:23', name: 'Test User', body: 'late snare' }
  await second.player.getButton('comments.pin', pinValues).waitFor()
  const notification = await second.phone.waitForNotification(({ body }) => /snare/.test(body))
  assert.ok(notification.url.includes(takeId))
  assert.equal(await readSliderValue(first.player.waveform), 0)
})

test('6. Comment scope', async () => {
  const { player } = await openTake()
  await player.page.getByText('Keep this harmony!').waitFor()

  await uploadTake(owner.client, { trackId: owner.track.id, name: 'Take 2' })
  await player.page.getByRole('radio', { name: 'Take 2' }).tap()

  await player.page.getByText(t('comments.emptyTitle')).waitFor()
  assert.equal(await player.page.getByText('Keep this harmony!').count(), 0)
  assert.equal(await player.page.getByRole('button', { name: /^Comment at/ }).count(), 0)
})

test('7. Offline playback', async () => {
  const account = await createReadyTake(harness.server, { durationMs: 2000 })
  const { phone, player } = await openTake(account)
  await playToEnd(player, 2000)
  await waitUntil('the cached take', async () =>
    (await phone.listFilePaths()).some(path => path.endsWith('.m4a'))
  )

  await phone.goOffline()
  await phone.restartApp()
  const offlinePlayer = await openPlayer(phone, t, { takeId: account.take.id })

  assert.equal(await playToEnd(offlinePlayer, 2000), 2000)
})

test('a tap on the waveform seeks', async () => {
  const { phone, player } = await openTake()

  await phone.tapAt(player.waveform, { x: 0.405 })

  assert.equal(await waitForSlider(player.waveform, 1), 40_000)
})

test('a tap on a pin seeks, and scrolls to its comment', async () => {
  const { player } = await openTake({ viewport: VIEWPORTS.small })
  const row = player.page.getByTestId('comment-row').filter({ hasText: 'Too busy?' })
  const listBox = await player.page.getByTestId('comment-list').boundingBox()

  await player.page.getByRole('button', { name: /^Comment at 1:00/ }).tap()

  await waitUntil('the row at the top', async () => (await row.boundingBox()).y <= listBox.y + 1)
  assert.equal(await readSliderValue(player.waveform), 60_000)
})

test('hold and drag makes a loop, with a haptic tick', async () => {
  const { phone, player } = await openTake()

  await phone.holdAndDrag(player.waveform, { from: { x: 0.3 }, to: { x: 0.5 } })

  assertNear(await readSliderValue(player.getSlider('player.loopStart')), 30_000, TOLERANCE_MS)
  assertNear(await readSliderValue(player.getSlider('player.loopEnd')), 50_000, TOLERANCE_MS)
  assert.deepEqual((await phone.readLog()).haptics, ['impact'])
})

test('a handle moves the end of the loop during playback', async () => {
  const { phone, player } = await openTake()
  await player.getSwitch('player.loop').tap()
  await player.getButton('common.play').tap()
  await waitForSlider(player.waveform, 1000)
  const { width } = await player.waveform.boundingBox()
  const endHandle = player.getSlider('player.loopEnd')

  await phone.dragElement(endHandle, { deltaX: width / 4 })

  assertNear(await waitForSlider(endHandle, 33_000 - TOLERANCE_MS), 33_000, TOLERANCE_MS)
  assert.ok(await player.getButton('common.pause').isVisible())
})

test('dragging a playing take scrubs it audibly', async () => {
  const { phone, player } = await openTake()
  await phone.page.evaluate(() => {
    const startSource = AudioBufferSourceNode.prototype.start
    AudioBufferSourceNode.prototype.start = function (startSeconds) {
      AudioBufferSourceNode.prototype.start = startSource
      window.hasPlayedGrain = true
      startSource.call(this, startSeconds)
    }
  })
  await player.getButton('common.play').tap()

  await phone.dragElement(player.waveform, {
    from: { x: 0.2 },
    to: { x: 0.705 },
    beforeRelease: () => phone.page.waitForFunction(() => window.hasPlayedGrain)
  })

  assert.ok(await waitForSlider(player.waveform, 71_000) < 80_000)
})

test('a pinch zooms in around the fingers', async () => {
  const { phone, player } = await openTake()

  await phone.pinchElement(player.waveform, { scale: 5 })

  const overview = player.getSlider('player.overview')
  const startMs = await waitForSlider(overview, takeDurationMs / 4)
  const maxStartMs = Number(await overview.getAttribute('aria-valuemax'))
  assertNear(startMs, maxStartMs / 2, 2000)
})

test('dragging the overview pans the waveform, from anywhere in its 44 pt target', async () => {
  const { phone, player } = await openTake()
  await phone.pinchElement(player.waveform, { scale: 5 })
  const overview = player.getSlider('player.overview')

  await phone.dragElement(overview, { from: { x: 0.5, y: 0.05 }, to: { x: 0.8, y: 0.05 } })

  const spanMs = takeDurationMs - Number(await overview.getAttribute('aria-valuemax'))
  const expectedStartMs = 0.8 * takeDurationMs - spanMs / 2
  const startMs = await waitForSlider(overview, expectedStartMs - TOLERANCE_MS)
  assertNear(startMs, expectedStartMs, TOLERANCE_MS)
  assert.equal((await overview.boundingBox()).height, 44)
})

test('a handle snaps to a nearby beat while the click is on', async () => {
  const { phone, player } = await openTake()
  await player.getSwitch('player.click').tap()
  await player.page.getByTestId('bar-numbers').waitFor()
  await player.getSwitch('player.loop').tap()
  const endHandle = player.getSlider('player.loopEnd')
  const endMs = await readSliderValue(endHandle)
  const { beats } = (await owner.client.get(`/takes/${takeId}`)).data
  const expectedMs = beats[beats.indexOf(endMs) + 2]
  const pointsPerMs = (await player.waveform.boundingBox()).width / CLICK_SPAN_MS

  await phone.dragElement(endHandle, { deltaX: (expectedMs - endMs + 120) * pointsPerMs })

  assert.equal(await waitForSlider(endHandle, expectedMs), expectedMs)
})

test('a tap under a beat makes it the downbeat for everyone', async () => {
  const { phone, player } = await openTake()
  await player.getSwitch('player.click').tap()

  // The third beat is at 1 s.
  await phone.tapAt(player.page.getByTestId('bar-numbers'), { x: 1000 / CLICK_SPAN_MS, y: 0.8 })

  const { beats, beatOffsetFix } = await waitUntil('the correction', async () => {
    const { data: take } = await owner.client.get(`/takes/${takeId}`)
    return take.beatOffsetFix > 0 && take
  })
  assertNear(beats[beatOffsetFix / 2], 1000, 50)
})

test('scrolling the comments collapses the panel on a small phone', async () => {
  const { phone, player } = await openTake({ viewport: VIEWPORTS.small })
  const list = player.page.getByTestId('comment-list')
  await list.getByText('Too busy?').waitFor()

  await phone.dragElement(list, { from: { x: 0.1 }, deltaY: -70 })

  await player.getSwitch('player.loop').waitFor({ state: 'hidden' })
  assert.ok((await list.boundingBox()).height > VIEWPORTS.small.height * 0.45)
})

test('swiping down leaves the take in the mini player', async () => {
  const { phone, player } = await openTake()

  await phone.swipeElement(player.page.getByRole('heading', { name: 'Intro' }), { deltaY: 400 })

  assert.match(await phone.page.getByTestId('mini-player').innerText(), /Intro\s+Take 1/)
})
