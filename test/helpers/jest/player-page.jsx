import { loadAlbums } from '#core/library/index.js'
import { setCurrentTake } from '#core/player/index.js'
import { buildLocalTake } from '#core/uploads/index.js'
import { renderWithStore } from '#test/helpers/jest/render-with-store.jsx'
import { AppOverlay } from '#views/components/app/app-overlay.jsx'
import { StackNavigator } from '#views/navigation/index.js'
import { PlayerPage } from '#views/pages/player/player-page.jsx'

const ROUTES = [{ path: '/', Component: PlayerPage }]
export const USER = { id: 'mara', displayName: 'Mara', plan: 'free', usedMs: 0 }
const TAKE_FIELDS = {
  id: 'take',
  albumId: 'album',
  trackId: 'track',
  uploaderId: USER.id,
  name: 'Take 4',
  recordedAt: '2026-01-05T20:14:00.000Z',
  durationMs: 222_000
}
export const ALBUM = {
  id: 'album',
  title: 'Spring EP',
  members: [USER],
  tracksById: { track: { id: 'track', albumId: 'album', title: 'Night Bus' } },
  takesById: { take: { ...buildLocalTake(TAKE_FIELDS), status: 'ready' } }
}
export const takeId = TAKE_FIELDS.id

export function renderPlayer (...actions) {
  const stack = <StackNavigator routes={ROUTES} renderOverlay={page => <AppOverlay {...page} />} />
  const setupActions = [loadAlbums({ album: ALBUM }), setCurrentTake({ takeId, isPlaying: false })]
  return renderWithStore(stack, { user: USER, actions: [...setupActions, ...actions] })
}
