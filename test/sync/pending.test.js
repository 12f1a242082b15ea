import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getLimitMs } from '@takesheet/common/plans.js'

import { renameAlbum } from '#core/albums/index.js'
import { retryRequests } from '#core/device/index.js'
import {
  selectBannerStatus, selectEditProgress, selectWaitingEdits, selectWaitingTakes
} from '#core/pending/index.js'
import { discardMutation } from '#core/queue/index.js'
import { markTakeOpened } from '#core/takes/index.js'
import { updateTrack } from '#core/tracks/index.js'
import {
  failRequests, keepTake, startAppSuite, waitForTakeStatus
} from '#test/helpers/app/index.js'
import { insertUsage } from '#test/helpers/billing/fixtures.js'
import { createUserWithTrack, getSnapshot } from '#test/helpers/server/index.js'

const SERVER_ERROR = { status: 500, body: JSON.stringify({ code: 'internal_error' }) }

const { testServer, startApp } = await startAppSuite()

async function startOwner ({ usedMs = 1000 } = {}) {
  const owner = await createUserWithTrack(testServer)
  const takeId = await insertUsage(testServer, owner, usedMs)
  return { ...owner, takeId, app: await startApp(owner) }
}

/** Queues an album rename that the server keeps failing, and a track rename after it. */
async function startWithFailingEdit () {
  const owner = await startOwner()
  const { app, album, track } = owner
  app.proxy.chooseFault = failRequests(/^PATCH \/albums/, SERVER_ERROR)
  app.dispatch(renameAlbum({ albumId: album.id, title: 'Live' }))
  app.dispatch(updateTrack({ albumId: album.id, trackId: track.id, changes: { title: 'Outro' } }))
  await app.waitForState(selectBannerStatus)
  return owner
}

test('there is no banner while takes and edits are being sent', async () => {
  const { app, album, track } = await startOwner()

  keepTake(app, track)
  app.dispatch(renameAlbum({ albumId: album.id, title: 'Live' }))

  assert.equal(app.selectState(selectBannerStatus), null)
})

test('the offline banner counts the edits when no take waits', async () => {
  const { app, album } = await startOwner()
  app.setConnected(false)

  app.dispatch(renameAlbum({ albumId: album.id, title: 'Live' }))

  assert.deepEqual(app.selectState(selectBannerStatus), { kind: 'offlineWithEdits', count: 1 })
})

test('the over-limit banner takes precedence over the offline one', async () => {
  const { app } = await startOwner({ usedMs: getLimitMs('free') + 1 })

  app.setConnected(false)

  assert.deepEqual(app.selectState(selectBannerStatus), { kind: 'overQuota' })
})

test('a connection that is up but passes nothing behaves as offline', async () => {
  const { app, track } = await startOwner()
  app.proxy.chooseFault = () => 'noResponse'
  app.services.controls.setAppActive(true)

  const { id } = keepTake(app, track)
  const stalledStatus = await app.waitForState(selectBannerStatus)
  app.proxy.chooseFault = () => undefined
  app.dispatch(retryRequests())
  await waitForTakeStatus(app, id, 'ready')

  assert.deepEqual(stalledStatus, { kind: 'offlineWithTakes', count: 1 })
  assert.equal(app.selectState(selectBannerStatus), null)
})

test('a take whose album was deleted stays in the list, and shows the banner', async () => {
  const { app, client, album, track } = await startOwner()
  app.setConnected(false)
  const { id } = keepTake(app, track)
  await client.delete(`/albums/${album.id}`)

  app.setConnected(true)
  await app.waitForState(state => selectBannerStatus(state)?.kind === 'failingTakes')

  assert.deepEqual(app.selectState(selectWaitingTakes).map(take => take.id), [id])
})

test('an edit that keeps failing blocks the next', async () => {
  const { app } = await startWithFailingEdit()

  const states = app.selectState(selectWaitingEdits)
    .map(mutation => app.selectState(selectEditProgress, mutation).state)

  assert.deepEqual(states, ['failing', 'blocked'])
  assert.deepEqual(app.selectState(selectBannerStatus), { kind: 'failingEdits', count: 2 })
})

test('discarding a failing edit sends the next one', async () => {
  const { app, client, album } = await startWithFailingEdit()
  const [mutation] = app.selectState(selectWaitingEdits)

  app.dispatch(discardMutation({ mutation }))
  await app.waitForSync()

  const snapshot = await getSnapshot(client, album.id)
  assert.deepEqual([snapshot.album.title, snapshot.tracks[0].title], [album.title, 'Outro'])
})

test('a silent mutation is listed while it blocks an edit', async () => {
  const { app, album, takeId } = await startOwner()
  app.proxy.chooseFault = failRequests(/\/opened$/, SERVER_ERROR)

  app.dispatch(markTakeOpened({ albumId: album.id, takeId, seenCommentAt: null }))
  app.dispatch(renameAlbum({ albumId: album.id, title: 'Live' }))
  await app.waitForState(selectBannerStatus)

  const types = app.selectState(selectWaitingEdits).map(mutation => mutation.type)
  assert.deepEqual(types, ['markTakeOpened', 'renameAlbum'])
})
