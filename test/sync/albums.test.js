import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  leaveAlbum, removeMember, reportAlbum, revokeInvites, selectAlbumDownload
} from '#core/albums/index.js'
import { downloadAlbum } from '#core/downloads/index.js'
import { selectAlbum } from '#core/library/index.js'
import { LIBRARY_PATH, selectNavigationRequest } from '#core/navigation/index.js'
import { exportTake } from '#core/takes/index.js'
import { runOperation, startAppSuite } from '#test/helpers/app/index.js'
import {
  createInvite, createMember, createReadyTake, createTestUser, createUserWithTrack
} from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()

async function createSharedAlbum () {
  const owner = await createUserWithTrack(testServer)
  return { owner, member: await createMember(testServer, owner), albumId: owner.album.id }
}

function selectDownload (state, albumId) {
  return selectAlbumDownload(state, selectAlbum(state, albumId))
}

test('leaving removes the album and returns to the library', async () => {
  const { member, albumId } = await createSharedAlbum()
  const app = await startApp(member)

  await runOperation(app, leaveAlbum(albumId))
  await app.waitForSync()

  assert.equal(app.selectState(selectAlbum, albumId), undefined)
  assert.deepEqual(app.selectState(selectNavigationRequest).argument, [LIBRARY_PATH])
})

test('leaving without a connection fails and keeps the album', async () => {
  const { member, albumId } = await createSharedAlbum()
  const app = await startApp(member)
  app.setConnected(false)

  const { errorCode } = await runOperation(app, leaveAlbum(albumId))

  assert.equal(errorCode, 'offline')
  assert.ok(app.selectState(selectAlbum, albumId))
})

test('a removed member is absent once the operation settles', async () => {
  const { owner, member, albumId } = await createSharedAlbum()
  const app = await startApp(owner)

  await runOperation(app, removeMember({ albumId, userId: member.user.id }))

  const { members } = app.selectState(selectAlbum, albumId)
  assert.deepEqual(members.map(({ id }) => id), [owner.user.id])
})

test('a revoked link no longer admits anyone', async () => {
  const owner = await createUserWithTrack(testServer)
  const { token } = await createInvite(owner.client, owner.album.id)
  const invitee = await createTestUser(testServer)
  const app = await startApp(owner)

  await runOperation(app, revokeInvites(owner.album.id))

  const response = await invitee.client.post(`/invites/${token}/join`)
  assert.equal(response.data.code, 'invite_invalid')
})

test('a report reaches the operator with its reason', async () => {
  const { member, albumId } = await createSharedAlbum()
  const app = await startApp(member)

  await runOperation(app, reportAlbum({ albumId, reason: 'Not our recording' }))

  const message = testServer.inbox.messages.find(({ subject }) => subject.includes(albumId))
  assert.match(message.text, /Not our recording/)
})

test('a download requested offline completes after the reconnect', async () => {
  const owner = await createReadyTake(testServer)
  const app = await startApp(owner)
  app.setConnected(false)
  app.dispatch(downloadAlbum(owner.album.id))

  app.setConnected(true)
  await app.waitForState(state => !selectDownload(state, owner.album.id).isDownloading)

  assert.equal(app.selectState(selectDownload, owner.album.id).isDownloaded, true)
})

test("a member exports the AAC copy of another member's take", async () => {
  const { take, ...owner } = await createReadyTake(testServer)
  const app = await startApp(await createMember(testServer, owner))

  await runOperation(app, exportTake({ take, format: 'aac' }))

  const [{ fileName, bytes }] = app.services.device.sharedFiles
  assert.deepEqual([fileName, bytes.length], ['Intro - Take 1.m4a', take.aacByteCount])
})
