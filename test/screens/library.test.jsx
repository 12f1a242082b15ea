import { act, fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { renameAlbum } from '#core/albums/index.js'
import { setOnline } from '#core/device/index.js'
import { failSync, refreshLibrary } from '#core/library/index.js'
import { getAlbumPath, LIBRARY_PATH } from '#core/navigation/index.js'
import { selectPreference, setPreferences } from '#core/preferences/index.js'
import { selectToast } from '#core/toasts/index.js'
import { pressControl } from '#test/helpers/jest/interactions.js'
import {
  listRenderedIds, LOAD_ACTIONS, queryButton, renderPages, SPRING_EP
} from '#test/helpers/jest/library-pages.jsx'
import { finishAnimations } from '#test/helpers/jest/render-view.jsx'
import { requestSystemBack } from '#test/helpers/jest/system-back.js'
import { Cover } from '#views/components/index.js'

jest.useFakeTimers()

async function typeQuery (query) {
  fireEvent.changeText(screen.getByLabelText('Search'), query)
  await finishAnimations()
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

  test.each(['grid', 'list'])('the %s shows covers, totals and members', async viewMode => {
    await renderPages([...LOAD_ACTIONS, setPreferences({ viewMode })])

    expect(screen.UNSAFE_getAllByType(Cover)).toHaveLength(2)
    for (const text of [/3 tracks/, /2 takes/, /2:00/, 'J']) {
      expect(screen.getByText(text, { includeHiddenElements: true })).toBeOnTheScreen()
    }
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
