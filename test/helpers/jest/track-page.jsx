import { finishSync, loadAlbums } from '#core/library/index.js'
import { getTrackPath } from '#core/navigation/index.js'
import { buildLocalTake } from '#core/uploads/index.js'
import { buildUploadRecord } from '#core/uploads/upload-record.js'
import { indexById } from '#core/utils/entities.js'
import { renderWithStore } from '#test/helpers/jest/render-with-store.jsx'
import { StackNavigator } from '#views/navigation/index.js'
import { TrackPage } from '#views/pages/track/track-page.jsx'

const TIMESTAMP = '2026-01-05T20:14:00.000Z'
export const MARA = { id: 'mara', displayName: 'Mara', plan: 'free', usedMs: 0 }
export const JAVI = { id: 'javi', displayName: 'Javi' }
export const KIM = { id: 'kim', displayName: 'Kim' }
export const TRACK = { id: 'bus', albumId: 'ep', title: 'Night Bus', colour: 'none', sortIndex: 0 }
const ROUTES = [{ path: getTrackPath(':trackId'), Component: TrackPage }]

export function buildRecord (fields) {
  return buildUploadRecord({
    id: fields.name,
    albumId: TRACK.albumId,
    trackId: TRACK.id,
    uploaderId: MARA.id,
    uploaderName: MARA.displayName,
    recordedAt: TIMESTAMP,
    ...fields
  })
}

export function buildTake ({ name = 'Take 1', ...fields } = {}) {
  return { ...buildLocalTake(buildRecord({ name })), status: 'ready', ...fields }
}

export function buildAlbum ({ id = 'ep', title = 'Spring EP', ...content } = {}) {
  const { members = [MARA, JAVI], tracks = [TRACK], takes = [] } = content
  return { id, title, members, tracksById: indexById(tracks), takesById: indexById(takes) }
}

export function renderWithLibrary (element, albums) {
  const actions = [loadAlbums(indexById(albums)), finishSync()]
  return renderWithStore(element, { user: MARA, actions })
}

export function renderTrackPage (takes, otherAlbums = []) {
  const page = <StackNavigator routes={ROUTES} initialPaths={[getTrackPath(TRACK.id)]} />
  return renderWithLibrary(page, [buildAlbum({ takes }), ...otherAlbums])
}
