import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isDeepStrictEqual } from 'node:util'

import sharp from 'sharp'

import { setUpHarness, VIEWPORTS } from '#test/helpers/e2e/index.js'
import { getAlbumItem, getTrackRow, openAlbum } from '#test/helpers/e2e/library.js'
import { getFocusedPage, getPageButton, getSheetButton } from '#test/helpers/e2e/locators.js'
import {
  createAlbum, createComment, createMember, createTestUser, createTrack, createUserWithTrack,
  getResponseData, getSnapshot, uploadTake, waitUntil
} from '#test/helpers/server/index.js'

const harness = await setUpHarness()
const { server } = harness

/** Opens the Library of a new user whose albums are in the order of `titles`. */
async function openLibraryWithAlbums (titles) {
  const { user, client } = await createTestUser(server)
  for (const title of titles.toReversed()) await createAlbum(client, { title })
  const phone = await harness.openDevice({ user })
  await Promise.all(titles.map(title => getAlbumItem(phone, title).waitFor()))
  return { phone, client }
}

async function openAlbumWithTracks (titles, deviceOptions) {
  const { user, client } = await createTestUser(server)
  const album = await createAlbum(client)
  for (const title of titles) await createTrack(client, { albumId: album.id, title })
  const phone = await harness.openDevice({ user, ...deviceOptions })
  await openAlbum(phone, album.title)
  return { phone, client, album }
}

/** Opens the Library of the creator of "Demos", which has the track "Intro" and one more member. */
async function openSharedLibrary () {
  const owner = await createUserWithTrack(server)
  const member = await createMember(server, owner, { displayName: 'Inés Mägi' })
  const phone = await harness.openDevice({ user: owner.user })
  await getAlbumItem(phone, 'Demos').waitFor()
  return { ...owner, member, phone }
}

function waitForOrder (fetchEntities, expectedTitles) {
  return waitUntil(`the order ${expectedTitles.join(', ')}`, async () => {
    const entities = await fetchEntities()
    entities.sort((first, second) => first.sortIndex - second.sortIndex)
    return isDeepStrictEqual(entities.map(entity => entity.title), expectedTitles)
  })
}

async function fetchAlbums (client) {
  return (await getResponseData(client.get('/albums'))).albums
}

async function fetchTracks (client, album) {
  return (await getSnapshot(client, album.id)).tracks
}

async function dragAlbumOnto (phone, title, targetTitle) {
  const start = await getAlbumItem(phone, title).boundingBox()
  const end = await getAlbumItem(phone, targetTitle).boundingBox()
  const path = { deltaX: end.x - start.x, deltaY: end.y - start.y }
  await phone.holdAndDrag(getAlbumItem(phone, title), path)
}

async function chooseSwipeAction (phone, trackTitle, actionName) {
  // After a fling, Chromium would use the next tap to stop it and send no click.
  await phone.dragElement(getTrackRow(phone, trackTitle), { deltaX: -180 })
  await getPageButton(phone, actionName).tap()
}

test('1. First album', async () => {
  const { phone, client } = await openLibraryWithAlbums([])
  await phone.page.getByText('Create an album or record a take').waitFor()

  await getPageButton(phone, 'New album').tap()
  await phone.page.getByRole('textbox', { name: 'Album title' }).fill('Demos')
  await getSheetButton(phone, 'Create').tap()
  await getPageButton(phone, 'Back to Library').tap()

  assert.match(await getAlbumItem(phone, 'Demos').innerText(), /\b0 tracks/)
  await waitForOrder(() => fetchAlbums(client), ['Demos'])
})

test('dragging a cell of a grid sorted by name switches to the manual order', async () => {
  const { phone, client } = await openLibraryWithAlbums(['Covers', 'Ballads', 'Acoustic'])
  await getPageButton(phone, 'Sort albums').tap()
  await phone.page.getByRole('radio', { name: 'Name' }).tap()
  await getAlbumItem(phone, 'Ballads').tap({ trial: true })

  await dragAlbumOnto(phone, 'Ballads', 'Covers')

  await waitForOrder(() => fetchAlbums(client), ['Acoustic', 'Covers', 'Ballads'])
  await getPageButton(phone, 'Sort albums').tap()
  assert.equal(await phone.page.getByRole('radio', { name: 'Manual' }).isChecked(), true)
})

test('dragging a row of the list reorders the albums', async () => {
  const { phone, client } = await openLibraryWithAlbums(['Acoustic', 'Ballads', 'Covers'])
  await getPageButton(phone, 'Show as list').tap()

  await dragAlbumOnto(phone, 'Covers', 'Acoustic')

  await waitForOrder(() => fetchAlbums(client), ['Covers', 'Acoustic', 'Ballads'])
})

test('holding a dragged track at the bottom edge scrolls it to the end', async () => {
  const otherTitles = Array.from({ length: 11 }, (_, index) => `Song ${index + 1}`)
  const viewport = VIEWPORTS.small
  const { phone, client, album } =
    await openAlbumWithTracks(['Encore', ...otherTitles], { viewport })
  const list = getFocusedPage(phone).getByTestId('track-list')
  const rowBox = await getTrackRow(phone, 'Encore').boundingBox()

  async function isLastRowAboveFinger () {
    const { y, height } = await list.getByRole('button', { name: 'Song 11' }).boundingBox()
    return y + height < viewport.height - rowBox.height
  }

  await phone.holdAndDrag(getTrackRow(phone, 'Encore'), {
    deltaY: viewport.height - rowBox.y - rowBox.height,
    beforeRelease: () => waitUntil('the end of the list', isLastRowAboveFinger)
  })

  await waitForOrder(() => fetchTracks(client, album), [...otherTitles, 'Encore'])
})

test('a swipe sets the colour of a track', async () => {
  const { phone, client, album } = await openAlbumWithTracks(['Intro'])

  await chooseSwipeAction(phone, 'Intro', 'Colour')
  await phone.page.getByRole('radio', { name: 'Green' }).tap()

  await getPageButton(phone, 'Intro, 0 takes, Green').waitFor()
  await waitUntil('the green track on the server', async () => {
    const [track] = await fetchTracks(client, album)
    return track.colour === 'green'
  })
})

test('Undo restores a track that a swipe deleted', async () => {
  const { phone, client, album } = await openAlbumWithTracks(['Intro', 'Outro'])
  await chooseSwipeAction(phone, 'Intro', 'Delete')
  await waitForOrder(() => fetchTracks(client, album), ['Outro'])

  await phone.page.getByRole('button', { name: 'Undo' }).tap()

  await getTrackRow(phone, 'Intro').waitFor()
  await waitForOrder(() => fetchTracks(client, album), ['Intro', 'Outro'])
})

test('Undo restores a deleted album to the library', async () => {
  const { phone, client } = await openAlbumWithTracks(['Intro'])
  await getPageButton(phone, 'Album actions').tap()
  await getSheetButton(phone, 'Delete album').tap()
  await getFocusedPage(phone).getByText('Create an album or record a take').waitFor()

  await phone.page.getByRole('button', { name: 'Undo' }).tap()

  assert.match(await getAlbumItem(phone, 'Demos').innerText(), /\b1 track/)
  await waitForOrder(() => fetchAlbums(client), ['Demos'])
})

test('search highlights a track and a person while offline', async () => {
  const { phone } = await openSharedLibrary()
  await phone.goOffline()

  await getFocusedPage(phone).getByRole('searchbox').fill('ÍN')

  await getPageButton(phone, 'Intro, Demos, 0 takes').waitFor()
  await getPageButton(phone, 'Inés Mägi, 1 album with you').waitFor()
  assert.deepEqual(await phone.page.getByTestId('match').allTextContents(), ['In', 'In'])
})

test("a chosen cover picture shows in another member's library", async () => {
  const { phone, member } = await openSharedLibrary()
  const memberPhone = await harness.openDevice({ user: member.user })
  const create = { width: 64, height: 48, channels: 3, background: 'teal' }
  const bytes = await sharp({ create }).jpeg().toBuffer()
  await openAlbum(phone, 'Demos')

  await getPageButton(phone, 'Album actions').tap()
  const coverButton = getSheetButton(phone, 'Choose cover photo')
  await phone.pickFiles(coverButton, [{ fileName: 'cover.jpg', bytes }])

  const image = getAlbumItem(memberPhone, 'Demos').locator('img')
  await waitUntil('the decoded cover', () => image.evaluate(element => element.naturalWidth > 0))
})

test("another member's take and comment mark the open album's track", async () => {
  const { phone, member, track } = await openSharedLibrary()
  await openAlbum(phone, 'Demos')

  const take = await uploadTake(member.client, { trackId: track.id, durationMs: 1000 })
  await createComment(member.client, { takeId: take.id })

  await getPageButton(phone, 'Intro, New, 1 take, 0:01, 1 open comment').waitFor()
})
