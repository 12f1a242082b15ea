import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_TAKE_BYTE_COUNT } from '@takesheet/common/limits.js'

import {
  discardImports, keepImports, pickImportFiles, selectImportDrafts, selectIsCopyingFiles,
  selectIsPreparingImport, selectRejectedFiles, selectStagedFileCount
} from '#core/imports/index.js'
import { selectTake, selectTrackSummary } from '#core/library/index.js'
import { selectTakeProgress } from '#core/takes/index.js'
import { startAppSuite, waitForStorage, waitForTakeStatus } from '#test/helpers/app/index.js'
import { buildAudioFile, buildWav, PICTURE_INPUT_ARGS } from '#test/helpers/audio-files/index.js'
import { createTestUser, createUserWithTrack } from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()

const WAV_FILE = { fileName: 'Riff.wav', bytes: buildWav({ durationMs: 200 }) }
const TEXT_FILE = { fileName: 'Set list.mp3', bytes: 'Intro, Night Bus' }

async function startSignedInApp () {
  return startApp(await createTestUser(testServer))
}

async function pickFiles (app, files) {
  app.services.device.pickedAudioFiles.push(...files)
  app.dispatch(pickImportFiles({}))
  await app.waitForState(state => !selectIsPreparingImport(state))
  return app.selectState(selectImportDrafts)
}

/** Imports `files` into the track of a new user. */
async function importFiles (files) {
  const owner = await createUserWithTrack(testServer)
  const app = await startApp(owner)
  const drafts = await pickFiles(app, files)
  app.dispatch(keepImports({ albumId: owner.album.id, trackId: owner.track.id, name: 'Riff' }))
  return { ...owner, app, takeId: drafts[0].id }
}

async function waitForDraftNames (app) {
  await app.waitForState(state => selectImportDrafts(state)[0] && !selectIsPreparingImport(state))
  return app.selectState(selectImportDrafts).map(draft => draft.name)
}

test('an unsupported file does not stop the rest of its batch', async () => {
  const app = await startSignedInApp()

  const drafts = await pickFiles(app, [TEXT_FILE, { fileName: 'Cloud.wav', bytes: null }, WAV_FILE])

  assert.deepEqual(drafts.map(draft => draft.name), ['Riff'])
  assert.deepEqual(app.selectState(selectRejectedFiles), [
    { fileName: 'Set list.mp3', reason: 'unsupported' },
    { fileName: 'Cloud.wav', reason: 'unreadable' }
  ])
})

test('rejects a file over the size limit', async context => {
  const app = await startSignedInApp()
  const byteCount = MAX_TAKE_BYTE_COUNT + 1
  context.mock.method(app.services.fileSystem, 'statFile', async () => ({ byteCount }))

  await pickFiles(app, [WAV_FILE])

  assert.equal(app.selectState(selectRejectedFiles)[0].reason, 'tooLarge')
})

test('rejects a video before it is uploaded', async () => {
  const app = await startSignedInApp()
  const ffmpegArgs = [...PICTURE_INPUT_ARGS, '-c:v', 'mpeg4']
  const bytes = await buildAudioFile('m4a', { ffmpegArgs })

  await pickFiles(app, [{ fileName: 'Gig.mp4', bytes }])

  assert.equal(app.selectState(selectRejectedFiles)[0].reason, 'video')
})

test('reports that a shared file is being copied', async () => {
  const app = await startSignedInApp()

  app.services.controls.shareFilesIntoApp([WAV_FILE])

  assert.equal(app.selectState(selectIsCopyingFiles), true)
})

test("a draft's file extension follows its content", async () => {
  const app = await startSignedInApp()

  const [draft] = await pickFiles(app, [{ ...WAV_FILE, fileName: 'Riff.mp3' }])

  assert.match(draft.filePath, /\.wav$/)
})

test('leaves no copy of rejected or discarded files', async () => {
  const app = await startSignedInApp()
  await pickFiles(app, [TEXT_FILE, WAV_FILE])

  app.dispatch(discardImports())
  await app.waitForState(state => selectImportDrafts(state).length === 0)

  assert.deepEqual(app.services.controls.listPaths().filter(path => /wav$|mp3$/.test(path)), [])
})

test('offers a shared file again, once, after the app is killed', async () => {
  const app = await startSignedInApp()
  app.services.controls.shareFilesIntoApp([WAV_FILE])
  await waitForDraftNames(app)

  await app.restartApp()
  await waitForStorage()

  assert.deepEqual(await waitForDraftNames(app), ['Riff'])
})

test('a file shared before sign-in persists across a restart', async () => {
  const app = await startApp()
  app.services.controls.shareFilesIntoApp([WAV_FILE])
  await app.waitForState(selectStagedFileCount)

  await app.restartApp()
  await app.signInAs(await createTestUser(testServer))

  assert.deepEqual(await waitForDraftNames(app), ['Riff'])
})

test('collects a file that was shared while the app was closed', async () => {
  const app = await startSignedInApp()

  await app.restartApp(({ device }) => device.incomingFiles.push(WAV_FILE))

  assert.deepEqual(await waitForDraftNames(app), ['Riff'])
})

test('a nameless file in a batch gets the default take name', async () => {
  const { app, track } = await importFiles([WAV_FILE, { ...WAV_FILE, fileName: '' }])

  const { takes } = app.selectState(selectTrackSummary, track.id)

  assert.deepEqual(takes.map(take => take.name).sort(), ['Riff', 'Take 2'])
})

test("a take without a date in its metadata has the file's creation date", async () => {
  const createdAt = '2025-06-01T18:30:00.000Z'

  const { app, takeId } = await importFiles([{ ...WAV_FILE, createdAt }])
  await waitForTakeStatus(app, takeId, 'ready')

  assert.equal(app.selectState(selectTake, takeId).recordedAt, createdAt)
})

test('a file that the server cannot decode fails with unsupported_file', async () => {
  const { app, takeId } = await importFiles([{ fileName: 'Photo.m4a', bytes: '\0\0\0\fftypheic' }])
  await waitForTakeStatus(app, takeId, 'failed')

  const progress = app.selectState(selectTakeProgress, app.selectState(selectTake, takeId))

  assert.deepEqual(progress, { state: 'failed', errorCode: 'unsupported_file' })
})
