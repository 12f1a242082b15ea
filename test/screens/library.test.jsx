import { act, fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { renameAlbum } from '#core/albums/index.js'
import { setOnline } from '#core/device/index.js'
import { finishDownload, requestDownloads } from '#core/downloads/index.js'
import {
  failSync, finishSync, loadAlbums, refreshLibrary, removeAlbum, selectAlbumSummary
} from '#core/library/index.js'
import { getAlbumPath, getPersonPath, LIBRARY_PATH } from '#core/navigation/index.js'
import { selectPreference, setPreferences } from '#core/preferences/index.js'
import { selectToast } from '#core/toasts/index.js'
import { updateTrack } from '#core/tracks/index.js'
import { indexById } from '#core/utils/entities.js'
import { dispatchActions, pressControl } from '#test/helpers/jest/interactions.js'
import { finishAnimations } from '#test/helpers/jest/render-view.jsx'
import { renderWithStore } from '#test/helpers/jest/render-with-store.jsx'
import { requestSystemBack } from '#test/helpers/jest/system-back.js'
import { buildStoredAlbum, buildStoredTake, JAVI, MARA } from '#test/helpers/library-entities.js'
import { usePendingText } from '#views/components/library/use-pending-text.js'
import { StackNavigator } from '#views/navigation/index.js'
import { AlbumPage } from '#views/pages/album/album-page.jsx'
import { LibraryPage } from '#views/pages/library/library-page.jsx'
import { PersonPage } from '#views/pages/person/person-page.jsx'

jest.useFakeTimers()
// Every row calls this hook with its entity's id, so the calls show which rows have rendered.
jest.mock('#views/components/library/use-pending-text.js', () => {
  const actualModule = jest.requireActual('#views/components/library/use-pending-text.js')
  return { usePendingText: jest.fn(actualModule.usePendingText) }
})

const ROUTES = [
  { path: LIBRARY_PATH, Component: LibraryPage },
  { path: getAlbumPath(':albumId'), Component: AlbumPage },
  { path: getPersonPath(':userId'), Component: PersonPage }
]
const SPRING_EP = buildStoredAlbum({
  members: [MARA, JAVI],
  trackTitles: ['Night Bus', 'Slow Orbit', 'Outro'],
  takes: [buildStoredTake(), buildStoredTake({ id: 'take-2', uploaderId: JAVI.id })]
})
const DEMOS = buildStoredAlbum({ id: 'demos', title: 'Demos', sortIndex: 1 })
const LOAD_ACTIONS = [loadAlbums(indexById([SPRING_EP, DEMOS])), finishSync()]

function renderPages (actions = LOAD_ACTIONS, paths = [LIBRARY_PATH]) {
  const stack = <StackNavigator routes={ROUTES} initialPaths={paths} />
  return renderWithStore(stack, { user: MARA, actions })
}

function renderAlbumPage (fields) {
  const actions = [loadAlbums(indexById([{ ...SPRING_EP, ...fields }, DEMOS])), finishSync()]
  return renderPages(actions, [LIBRARY_PATH, getAlbumPath(SPRING_EP.id)])
}

async function runScreenReaderAction (name, actionName) {
  const event = { nativeEvent: { actionName } }
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', event)
  await finishAnimations()
}

async function typeQuery (query) {
  fireEvent.changeText(screen.getByLabelText('Search'), query)
  await finishAnimations()
}

/** Returns the ids of the albums and tracks whose rows render after `action`. */
async function listRenderedIds (store, action) {
  usePendingText.mockClear()
  await dispatchActions(store, action)
  return [...new Set(usePendingText.mock.calls.flat())].sort()
}

function queryButton (name) {
  return screen.queryByRole('button', { name })
}

describe('pull to refresh', () => {
  function getRefreshControl () {
    return screen.UNSAFE_getByType(RefreshControl)
  }

  /** Returns the action that the pull has dispatched. */
  function pullList (store) {
    fireEvent(getRefreshControl(), 'refresh')
    return store.dispatch.mock.lastCall[0]
  }

  test.each([LIBRARY_PATH, getAlbumPath(SPRING_EP.id)])('synchronizes from %s', async path => {
    const store = await renderPages(LOAD_ACTIONS, [path])

    expect(pullList(store).type).toBe(refreshLibrary.type)
  })

  test('shows its indicator until the sync has finished', async () => {
    const { meta } = pullList(await renderPages())
    expect(getRefreshControl().props.refreshing).toBe(true)

    await act(async () => meta.onSettled({}))

    expect(getRefreshControl().props.refreshing).toBe(false)
  })

  test('reports a failed sync in a toast', async () => {
    const store = await renderPages()
    const { meta } = pullList(store)

    await act(async () => meta.onSettled({ errorCode: 'offline' }))

    expect(selectToast(store.getState()).messageKey).toContain('errors.offline')
  })
})

describe('LibraryPage', () => {
  test.each(['grid', 'list'])('a rename renders only that album in the %s', async viewMode => {
    const store = await renderPages([...LOAD_ACTIONS, setPreferences({ viewMode })])

    const ids = await listRenderedIds(store, renameAlbum({ albumId: 'demos', title: 'Sketches' }))

    expect(ids).toEqual(['demos'])
    expect(screen.getByText('Sketches')).toBeOnTheScreen()
  })

  test("speaks an album's totals, new takes and members", async () => {
    await renderPages()

    expect(queryButton('Spring EP, 1 new, 3 tracks, 2 takes, 2:00, 2 members')).toBeOnTheScreen()
  })

  test('stores the view mode as a preference', async () => {
    const store = await renderPages()

    await pressControl('Show as list')

    expect(selectPreference(store.getState(), 'viewMode')).toBe('list')
  })

  test('labels an album with a queued edit', async () => {
    await renderPages([...LOAD_ACTIONS, renameAlbum({ albumId: 'demos', title: 'Sketches' })])

    expect(queryButton(/^Sketches.*Not sent yet/)).toBeOnTheScreen()
  })

  test('says that sharing needs a connection while offline', async () => {
    const store = await renderPages([...LOAD_ACTIONS, setOnline(false)])

    await pressControl('Share Demos')

    expect(selectToast(store.getState()).messageKey).toBe('album.shareOffline')
  })

  test('shows a skeleton until the first sync', async () => {
    await renderPages([])

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  test('offers Retry when the first sync fails with nothing stored', async () => {
    await renderPages([failSync('offline')])

    expect(queryButton('Retry')).toBeOnTheScreen()
  })
})

describe('search', () => {
  test('a system back request leaves search', async () => {
    await renderPages()
    await typeQuery('night')

    act(requestSystemBack)

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('')
    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen()
  })

  test('names the query that has no results', async () => {
    await renderPages()

    await typeQuery('tuba')

    expect(screen.getByText(/matches “tuba”/)).toBeOnTheScreen()
  })

  test("a person's result opens only the albums shared with them", async () => {
    await renderPages()
    await typeQuery('javi')

    await pressControl('Javi Peña, 1 album with you')

    expect(queryButton(/^Spring EP/)).toBeOnTheScreen()
    expect(queryButton(/^Demos/)).toBeNull()
  })

  test('going back from a result keeps the query', async () => {
    await renderPages()
    await typeQuery('demos')
    await pressControl(/^Demos/)

    await pressControl('Back to Library')

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('demos')
  })
})

describe('AlbumPage', () => {
  test('a rename renders only that track and its album', async () => {
    const store = await renderAlbumPage()
    const action = updateTrack({ albumId: 'ep', trackId: 'ep-1', changes: { title: 'Fast Orbit' } })

    const ids = await listRenderedIds(store, action)

    expect(ids).toEqual(['ep', 'ep-1'])
    expect(screen.getByText('Fast Orbit')).toBeOnTheScreen()
  })

  test('a screen reader moves a track without dragging', async () => {
    const store = await renderAlbumPage()

    await runScreenReaderAction(/^Outro/, 'Move up')

    const { tracks } = selectAlbumSummary(store.getState(), 'ep')
    expect(tracks.map(track => track.title)).toEqual(['Night Bus', 'Outro', 'Slow Orbit'])
  })

  test('a screen reader renames a track without swiping', async () => {
    await renderAlbumPage()

    await runScreenReaderAction(/^Outro/, 'Rename')
    fireEvent.changeText(screen.getByLabelText('Track title'), 'Coda')
    await pressControl('Save')

    expect(queryButton(/^Coda/)).toBeOnTheScreen()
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
