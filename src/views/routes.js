import {
  FREE_SPACE_PATH, LIBRARY_PATH, PENDING_PATH, PLAYER_PATH, RECENTLY_DELETED_PATH, RECORDER_PATH,
  SEATS_PATH, SETTINGS_PATH, STORAGE_PATH, getAlbumPath, getInvitePath, getPersonPath,
  getSeatCodePath, getTrackPath
} from '#core/navigation/index.js'

import { AlbumPage } from './pages/album/album-page.jsx'
import { InvitePage } from './pages/invite/invite-page.jsx'
import { LibraryPage } from './pages/library/library-page.jsx'
import { PendingPage } from './pages/pending/pending-page.jsx'
import { PersonPage } from './pages/person/person-page.jsx'
import { PlayerPage } from './pages/player/player-page.jsx'
import { RecentlyDeletedPage } from './pages/recently-deleted/recently-deleted-page.jsx'
import { RecorderPage } from './pages/recorder/recorder-page.jsx'
import { SeatCodePage } from './pages/seat-code/seat-code-page.jsx'
import { SeatsPage } from './pages/seats/seats-page.jsx'
import { SettingsPage } from './pages/settings/settings-page.jsx'
import { DisplayNamePage } from './pages/sign-in/display-name-page.jsx'
import { SignInPage } from './pages/sign-in/sign-in-page.jsx'
import { FreeSpacePage, StoragePage } from './pages/storage/storage-page.jsx'
import { TrackPage } from './pages/track/track-page.jsx'

export const signInRoutes = [{ path: '/', Component: SignInPage }]

export const displayNameRoutes = [{ path: '/', Component: DisplayNamePage }]

export const routes = [
  { path: LIBRARY_PATH, Component: LibraryPage, hasMiniPlayer: true, hasRecordButton: true },
  {
    path: getAlbumPath(':albumId'), Component: AlbumPage, hasMiniPlayer: true, hasRecordButton: true
  },
  { path: getTrackPath(':trackId'), Component: TrackPage, hasMiniPlayer: true },
  { path: getPersonPath(':userId'), Component: PersonPage, hasMiniPlayer: true },
  { path: PENDING_PATH, Component: PendingPage, hasMiniPlayer: true },
  { path: PLAYER_PATH, Component: PlayerPage, presentation: 'modal', hasRecordButton: true },
  { path: RECORDER_PATH, Component: RecorderPage, presentation: 'modal' },
  { path: getInvitePath(':token'), Component: InvitePage, presentation: 'modal' },
  { path: getSeatCodePath(':code?'), Component: SeatCodePage, presentation: 'modal' },
  { path: SETTINGS_PATH, Component: SettingsPage },
  { path: STORAGE_PATH, Component: StoragePage },
  { path: FREE_SPACE_PATH, Component: FreeSpacePage },
  { path: SEATS_PATH, Component: SeatsPage },
  { path: RECENTLY_DELETED_PATH, Component: RecentlyDeletedPage }
]
