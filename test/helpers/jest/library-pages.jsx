import { screen } from '@testing-library/react-native'

import { finishSync, loadAlbums } from '#core/library/index.js'
import { getAlbumPath, getPersonPath, getTrackPath, LIBRARY_PATH } from '#core/navigation/index.js'
import { indexById } from '#core/utils/entities.js'
import { dispatchActions } from '#test/helpers/jest/interactions.js'
import { renderWithStore } from '#test/helpers/jest/render-with-store.jsx'
import { buildStoredAlbum, buildStoredTake, JAVI, MARA } from '#test/helpers/library-entities.js'
import * as pendingTextModule from '#views/components/library/use-pending-text.js'
import { StackNavigator } from '#views/navigation/index.js'
import { AlbumPage } from '#views/pages/album/album-page.jsx'
import { LibraryPage } from '#views/pages/library/library-page.jsx'
import { PersonPage } from '#views/pages/person/person-page.jsx'
import { TrackPage } from '#views/pages/track/track-page.jsx'

const ROUTES = [
  { path: LIBRARY_PATH, Component: LibraryPage },
  { path: getAlbumPath(':albumId'), Component: AlbumPage },
  { path: getTrackPath(':trackId'), Component: TrackPage },
  { path: getPersonPath(':userId'), Component: PersonPage }
]
export const SPRING_EP = buildStoredAlbum({
  members: [MARA, JAVI],
  trackTitles: ['Night Bus', 'Slow Orbit', 'Outro'],
  takes: [buildStoredTake(), buildStoredTake({ id: 'take-2', uploaderId: JAVI.id })]
})
export const DEMOS = buildStoredAlbum({ id: 'demos', title: 'Demos', sortIndex: 1 })
export const LOAD_ACTIONS = [loadAlbums(indexById([SPRING_EP, DEMOS])), finishSync()]

export function renderPages (actions = LOAD_ACTIONS, paths = [LIBRARY_PATH]) {
  const stack = <StackNavigator routes={ROUTES} initialPaths={paths} />
  return renderWithStore(stack, { user: MARA, actions })
}

/**
 * Returns the ids of the albums and tracks whose rows render after `action`. Every row calls
 * `usePendingText` with its entity's id.
 */
export async function listRenderedIds (store, action) {
  const usePendingText = jest.spyOn(pendingTextModule, 'usePendingText').mockClear()
  await dispatchActions(store, action)
  return [...new Set(usePendingText.mock.calls.flat())].sort()
}

export function queryButton (name) {
  return screen.queryByRole('button', { name })
}
