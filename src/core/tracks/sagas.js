import { call, put, select, takeEvery } from 'redux-saga/effects'

import { selectTrackSummary } from '#core/library/index.js'
import { discardMutation, enqueueMutation, selectMutations } from '#core/queue/index.js'
import { enqueueDeletion } from '#core/queue/sagas.js'

import { deleteTrackWithUndo } from './actions.js'
import { deleteTrack, restoreTrack } from './mutations.js'

function * enqueueTrackDeletion ({ payload: trackId }) {
  const summary = yield select(selectTrackSummary, trackId)
  if (!summary) return
  const { track, takes } = summary
  const payload = { albumId: track.albumId, trackId, title: track.title }
  yield call(enqueueDeletion, deleteTrack(payload), restoreTrack({ ...payload, track, takes }))
}

/** The star of an unsent take is held in the queue, and would otherwise overwrite a later one. */
function * discardSupersededMainTakes ({ payload: { id, type, payload } }) {
  if (type !== 'setMainTake') return
  for (const mutation of yield select(selectMutations)) {
    if (mutation.id === id) return
    const isSuperseded = mutation.type === type && mutation.payload.trackId === payload.trackId
    if (isSuperseded && !mutation.isSent) yield put(discardMutation({ mutation }))
  }
}

export function * watchTracks () {
  yield takeEvery(enqueueMutation.match, discardSupersededMainTakes)
  yield takeEvery(deleteTrackWithUndo.match, enqueueTrackDeletion)
}
