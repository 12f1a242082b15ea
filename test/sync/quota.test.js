import assert from 'node:assert/strict'
import { test } from 'node:test'

import { PRO_PRODUCT_ID, getLimitMs } from '@takesheet/common/plans.js'

import { purchaseProduct } from '#core/billing/index.js'
import {
  dismissQuotaPrompt, refreshExternalTakes, selectIsQuotaPromptVisible, selectLargestOwnTakes,
  selectMissingSpaceMs, selectTakesWaitingForSpace
} from '#core/quota/index.js'
import { deleteTakeWithUndo } from '#core/takes/index.js'
import { selectToast } from '#core/toasts/index.js'
import { keepUpload } from '#core/uploads/index.js'
import { recordDraft, startTakeRecording } from '#test/helpers/app/app-recorder.js'
import {
  keepTake, runOperation, startAppSuite, waitForTakeStatus
} from '#test/helpers/app/index.js'
import { insertUsage } from '#test/helpers/billing/fixtures.js'
import { createMember, createUserWithTrack, getResponseData } from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()

async function startWithFullPlan () {
  const owner = await createUserWithTrack(testServer)
  await insertUsage(testServer, owner, getLimitMs('free'))
  return { ...owner, app: await startApp(owner) }
}

/** Starts the app of a user whose only take, "Left behind", is in an album that they have left. */
async function startFormerMember () {
  const { album, track, client } = await createUserWithTrack(testServer)
  const member = await createMember(testServer, { album, client })
  await insertUsage(testServer, { ...member, track }, 60_000, 'Left behind')
  await getResponseData(member.client.delete(`/albums/${album.id}/members/${member.user.id}`))
  const app = await startApp(member)
  await runOperation(app, refreshExternalTakes())
  return { ...member, app }
}

function waitForRefusals (app, takeCount) {
  return app.waitForState(state => selectTakesWaitingForSpace(state).length === takeCount)
}

function listTakeNames (app) {
  return app.selectState(selectLargestOwnTakes).map(take => take.name)
}

function deleteLargestTake (app) {
  const [{ id, albumId, name }] = app.selectState(selectLargestOwnTakes)
  app.dispatch(deleteTakeWithUndo({ albumId, takeId: id, title: name }))
}

test('a refused take opens the prompt', async () => {
  const { app, track } = await startWithFullPlan()

  keepTake(app, track)
  await waitForRefusals(app, 1)

  assert.equal(app.selectState(selectIsQuotaPromptVisible), true)
})

test('a user over the limit still records and keeps a take on the phone', async () => {
  const owner = await createUserWithTrack(testServer)
  await insertUsage(testServer, owner, 2 * getLimitMs('free'))
  const app = await startApp(owner)

  const { id, filePath } = await recordDraft(app)
  app.dispatch(keepUpload({ id, albumId: owner.album.id, trackId: owner.track.id, name: 'Jam' }))

  await waitForRefusals(app, 1)
  assert.ok(app.services.controls.listPaths().includes(filePath))
})

test('a take kept after a dismissal opens the prompt again', async () => {
  const { app, track } = await startWithFullPlan()
  app.dispatch(dismissQuotaPrompt([keepTake(app, track).id]))

  keepTake(app, track)
  await waitForRefusals(app, 2)

  assert.equal(app.selectState(selectIsQuotaPromptVisible), true)
})

test('the prompt stays closed during a recording', async () => {
  const { app, track } = await startWithFullPlan()
  await startTakeRecording(app)

  keepTake(app, track)
  await waitForRefusals(app, 1)

  assert.equal(app.selectState(selectIsQuotaPromptVisible), false)
})

test('the missing space is that of all refused takes, rounded up to a second', async () => {
  const { app, track } = await startWithFullPlan()

  keepTake(app, track, { durationMs: 600 })
  keepTake(app, track, { durationMs: 600 })
  await waitForRefusals(app, 2)

  assert.equal(app.selectState(selectMissingSpaceMs), 2000)
})

test('a refused take uploads by itself after an upgrade', async () => {
  const { app, track } = await startWithFullPlan()
  const { id } = keepTake(app, track)
  await waitForRefusals(app, 1)

  await runOperation(app, purchaseProduct(PRO_PRODUCT_ID))

  await waitForTakeStatus(app, id, 'ready')
  assert.equal(app.selectState(selectIsQuotaPromptVisible), false)
})

test("lists only the user's own takes, longest first", async () => {
  const owner = await createUserWithTrack(testServer)
  const member = await createMember(testServer, owner)
  await insertUsage(testServer, owner, 1000, 'Short')
  await insertUsage(testServer, owner, 2000, 'Long')
  await insertUsage(testServer, { ...member, track: owner.track }, 3000, 'Not mine')

  const app = await startApp(owner)

  assert.deepEqual(listTakeNames(app), ['Long', 'Short'])
})

test('does not list an unsent take, because deleting it frees nothing', async () => {
  const { app, track } = await startWithFullPlan()
  app.setConnected(false)

  keepTake(app, track, { name: 'Unsent' })

  assert.deepEqual(listTakeNames(app), ['Rehearsal'])
})

test('lists a take in an album that the user has left', async () => {
  const { app } = await startFormerMember()

  assert.deepEqual(listTakeNames(app), ['Left behind'])
})

test('a take in a former album leaves the list as soon as it is deleted', async () => {
  const { app } = await startFormerMember()
  app.setConnected(false)

  deleteLargestTake(app)

  assert.deepEqual(listTakeNames(app), [])
})

test('deleting a take in a former album frees its minutes', async () => {
  const { app, client } = await startFormerMember()

  deleteLargestTake(app)
  await app.waitForSync()

  assert.equal((await getResponseData(client.get('/me'))).usedMs, 0)
  assert.deepEqual(listTakeNames(app), [])
})

test('Undo restores a take in a former album', async () => {
  const { app } = await startFormerMember()
  deleteLargestTake(app)
  await app.waitForSync()

  app.dispatch(app.selectState(selectToast).button.action)
  await app.waitForSync()
  await runOperation(app, refreshExternalTakes())

  assert.deepEqual(listTakeNames(app), ['Left behind'])
})
