// A fixed library, and the steps that navigate it with a screen reader.

import { act, fireEvent, screen } from '@testing-library/react-native'

import { launchApp } from '#test/helpers/jest/launch-app.jsx'
import { activateElement, getElement } from '#test/helpers/jest/screen-reader.js'
import { buildStoredAlbum, buildStoredTake, JAVI, MARA } from '#test/helpers/library-entities.js'

const ALBUMS = [
  buildStoredAlbum({
    members: [MARA, JAVI],
    trackTitles: ['Night Bus', 'Outro'],
    takes: [buildStoredTake({ colour: 'green' })]
  }),
  buildStoredAlbum({ id: 'demos', title: 'Demos', sortIndex: 1 })
]
export const COMMENT = {
  id: 'comment',
  takeId: 'take-1',
  authorName: 'Javi',
  body: 'Late snare',
  atMs: 23_000,
  done: false,
  createdAt: '2026-01-05T20:30:00.000Z'
}
const PENDING_RESPONSE = new Promise(() => {})

function buildSnapshot ({ members, tracksById, takesById, ...album }) {
  return { album, members, tracks: Object.values(tracksById), takes: Object.values(takesById) }
}

/** Unless `responsesByPath` says otherwise, a write stays pending and its edit stays applied. */
export function openLibrary (responsesByPath) {
  return launchApp({
    user: MARA,
    defaultResponse: PENDING_RESPONSE,
    responsesByPath: {
      '/me': MARA,
      '/albums': { albums: ALBUMS },
      '/albums/ep': buildSnapshot(ALBUMS[0]),
      '/albums/demos': buildSnapshot(ALBUMS[1]),
      '/takes/take-1': { peaks: [1], beats: null },
      '/takes/take-1/stream-url': { url: '/audio' },
      ...responsesByPath
    }
  })
}

export async function openAlbum (responsesByPath) {
  const services = await openLibrary(responsesByPath)
  await activateElement('button', /^Spring EP/)
  return services
}

export async function openTrack (responsesByPath) {
  const services = await openAlbum(responsesByPath)
  await activateElement('button', /^Night Bus/)
  return services
}

export async function openPlayer (comments = []) {
  const services = await openTrack({
    '/takes/take-1/comments': ({ method }) => method === 'POST' ? PENDING_RESPONSE : { comments }
  })
  await activateElement('button', /^Take 1/)
  return services
}

export async function recordTake (controls, durationMs) {
  await activateElement('button', 'Record')
  await act(async () => controls.emitRecordingProgress({ positionMs: durationMs, levelDb: -12 }))
  await activateElement('button', 'Stop')
}

export async function postComment (body) {
  fireEvent.changeText(screen.getByLabelText('Your comment'), body)
  await activateElement('button', 'Post')
}

export function getFocusedName ({ focusedView: { props } }) {
  return props['aria-label'] ?? props.accessibilityLabel ?? props.children
}

export function getSliderValue (name) {
  return getElement('adjustable', name).props['aria-valuetext']
}
