import { call, select, takeEvery } from 'redux-saga/effects'

import { selectTrackSummary } from '#core/library/index.js'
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

export function * watchTracks () {
  yield takeEvery(deleteTrackWithUndo.match, enqueueTrackDeletion)
}
