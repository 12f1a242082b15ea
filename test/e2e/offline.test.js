import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getTranslator } from '#server/i18n.js'
import { setUpHarness } from '#test/helpers/e2e/index.js'
import { addLocators } from '#test/helpers/e2e/locators.js'
import { createRecorderPage } from '#test/helpers/e2e/recorder.js'
import { createTestUser, getResponseData, getSnapshot } from '#test/helpers/server/index.js'

const harness = await setUpHarness()
const t = getTranslator('en')

async function recordAndKeepTake (phone) {
  const recorder = createRecorderPage(phone, t)
  await recorder.recordFor(1)
  await recorder.stopRecording()
  await phone.getButton('recorder.keep').tap()
}

async function recordTwoTakes (phone, trackTitle) {
  await createRecorderPage(phone, t).openRecorder()
  await recordAndKeepTake(phone)
  await phone.getField('chooseTrack.trackTitle').fill(trackTitle)
  await phone.getButton('chooseTrack.saveAndRecord').tap()
  await recordAndKeepTake(phone)
  await phone.getButton('chooseTrack.saveTo', { title: trackTitle }).tap()
}

async function commentOnTake (phone, takeName, body) {
  await phone.getPageButton('track.recordTake').waitFor()
  await phone.focusedPage.getByText(takeName, { exact: true }).tap()
  await phone.getButton('player.previousTrack').tap({ trial: true })
  await phone.doubleTapAt(phone.getControl('slider', 'player.waveform'), { x: 0.5 })
  await phone.getField('comments.ownTitle').fill(body)
  await phone.getButton('comments.post').tap()
  await phone.focusedPage.getByTestId('comment-list').getByText(body).waitFor()
}

test('work done offline persists across restarts, and reaches the server once', async () => {
  const { user, client } = await createTestUser(harness.server)
  const phone = addLocators(await harness.openDevice({ user }), t)
  await phone.focusedPage.getByText('Create an album or record a take').waitFor()
  await phone.goOffline()
  await phone.restartApp()

  await phone.getButton('library.newAlbum').first().tap()
  await phone.page.getByRole('dialog').getByRole('textbox').fill('Basement')
  await phone.getSheetButton('library.create').tap()
  await phone.getPageButton('common.share').waitFor()
  await recordTwoTakes(phone, 'Intro')
  await commentOnTake(phone, 'Take 2', 'late snare')
  await phone.restartApp()
  await phone.page.getByRole('button', { name: 'Offline. 2 takes will upload later.' }).tap()
  await phone.focusedPage.getByText('late snare').waitFor()
  await phone.goOnline()

  await phone.getText('offline.allSentTitle').waitFor()
  const { albums } = await getResponseData(client.get('/albums'))
  const { tracks, takes } = await getSnapshot(client, albums[0].id)
  const secondTake = takes.find(take => take.name === 'Take 2')
  const { comments } = await getResponseData(client.get(`/takes/${secondTake.id}/comments`))
  assert.deepEqual(albums.map(album => album.title), ['Basement'])
  assert.deepEqual(tracks.map(track => track.title), ['Intro'])
  assert.deepEqual(takes.map(take => take.name).sort(), ['Take 1', 'Take 2'])
  assert.deepEqual(takes.map(take => take.status), ['ready', 'ready'])
  assert.deepEqual(comments.map(comment => comment.body), ['late snare'])
})
