import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildAppLink } from '@takesheet/common/links.js'
import {
  pausePlayback, playAlbum, playNextTrack, playPreviousTrack, seekTo, selectAnchor,
  selectCurrentTake, selectCurrentTakeId, selectIsPlaying, showTake, switchTake, togglePlayback
} from '#core/player/index.js'
import { openRecorder, selectIsRecorderBusy } from '#core/recorder/index.js'
import { selectSessionStatus, signOut } from '#core/session/index.js'
import { startAppSuite } from '#test/helpers/app/index.js'
import {
  getAnchoredPositionMs, getToastKey, stallStream, startTakePlayback, waitForStream
} from '#test/helpers/app/player.js'
import {
  createMember, createReadyTake, createTrack, uploadTake
} from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()
const owner = await createReadyTake(testServer, { durationMs: 3000 })
const { client, album, track, take: olderTake } = owner
const mainTake = await uploadTake(client, { trackId: track.id, name: 'Take 2', durationMs: 5000 })
await createTrack(client, { albumId: album.id, title: 'Without takes' })
const lastTrack = await createTrack(client, { albumId: album.id, title: 'Outro' })
const lastTake = await uploadTake(client, { trackId: lastTrack.id })

async function playMainTake (account = owner) {
  const app = await startApp(account)
  await startTakePlayback(app, mainTake.id)
  return { app, ...app.services.controls }
}

test("an album plays each track's main take in order, and then stops", async () => {
  const app = await startApp(owner)
  const playedTitles = []

  app.dispatch(playAlbum({ albumId: album.id }))
  while (app.selectState(selectIsPlaying)) {
    playedTitles.push((await waitForStream(app)).source.metadata.title)
    app.services.controls.emitPlayerEvent({ type: 'ended' })
  }

  assert.deepEqual(playedTitles, ['Intro · Take 2', 'Outro · Take 1'])
})

test("the widget's link plays its album", async () => {
  const app = await startApp(owner)

  app.services.controls.emitLink(buildAppLink('albums', album.id, { action: 'play' }))

  assert.equal((await waitForStream(app)).source.metadata.title, 'Intro · Take 2')
})

test('an album starts at the chosen track', async () => {
  const app = await startApp(owner)

  app.dispatch(playAlbum({ albumId: album.id, trackId: lastTrack.id }))

  assert.equal(app.selectState(selectCurrentTakeId), lastTake.id)
})

test('a take played by itself stops at its end', async () => {
  const { app, emitPlayerEvent } = await playMainTake()

  emitPlayerEvent({ type: 'ended' })

  assert.equal(app.selectState(selectIsPlaying), false)
  assert.equal(getAnchoredPositionMs(app), mainTake.durationMs)
})

test('Play at the end of a take restarts it', async () => {
  const { app, emitPlayerEvent } = await playMainTake()
  emitPlayerEvent({ type: 'progress', positionMs: mainTake.durationMs })
  emitPlayerEvent({ type: 'ended' })

  app.dispatch(togglePlayback())

  assert.equal((await waitForStream(app)).positionMs, 0)
})

test('Next skips a track without takes', async () => {
  const { app } = await playMainTake()

  app.dispatch(playNextTrack())

  assert.ok((await waitForStream(app)).source.uri.includes(lastTake.id))
})

test("Previous moves to the previous track's main take", async () => {
  const app = await startApp(owner)
  app.dispatch(showTake({ takeId: lastTake.id }))

  app.dispatch(playPreviousTrack())

  assert.equal(app.selectState(selectCurrentTakeId), mainTake.id)
})

test('switching takes keeps the position and continues playback', async () => {
  const { app } = await playMainTake()
  stallStream(app, 2000)

  app.dispatch(switchTake(olderTake.id))

  const { source } = await waitForStream(app, new RegExp(olderTake.id))
  assert.equal(source.positionMs, 2000)
})

test('switching to a take that ends before the position restarts it', async () => {
  const app = await startApp(owner)
  app.dispatch(showTake({ takeId: mainTake.id, positionMs: 4000 }))

  app.dispatch(switchTake(olderTake.id))

  assert.equal(getAnchoredPositionMs(app), 0)
})

test('a progress event from before a seek does not move the playhead back', async () => {
  const { app, emitPlayerEvent } = await playMainTake()
  app.dispatch(seekTo(4000))

  emitPlayerEvent({ type: 'progress', positionMs: 250 })

  assert.equal(getAnchoredPositionMs(app), 4000)
})

test('steady progress leaves the store unchanged', async context => {
  const { app, emitPlayerEvent } = await playMainTake()
  const anchor = app.selectState(selectAnchor)
  context.mock.method(Date, 'now', () => anchor.timestampMs + 250)

  emitPlayerEvent({ type: 'progress', positionMs: anchor.positionMs + 260 })

  assert.equal(app.selectState(selectAnchor), anchor)
})

for (const type of ['interruptionBegan', 'headphonesDisconnected']) {
  test(`${type} pauses playback`, async () => {
    const { audioState, emitAudioSessionEvent } = await playMainTake()

    emitAudioSessionEvent({ type })

    assert.equal(audioState.isPlaying, false)
  })
}

test('starting a recording unloads the take and clears the lock screen', async () => {
  const { app, audioState } = await playMainTake()

  app.dispatch(openRecorder({ shouldStart: true }))

  await app.waitForState(selectIsRecorderBusy)
  assert.deepEqual([audioState.source, audioState.isLockScreenEnabled], [null, false])
})

test('follows a pause from the lock screen', async () => {
  const { app, emitPlayerEvent } = await playMainTake()

  emitPlayerEvent({ type: 'playStateChanged', isPlaying: false })

  assert.equal(app.selectState(selectIsPlaying), false)
})

test('follows Play from the lock screen', async () => {
  const { app, emitPlayerEvent } = await playMainTake()
  app.dispatch(pausePlayback())

  emitPlayerEvent({ type: 'playStateChanged', isPlaying: true })

  assert.equal(app.selectState(selectIsPlaying), true)
})

test('a skip from the lock screen stops at the start of the take', async () => {
  const app = await startApp(owner)
  app.dispatch(showTake({ takeId: mainTake.id, positionMs: 4000 }))

  app.services.controls.emitAudioSessionEvent({ type: 'remoteSkip', distanceMs: -15_000 })

  assert.equal(getAnchoredPositionMs(app), 0)
})

test('shows a toast when a call holds the audio session', async context => {
  context.mock.method(console, 'warn', () => {})
  const app = await startApp(owner)
  app.services.audioSession.activatePlayback = () => Promise.reject(new Error('in a call'))

  app.dispatch(playAlbum({ albumId: album.id }))

  await app.waitForState(state => !selectIsPlaying(state))
  assert.equal(getToastKey(app), 'player.audioUnavailable')
})

test('shows a toast when another device moves the take', async () => {
  const account = await createReadyTake(testServer)
  const otherTrack = await createTrack(account.client, { albumId: account.album.id })
  const app = await startApp(account)
  await startTakePlayback(app, account.take.id)

  await account.client.post(`/takes/${account.take.id}/move`, { trackId: otherTrack.id })

  await app.waitForState(state => selectCurrentTake(state).trackId === otherTrack.id)
  assert.equal(getToastKey(app), 'player.moved')
})

test('unloads the take when the user is removed from its album', async () => {
  const member = await createMember(testServer, owner)
  const { app, audioState } = await playMainTake(member)

  await client.delete(`/albums/${album.id}/members/${member.user.id}`)

  await app.waitForState(state => !selectCurrentTake(state))
  assert.deepEqual([audioState.source, app.selectState(selectIsPlaying)], [null, false])
})

test('unloads the take at sign-out', async () => {
  const { app, audioState } = await playMainTake(await createMember(testServer, owner))

  app.dispatch(signOut())

  await app.waitForState(state => selectSessionStatus(state) === 'signedOut')
  assert.deepEqual([audioState.source, audioState.isLockScreenEnabled], [null, false])
})
