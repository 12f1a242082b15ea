// The random steps of the convergence test. Each receives `{ app, history, pickItem, uniqueText }`
// and does nothing when the library has no entity for it.
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

import { COLOURS } from '@takesheet/common/takes.js'

import { addAlbum, deleteAlbumWithUndo, renameAlbum, reorderAlbums } from '#core/albums/index.js'
import { postComment, selectCommentsById, setCommentDone } from '#core/comments/index.js'
import { retryRequests } from '#core/device/index.js'
import { selectAlbumSummary, selectAlbums, selectTrackSummary } from '#core/library/index.js'
import { selectUserId } from '#core/session/index.js'
import { setOpenTake } from '#core/take-data/index.js'
import { deleteTakeWithUndo, moveTakeToTrack, splitTake, updateTake } from '#core/takes/index.js'
import { dismissToast, selectToast } from '#core/toasts/index.js'
import {
  createTrack, deleteTrackWithUndo, reorderTracks, setMainTake, updateTrack
} from '#core/tracks/index.js'
import { failRequests, keepTake, waitForStorage } from '#test/helpers/app/index.js'

const WRITE_PATTERN = /^(POST|PUT|PATCH|DELETE)/
const PAUSE_DURATIONS_MS = [5, 20, 60, 150]

function listAlbums (app) {
  return app.selectState(selectAlbums)
}

function listTracks (app) {
  return listAlbums(app).flatMap(album => app.selectState(selectAlbumSummary, album.id).tracks)
}

function listTakes (app) {
  return listTracks(app).flatMap(track => app.selectState(selectTrackSummary, track.id).takes)
}

/** Returns a command that dispatches `buildAction(entity, step)` for one listed entity. */
function createEditCommand (listEntities, buildAction) {
  return function dispatchEdit (step) {
    const entity = step.pickItem(listEntities(step.app))
    const action = entity && buildAction(entity, step)
    if (action) step.app.dispatch(action)
  }
}

function keepRandomTake ({ app, history, pickItem, uniqueText }) {
  const track = pickItem(listTracks(app))
  if (!track) return
  // A take that is given another destination changes its id, so its duration identifies it.
  const durationMs = 100 + 50 * history.keptDurationsMs.length
  keepTake(app, track, { name: uniqueText, durationMs })
  history.keptDurationsMs.push(durationMs)
}

function pickComment (take, { app, pickItem }) {
  app.dispatch(setOpenTake(take.id))
  return pickItem(Object.values(app.selectState(selectCommentsById, take.id)))
}

function pressUndo ({ app }) {
  const toast = app.selectState(selectToast)
  if (toast?.button?.labelKey !== 'common.undo') return
  app.dispatch(dismissToast(toast.id))
  app.dispatch(toast.button.action)
}

export const EDIT_COMMANDS = {
  keepRandomTake,
  pressUndo,
  addAlbum: ({ app, uniqueText }) =>
    app.dispatch(addAlbum({ albumId: randomUUID(), title: uniqueText })),
  renameAlbum: createEditCommand(listAlbums, (album, { uniqueText }) =>
    renameAlbum({ albumId: album.id, title: uniqueText })),
  reorderAlbums: createEditCommand(listAlbums, (album, { app }) =>
    reorderAlbums({ albumIds: [...new Set([album, ...listAlbums(app)])].map(({ id }) => id) })),
  deleteAlbum: createEditCommand(listAlbums, album => deleteAlbumWithUndo(album.id)),
  createTrack: createEditCommand(listAlbums, (album, { uniqueText }) =>
    createTrack({ albumId: album.id, trackId: randomUUID(), title: uniqueText })),
  renameTrack: createEditCommand(listTracks, ({ albumId, id }, { uniqueText }) =>
    updateTrack({ albumId, trackId: id, changes: { title: uniqueText } })),
  reorderTracks: createEditCommand(listTracks, ({ albumId, id }) =>
    reorderTracks({ albumId, trackIds: [id] })),
  deleteTrack: createEditCommand(listTracks, track => deleteTrackWithUndo(track.id)),
  colourTake: createEditCommand(listTakes, ({ albumId, id }, { pickItem }) =>
    updateTake({ albumId, takeId: id, changes: { colour: pickItem(COLOURS) } })),
  starTake: createEditCommand(listTakes, ({ albumId, trackId, id }) =>
    setMainTake({ albumId, trackId, takeId: id })),
  splitTake: createEditCommand(listTakes, ({ id }) =>
    splitTake({ takeId: id, trackId: randomUUID() })),
  moveTake: createEditCommand(listTakes, (take, { app, pickItem }) => {
    const isOwnTake = take.uploaderId === app.selectState(selectUserId)
    const tracks = listTracks(app).filter(track => isOwnTake || track.albumId === take.albumId)
    return moveTakeToTrack({ takeId: take.id, trackId: pickItem(tracks).id })
  }),
  deleteTake: createEditCommand(listTakes, ({ albumId, id, name }) =>
    deleteTakeWithUndo({ albumId, takeId: id, title: name })),
  postComment: createEditCommand(listTakes, (take, step) => {
    step.history.commentBodies.push(step.uniqueText)
    const parentId = pickComment(take, step)?.id
    return postComment({ takeId: take.id, parentId, atMs: 50, body: step.uniqueText })
  }),
  toggleDone: createEditCommand(listTakes, (take, step) => {
    const comment = pickComment(take, step)
    if (!comment || comment.parentId) return null
    return setCommentDone({ takeId: take.id, commentId: comment.id, done: !comment.done })
  })
}

export const FAULT_COMMANDS = {
  disconnectApp: ({ app }) => app.setConnected(false),
  reconnectApp: ({ app }) => app.setConnected(true),
  loseResponse ({ app, pickItem }) {
    const faultRange = { firstIndex: pickItem([0, 1, 2]), faultCount: 1 }
    app.proxy.chooseFault = failRequests(WRITE_PATTERN, 'lostResponse', faultRange)
  },
  async restartApp ({ app }) {
    await waitForStorage()
    await app.restartApp()
  },
  async pauseEditing ({ app, pickItem }) {
    app.dispatch(retryRequests())
    await sleep(pickItem(PAUSE_DURATIONS_MS))
  }
}
