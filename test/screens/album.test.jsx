import { fireEvent, screen } from '@testing-library/react-native'

import { setOnline } from '#core/device/index.js'
import { finishDownload, requestDownloads } from '#core/downloads/index.js'
import { finishSync, loadAlbums, removeAlbum, selectAlbumSummary } from '#core/library/index.js'
import { getAlbumPath, getPersonPath, getTrackPath, LIBRARY_PATH } from '#core/navigation/index.js'
import { playAlbum } from '#core/player/index.js'
import { updateTrack } from '#core/tracks/index.js'
import { indexById } from '#core/utils/entities.js'
import { dispatchActions, pressControl } from '#test/helpers/jest/interactions.js'
import {
  DEMOS, listRenderedIds, LOAD_ACTIONS, queryButton, renderPages, SPRING_EP
} from '#test/helpers/jest/library-pages.jsx'
import { JAVI } from '#test/helpers/library-entities.js'

jest.useFakeTimers()

function renderAlbumPage (fields) {
  const actions = [loadAlbums(indexById([{ ...SPRING_EP, ...fields }, DEMOS])), finishSync()]
  return renderPages(actions, [LIBRARY_PATH, getAlbumPath(SPRING_EP.id)])
}

describe('AlbumPage', () => {
  test('a rename renders only that track and its album', async () => {
    const store = await renderAlbumPage()
    const action = updateTrack({ albumId: 'ep', trackId: 'ep-1', changes: { title: 'Fast Orbit' } })

    const ids = await listRenderedIds(store, action)

    expect(ids).toEqual(['ep', 'ep-1'])
    expect(screen.getByText('Fast Orbit')).toBeOnTheScreen()
  })

  test.each([
    ['the Play button', 'Play album', { albumId: 'ep' }],
    ["a track's number", /Play from Night Bus/, { albumId: 'ep', trackId: 'ep-0' }]
  ])('%s plays the album', async (description, name, expectedPayload) => {
    const store = await renderAlbumPage()

    await pressControl(name)

    expect(store.dispatch).toHaveBeenCalledWith(playAlbum(expectedPayload))
  })

  test('a double press of Create adds one track', async () => {
    const store = await renderAlbumPage()
    await pressControl('New track')
    fireEvent.changeText(screen.getByLabelText('Track title'), 'Coda')

    fireEvent.press(queryButton('Create'))
    await pressControl('Create')

    expect(selectAlbumSummary(store.getState(), 'ep').trackCount).toBe(4)
  })

  test('the menu offers Delete to the creator', async () => {
    await renderAlbumPage()

    await pressControl('Album actions')

    expect(queryButton('Delete album, For every member')).toBeOnTheScreen()
  })

  test('the menu offers Leave instead of Delete to another member', async () => {
    await renderAlbumPage({ createdBy: JAVI.id })

    await pressControl('Album actions')

    expect(queryButton('Leave album')).toBeOnTheScreen()
    expect(queryButton(/^Delete album/)).toBeNull()
  })

  test('shortens a long title inside the question before leaving', async () => {
    await renderAlbumPage({ createdBy: JAVI.id, title: 'x'.repeat(80) })
    await pressControl('2 members')

    await pressControl('Leave album')

    expect(screen.getByText(`Leave “${'x'.repeat(30)}…”?`)).toBeOnTheScreen()
  })

  test('is below a linked track once that has loaded', async () => {
    const [trackId] = Object.keys(SPRING_EP.tracksById)
    const store = await renderPages([], [LIBRARY_PATH, getTrackPath(trackId)])

    await dispatchActions(store, ...LOAD_ACTIONS)

    expect(queryButton('Back to Spring EP')).toBeOnTheScreen()
  })

  test('the menu marks what needs a connection while offline', async () => {
    await dispatchActions(await renderAlbumPage(), setOnline(false))

    await pressControl('Album actions')

    expect(queryButton('Revoke links, Needs a connection')).toBeOnTheScreen()
  })

  test('the creator is asked before a member is removed', async () => {
    await renderAlbumPage()
    await pressControl('2 members')

    await pressControl('Remove Javi Peña')

    expect(screen.getByRole('heading', { name: 'Remove Javi Peña?' })).toBeOnTheScreen()
  })

  test('another member cannot remove the creator', async () => {
    await renderAlbumPage({ createdBy: JAVI.id })

    await pressControl('2 members')

    expect(screen.getByText('Javi Peña')).toBeOnTheScreen()
    expect(queryButton('Remove Javi Peña')).toBeNull()
  })

  test('shows how many takes of a download are done', async () => {
    const store = await renderAlbumPage()

    await dispatchActions(
      store,
      requestDownloads({ takeIds: ['take-1', 'take-2'], reason: 'album' }),
      finishDownload({ takeId: 'take-1', byteCount: 1 })
    )

    expect(screen.getByText('Downloading: 1 of 2 done')).toBeOnTheScreen()
  })

  test('leads back to the library after the album is removed', async () => {
    await dispatchActions(await renderAlbumPage(), removeAlbum('ep'))

    await pressControl('Back to the library')

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen()
  })

  test('Back does not name the library while it leads to a person', async () => {
    await renderPages(LOAD_ACTIONS, [LIBRARY_PATH, getPersonPath(JAVI.id), getAlbumPath('ep')])

    expect(queryButton('Back')).toBeOnTheScreen()
  })
})
