import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCommentThreads } from '#core/comments/index.js'
import {
  changeCommentDraft, closeComposer, openComposer, selectCommentDrafts, selectOpenCommentDraft,
  submitComposer
} from '#core/composer/index.js'
import { selectIsPlaying, showTake } from '#core/player/index.js'
import { startAppSuite, waitForStorage } from '#test/helpers/app/index.js'
import { startTakePlayback } from '#test/helpers/app/player.js'
import { createComment, createReadyTake } from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()
const owner = await createReadyTake(testServer)
const takeId = owner.take.id

function writeComment (app, body) {
  app.dispatch(openComposer({ takeId, atMs: 300 }))
  app.dispatch(changeCommentDraft({ body }))
}

test('the composer opens at the playhead', async () => {
  const app = await startApp(owner)
  app.dispatch(showTake({ takeId, positionMs: 600 }))

  app.dispatch(openComposer({ takeId }))

  assert.equal(app.selectState(selectOpenCommentDraft).atMs, 600)
})

test('the composer pauses playback until the comment is posted', async () => {
  const app = await startApp(owner)
  await startTakePlayback(app, takeId)
  writeComment(app, 'late snare')
  const wasPlaying = app.selectState(selectIsPlaying)

  app.dispatch(submitComposer())

  assert.deepEqual([wasPlaying, app.selectState(selectIsPlaying)], [false, true])
})

test('posting does not start a take that was paused', async () => {
  const app = await startApp(owner)
  app.dispatch(showTake({ takeId }))
  writeComment(app, 'late snare')

  app.dispatch(submitComposer())

  assert.equal(app.selectState(selectIsPlaying), false)
})

test('posting does not resume after the headphones were unplugged', async () => {
  const app = await startApp(owner)
  await startTakePlayback(app, takeId)
  writeComment(app, 'late snare')
  app.services.controls.emitAudioSessionEvent({ type: 'headphonesDisconnected' })

  app.dispatch(submitComposer())

  assert.equal(app.selectState(selectIsPlaying), false)
})

test('a dismissed draft keeps its text and time', async () => {
  const app = await startApp(owner)
  writeComment(app, 'late sn')
  app.dispatch(closeComposer())

  app.dispatch(openComposer({ takeId }))

  assert.deepEqual(app.selectState(selectOpenCommentDraft), { takeId, atMs: 300, body: 'late sn' })
})

test('a draft persists across a restart', async () => {
  const app = await startApp(owner)
  writeComment(app, 'late sn')
  await waitForStorage()

  await app.restartApp()
  app.dispatch(openComposer({ takeId }))

  assert.deepEqual(app.selectState(selectOpenCommentDraft), { takeId, atMs: 300, body: 'late sn' })
})

test('a posted comment leaves no stored draft', async () => {
  const app = await startApp(owner)
  writeComment(app, 'late snare')
  await waitForStorage()

  app.dispatch(submitComposer())
  await waitForStorage()
  await app.restartApp()

  assert.deepEqual(app.selectState(selectCommentDrafts), {})
})

test('submitting twice posts one comment', async () => {
  const app = await startApp(owner)
  writeComment(app, 'only once')

  app.dispatch(submitComposer())
  app.dispatch(submitComposer())

  const threads = app.selectState(selectCommentThreads, takeId)
  assert.equal(threads.filter(({ comment }) => comment.body === 'only once').length, 1)
})

test('submitting an edit changes the comment on the server', async () => {
  const { id: commentId, body } = await createComment(owner.client, { takeId })
  const app = await startApp(owner)
  app.dispatch(openComposer({ takeId, commentId, atMs: 0, body }))
  app.dispatch(changeCommentDraft({ body: 'early snare' }))

  app.dispatch(submitComposer())
  await app.waitForSync()

  const comment = await testServer.database('comments').where({ id: commentId }).first()
  assert.equal(comment.body, 'early snare')
})
