import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildAppLink } from '@takesheet/common/links.js'

import { buildWav } from '#test/helpers/audio-files/index.js'
import { buildBextChunk } from '#test/helpers/audio-files/metadata.js'
import { setUpHarness } from '#test/helpers/e2e/index.js'
import { getAlbumItem, getTrackRow } from '#test/helpers/e2e/library.js'
import { getPageButton, getSheetButton } from '#test/helpers/e2e/locators.js'
import {
  createReadyTake, createUserWithTrack, getSnapshot, uploadTake, waitUntil
} from '#test/helpers/server/index.js'

const harness = await setUpHarness()

async function openTrack ({ user, album, track }) {
  const phone = await harness.openDevice({ user })
  await getAlbumItem(phone, album.title).waitFor()
  await phone.openLink(buildAppLink('tracks', track.id))
  await getPageButton(phone, 'Record take').waitFor()
  return phone
}

function waitForSnapshot ({ client, album }, isExpected) {
  return waitUntil('the expected snapshot', async () => {
    const snapshot = await getSnapshot(client, album.id)
    return isExpected(snapshot) && snapshot
  })
}

test('10. Split take', async () => {
  const owner = await createReadyTake(harness.server)
  const take = await uploadTake(owner.client, { trackId: owner.track.id, name: 'Bridge idea' })
  const phone = await openTrack(owner)

  await getPageButton(phone, 'Actions for Bridge idea').tap()
  await getSheetButton(phone, 'Split into new track').tap()
  await getPageButton(phone, 'Back to Demos').tap()

  await getTrackRow(phone, 'Intro').getByText('1 take').waitFor()
  await getTrackRow(phone, 'Bridge idea').getByText('1 take').waitFor()
  const { tracks, takes } = await waitForSnapshot(
    owner, snapshot => snapshot.takes.some(({ trackId }) => trackId !== owner.track.id)
  )
  const newTrack = tracks.find(track => track.title === 'Bridge idea')
  assert.equal(takes.find(({ id }) => id === take.id).trackId, newTrack.id)
})

test('11. Import', async () => {
  const owner = await createUserWithTrack(harness.server)
  const phone = await harness.openDevice({ user: owner.user })
  const bytes = buildWav({ metadataChunks: [buildBextChunk('2024-03-09', '18:22:07')] })

  await phone.shareFiles([{ fileName: 'ZOOM0042.WAV', bytes, createdAt: '2026-01-01T00:00:00Z' }])
  await phone.page.getByRole('radio', { name: 'Intro' }).tap()
  await getSheetButton(phone, 'Save to Intro').tap()

  await getPageButton(phone, /^ZOOM0042,.* 9 Mar 2024, 18:22/).waitFor()
  const { takes } = await getSnapshot(owner.client, owner.album.id)
  assert.deepEqual(takes.map(take => take.recordedAt), ['2024-03-09T18:22:07.000Z'])
})

test('Undo restores a take that was deleted with a swipe', async () => {
  const owner = await createReadyTake(harness.server)
  const phone = await openTrack(owner)
  await phone.dragElement(getPageButton(phone, /^Take 1,/), { deltaX: -160 })
  await getPageButton(phone, 'Delete').tap()
  await waitForSnapshot(owner, ({ takes }) => takes.length === 0)

  await phone.page.getByRole('button', { name: 'Undo' }).tap()

  await getPageButton(phone, /^Take 1,/).waitFor()
  const { takes } = await waitForSnapshot(owner, snapshot => snapshot.takes.length > 0)
  assert.equal(takes[0].id, owner.take.id)
})

test('a take whose track was deleted while it waited is saved to another track', async () => {
  const owner = await createUserWithTrack(harness.server)
  const phone = await openTrack(owner)
  await phone.goOffline()
  const file = { fileName: 'Riff.wav', bytes: buildWav() }
  await phone.pickFiles(getPageButton(phone, 'Import'), [file])
  await getSheetButton(phone, 'Save to Intro').tap()
  await owner.client.delete(`/tracks/${owner.track.id}`)

  await phone.goOnline()
  await phone.page.getByRole('textbox', { name: 'Track title' }).fill('Outro')
  await getSheetButton(phone, 'Save to Outro').tap()

  const { tracks, takes } = await waitForSnapshot(
    owner, snapshot => snapshot.takes[0]?.status === 'ready'
  )
  assert.deepEqual([tracks[0].title, takes[0].name], ['Outro', 'Riff'])
})
