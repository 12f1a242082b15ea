import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getLimitMs } from '@takesheet/common/plans.js'

import { getTrackStack } from '#core/navigation/index.js'
import {
  closeRecorder, discardDraft, finishReview, openRecorder, postponeDraft, selectAvailableQuotaMs,
  selectIsRecorderBusy, selectIsRecorderOpen, selectRecorderDestination, selectRecorderPhase,
  selectRecorderRecord, selectRecorderRecordId
} from '#core/recorder/index.js'
import { expireSession, selectSessionStatus } from '#core/session/index.js'
import { dismissToast, selectToast, showErrorToast } from '#core/toasts/index.js'
import { keepUpload, selectDraftRecords, selectUploadRecord } from '#core/uploads/index.js'
import {
  recordDraft, reportProgress, startTakeRecording, waitForPhase
} from '#test/helpers/app/app-recorder.js'
import { startAppSuite, waitForStorage, waitForTakeStatus } from '#test/helpers/app/index.js'
import { buildAudioFile } from '#test/helpers/audio-files/index.js'
import { createUserWithTrack } from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()
const owner = await createUserWithTrack(testServer)
const destination = { albumId: owner.album.id, trackId: owner.track.id }

async function startOfflineApp (account = owner) {
  const app = await startApp(account)
  app.setConnected(false)
  return app
}

function keepReviewedDraft (app, options) {
  const fields = { ...destination, name: 'Take 1' }
  app.dispatch(keepUpload({ id: app.selectState(selectRecorderRecordId), ...fields }))
  app.dispatch(finishReview({ ...fields, ...options }))
}

function assertDraftIsOffered (app, { filePath }) {
  assert.equal(app.selectState(selectIsRecorderBusy), true)
  assert.equal(app.selectState(selectRecorderPhase), 'review')
  assert.equal(app.selectState(selectRecorderRecord).filePath, filePath)
  assert.ok(app.services.controls.listPaths().includes(filePath))
}

test('a take that is killed while recording can be kept, and reaches ready', async () => {
  const app = await startApp(owner)
  const aacBytes = await buildAudioFile('aac', { durationMs: 2000 })
  app.services.device.recordingBytes = aacBytes.subarray(0, -100)
  const record = await startTakeRecording(app, destination)
  await reportProgress(app, 2000)

  await app.restartApp()
  assertDraftIsOffered(app, record)
  keepReviewedDraft(app)

  await waitForTakeStatus(app, record.id, 'ready')
})

test('a take that is killed while recording gets the duration of its file', async () => {
  const app = await startApp(owner)
  await startTakeRecording(app)
  await reportProgress(app, 5000)

  await app.restartApp(({ controls }) => { controls.audioState.sourceDurationMs = 8400 })

  await app.waitForState(state => !selectRecorderRecord(state).isDurationPartial)
  assert.equal(app.selectState(selectRecorderRecord).durationMs, 8400)
})

test('a take that is killed before keep or discard is offered for its track', async () => {
  const app = await startApp(owner)
  const record = await recordDraft(app, destination)

  await app.restartApp()

  assertDraftIsOffered(app, record)
  assert.deepEqual(app.selectState(selectRecorderDestination), destination)
})

test('a recording whose record is lost is offered at launch', async () => {
  const app = await startApp(owner)
  const record = await recordDraft(app)

  await app.restartApp(({ device }) => device.storedValues.clear())

  assertDraftIsOffered(app, record)
})

test('offers several drafts one after another', async () => {
  const app = await startOfflineApp()
  await recordDraft(app)
  const secondRecord = await recordDraft(app)
  await app.restartApp()

  keepReviewedDraft(app)

  assertDraftIsOffered(app, secondRecord)
})

test('closing the Recorder stops the recording, and offers it on the next opening', async () => {
  const app = await startApp(owner)
  const record = await startTakeRecording(app)
  await reportProgress(app, 1000)

  app.dispatch(closeRecorder())
  assert.equal(app.selectState(selectIsRecorderBusy), false)
  await waitForPhase(app, 'review')
  app.dispatch(openRecorder())

  assertDraftIsOffered(app, record)
})

test('reminds of a draft that was left, until the Recorder opens again', async () => {
  const app = await startApp(owner)
  await recordDraft(app)
  app.dispatch(closeRecorder())
  assert.equal(app.selectState(selectToast).messageKey, 'recorder.leftUnkept')

  app.dispatch(openRecorder())

  assert.equal(app.selectState(selectToast), null)
})

test('a postponed draft is offered on the next opening', async () => {
  const app = await startApp(owner)
  const record = await recordDraft(app)
  app.dispatch(postponeDraft())

  app.dispatch(closeRecorder())
  app.dispatch(openRecorder())

  assertDraftIsOffered(app, record)
})

test('the widget starts recording at once while another draft is on offer', async () => {
  const app = await startApp(owner)
  await recordDraft(app)

  app.services.controls.emitLink('takesheet://record?launchToken=fake-launch-token')

  await waitForPhase(app, 'recording')
  assert.equal(app.selectState(selectDraftRecords).length, 2)
})

test('a record link without the launch token only opens the Recorder', async () => {
  const app = await startApp(owner)

  app.services.controls.emitLink('takesheet://record')

  await app.waitForState(selectIsRecorderOpen)
  assert.equal(app.selectState(selectRecorderPhase), 'ready')
})

test('an expired session ends only once the Recorder has closed, and keeps the draft', async () => {
  const app = await startApp(owner)
  const record = await startTakeRecording(app)

  app.dispatch(expireSession())
  await reportProgress(app, 1000)
  assert.equal(app.selectState(selectRecorderPhase), 'recording')
  app.dispatch(closeRecorder())
  await app.waitForState(state => selectSessionStatus(state) === 'signedOut')
  await app.signInAs(owner)

  assertDraftIsOffered(app, record)
  assert.equal(app.services.controls.audioState.recordingPath, null)
})

test('Discard deletes the file once Undo has expired', async () => {
  const app = await startApp(owner)
  const { id, filePath } = await recordDraft(app)
  app.dispatch(discardDraft())

  app.dispatch(dismissToast(app.selectState(selectToast).id))

  await app.waitForState(state => !selectUploadRecord(state, id))
  assert.ok(!app.services.controls.listPaths().includes(filePath))
})

test('Undo restores a discarded take, also after the Recorder has closed', async () => {
  const app = await startApp(owner)
  const record = await recordDraft(app)
  app.dispatch(discardDraft())
  app.dispatch(closeRecorder())
  const toast = app.selectState(selectToast)

  app.dispatch(toast.button.action)
  app.dispatch(dismissToast(toast.id))

  await waitForStorage()
  assertDraftIsOffered(app, record)
})

test('Undo is offered again after another toast has replaced it', async () => {
  const app = await startApp(owner)
  const record = await recordDraft(app)
  app.dispatch(discardDraft())

  app.dispatch(showErrorToast('unexpected'))
  app.dispatch(dismissToast(app.selectState(selectToast).id))
  app.dispatch(app.selectState(selectToast).button.action)

  assertDraftIsOffered(app, record)
})

test('Keep leads to the track of the take, also offline', async () => {
  const app = await startOfflineApp()
  await recordDraft(app)

  keepReviewedDraft(app)

  const lastRequest = app.store.getState().navigation.requests.at(-1)
  assert.deepEqual(lastRequest.argument, getTrackStack(owner.track))
  assert.equal(app.selectState(selectIsRecorderBusy), false)
})

test('"Save and record another" returns to the Recorder for the chosen track', async () => {
  const app = await startOfflineApp()
  await recordDraft(app)

  keepReviewedDraft(app, { shouldRecordAnother: true })

  assert.equal(app.selectState(selectRecorderPhase), 'ready')
  assert.deepEqual(app.selectState(selectRecorderDestination), destination)
})

test('the available minutes exclude kept takes that have not uploaded', async () => {
  const app = await startOfflineApp(await createUserWithTrack(testServer))
  await recordDraft(app, {}, 90_000)

  keepReviewedDraft(app, { shouldRecordAnother: true })

  assert.equal(app.selectState(selectAvailableQuotaMs), getLimitMs('free') - 90_000)
})
