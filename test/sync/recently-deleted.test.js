import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getLimitMs } from '@takesheet/common/plans.js'

import { deleteAlbumWithUndo } from '#core/albums/index.js'
import { selectRecordsNeedingDestination } from '#core/destination/index.js'
import { selectAlbum, selectTake, selectTrack } from '#core/library/index.js'
import { selectMutations } from '#core/queue/index.js'
import { deleteTakeWithUndo, eraseDeletedTake, exportTake } from '#core/takes/index.js'
import { dismissToast, selectToast } from '#core/toasts/index.js'
import { deleteTrackWithUndo } from '#core/tracks/index.js'
import { refreshDeletedItems, restoreDeletedItem, selectDeletedItems } from '#core/trash/index.js'
import { selectUploadPrompt } from '#core/uploads/index.js'
import {
  keepTake, runOperation, startAppSuite, waitForTakeStatus
} from '#test/helpers/app/index.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import {
  createMember, createReadyTake, createTake, createUserWithTrack, uploadTake
} from '#test/helpers/server/index.js'

const { testServer, startApp, startOwnerApp } = await startAppSuite()

function deleteTake (app, { albumId, id, name }) {
  app.dispatch(deleteTakeWithUndo({ albumId, takeId: id, title: name }))
}

/** Keeps and deletes a take without a connection, and returns its record. */
function deleteUnsentTake (app, track) {
  app.setConnected(false)
  const record = keepTake(app, track, { name: 'Unsent' })
  deleteTake(app, app.selectState(selectTake, record.id))
  return record
}

function refreshItems (app) {
  return runOperation(app, refreshDeletedItems())
}

/** Deletes `track` under a waiting take, and returns that take's id once its upload is refused. */
async function deleteDestination (app, track) {
  app.setConnected(false)
  keepTake(app, track)
  app.dispatch(deleteTrackWithUndo(track.id))
  app.setConnected(true)
  return (await app.waitForState(selectUploadPrompt, 'not_found')).id
}

function listTitles (app) {
  return app.selectState(selectDeletedItems).map(item => item.title)
}

function restoreItem (app, id) {
  app.dispatch(restoreDeletedItem(app.selectState(selectDeletedItems).find(item => item.id === id)))
}

test("lists a deleted unsent take before the server's older items", async () => {
  const { app, client, track, take } = await startOwnerApp(createReadyTake)
  await client.delete(`/takes/${take.id}`)
  await refreshItems(app)

  deleteUnsentTake(app, track)

  assert.deepEqual(listTitles(app), ['Unsent', take.name])
})

test('describes a queued delete as the server will', async () => {
  const { app, take } = await startOwnerApp(createReadyTake)
  const readItem = () => ({ ...app.selectState(selectDeletedItems)[0], deletedAt: null })

  deleteTake(app, take)
  const queuedItem = readItem()
  await app.waitForSync()
  await refreshItems(app)

  assert.deepEqual(queuedItem, readItem())
})

test('restoring cancels a delete that is still queued', async () => {
  const { app, track } = await startOwnerApp(createReadyTake)
  app.setConnected(false)
  app.dispatch(deleteTrackWithUndo(track.id))

  restoreItem(app, track.id)

  assert.deepEqual(app.selectState(selectMutations), [])
  assert.equal(app.selectState(selectTrack, track.id).title, track.title)
})

test('restoring a take also restores its track, whose delete was queued later', async () => {
  const { app, track, take } = await startOwnerApp(createReadyTake)
  app.setConnected(false)
  deleteTake(app, take)
  app.dispatch(deleteTrackWithUndo(track.id))

  restoreItem(app, take.id)
  app.setConnected(true)
  await app.waitForSync()

  assert.equal(app.selectState(selectTake, take.id).trackId, track.id)
})

test('a restored album leaves the list without another fetch', async () => {
  const { app, album } = await startOwnerApp(createReadyTake)
  app.dispatch(deleteAlbumWithUndo(album.id))
  await app.waitForSync()
  await refreshItems(app)

  restoreItem(app, album.id)
  await app.waitForState(selectAlbum, album.id)

  assert.deepEqual(listTitles(app), [])
})

test('a take stays listed when its restore exceeds the quota', async () => {
  const { app, client, track, take } = await startOwnerApp(createReadyTake)
  await client.delete(`/takes/${take.id}`)
  await createTake(client, { trackId: track.id, durationMs: getLimitMs('free') })
  await refreshItems(app)

  restoreItem(app, take.id)
  await app.waitForSync()

  assert.deepEqual(listTitles(app), [take.name])
})

test('a restored unsent take uploads', async () => {
  const { app, track } = await startOwnerApp(createReadyTake)
  const { id } = deleteUnsentTake(app, track)

  restoreItem(app, id)
  app.setConnected(true)
  await waitForTakeStatus(app, id, 'ready')

  assert.deepEqual(listTitles(app), [])
})

test('erasing an unsent take deletes its file', async () => {
  const { app, track } = await startOwnerApp(createReadyTake)
  const { id, filePath } = deleteUnsentTake(app, track)

  app.dispatch(eraseDeletedTake({ takeId: id, title: 'Unsent' }))
  await app.waitForState(state => selectDeletedItems(state).length === 0)

  assert.equal(await app.services.fileSystem.statFile(filePath), null)
})

test('exports the original of an own take whose album someone else deleted', async () => {
  const owner = await createUserWithTrack(testServer)
  const member = await createMember(testServer, owner)
  const bytes = buildWav({ durationMs: 200 })
  await uploadTake(member.client, { trackId: owner.track.id, bytes })
  await owner.client.delete(`/albums/${owner.album.id}`)
  const app = await startApp(member)
  await refreshItems(app)
  const [{ id, title: name, sourceExtension }] = app.selectState(selectDeletedItems)

  await runOperation(app, exportTake({ take: { id, name, sourceExtension }, format: 'original' }))

  const [file] = app.services.device.sharedFiles
  assert.deepEqual([file.fileName, file.bytes], ['Take 1.wav', bytes])
})

test("asks for another destination only after the Undo of the user's own delete", async () => {
  const { app, track } = await startOwnerApp(createReadyTake)
  await deleteDestination(app, track)

  const recordsDuringUndo = app.selectState(selectRecordsNeedingDestination)
  app.dispatch(dismissToast(app.selectState(selectToast).id))

  assert.equal(recordsDuringUndo.length, 0)
  assert.equal(app.selectState(selectRecordsNeedingDestination).length, 1)
})

test('never asks for another destination when the delete is undone', async () => {
  const { app, track } = await startOwnerApp(createReadyTake)
  const takeId = await deleteDestination(app, track)
  const toast = app.selectState(selectToast)
  const askedRecords = []
  app.store.subscribe(() => askedRecords.push(...app.selectState(selectRecordsNeedingDestination)))

  app.dispatch(toast.button.action)
  app.dispatch(dismissToast(toast.id))
  await waitForTakeStatus(app, takeId, 'ready')

  assert.deepEqual(askedRecords, [])
})
