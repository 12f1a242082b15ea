import { all, call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { sendRequest } from '#core/api/sagas.js'
import { callSystemDialog } from '#core/device/system-dialog.js'
import { pickImage } from '#core/images/sagas.js'
import { requestSync, selectAlbum, selectAlbums } from '#core/library/index.js'
import { syncLibrary } from '#core/library/sagas.js'
import { LIBRARY_PATH, resetStack } from '#core/navigation/index.js'
import { selectUser } from '#core/profile/index.js'
import { enqueueDeletion, waitForQueue } from '#core/queue/sagas.js'
import { showToast } from '#core/toasts/index.js'
import { takeOperation } from '#core/utils/operations.js'
import { getService } from '#core/utils/saga-effects.js'

import {
  addAlbum, deleteAlbumWithUndo, finishAlbumShare, leaveAlbum, pickCover, removeMember, reportAlbum,
  revokeInvites, shareAlbum
} from './actions.js'
import { createAlbum, deleteAlbum, restoreAlbum, setCover } from './mutations.js'

function * enqueueNewAlbum ({ payload: { albumId, title } }) {
  const { id, displayName, avatarUrl } = yield select(selectUser)
  const albums = yield select(selectAlbums)
  const sortIndex = Math.min(0, ...albums.map(album => album.sortIndex)) - 1
  yield put(createAlbum({ albumId, title, sortIndex, creator: { id, displayName, avatarUrl } }))
}

function * enqueuePickedCover (albumId) {
  const imagePath = yield call(pickImage)
  if (imagePath) yield put(setCover({ albumId, imagePath }))
}

function * enqueueAlbumDeletion ({ payload: albumId }) {
  const album = yield select(selectAlbum, albumId)
  if (!album) return
  const payload = { albumId, title: album.title }
  yield call(enqueueDeletion, deleteAlbum(payload), restoreAlbum({ ...payload, album }))
}

function * shareInviteLink (albumId) {
  const shareSheet = yield call(getService, 'shareSheet')
  const i18n = yield getContext('i18n')
  const { title } = yield select(selectAlbum, albumId)
  yield call(waitForQueue)
  const request = { method: 'POST', path: `/albums/${albumId}/invites`, body: {} }
  const { url } = yield call(sendRequest, request)
  const message = i18n.t('edits.inviteMessage', { title })
  yield call(callSystemDialog, shareSheet.shareLink, { url, message })
  yield put(finishAlbumShare())
}

function * deleteInvites (albumId) {
  yield call(sendRequest, { method: 'DELETE', path: `/albums/${albumId}/invites` })
  yield put(showToast({ messageKey: 'album.linksRevoked' }))
}

function * deleteMembership ({ albumId, userId }) {
  yield call(waitForQueue)
  yield call(sendRequest, { method: 'DELETE', path: `/albums/${albumId}/members/${userId}` })
}

function * deleteOtherMembership (membership) {
  yield call(deleteMembership, membership)
  yield call(syncLibrary)
}

function * deleteOwnMembership (albumId) {
  const { title } = yield select(selectAlbum, albumId)
  const user = yield select(selectUser)
  yield call(deleteMembership, { albumId, userId: user.id })
  yield put(resetStack([LIBRARY_PATH]))
  yield put(showToast({ messageKey: 'album.left', values: { title } }))
  yield put(requestSync())
}

function * sendReport ({ albumId, reason }) {
  yield call(sendRequest, { method: 'POST', path: `/albums/${albumId}/reports`, body: { reason } })
  yield put(showToast({ messageKey: 'album.reported' }))
}

export function * watchAlbums () {
  yield all([
    takeEvery(addAlbum.match, enqueueNewAlbum),
    takeEvery(deleteAlbumWithUndo.match, enqueueAlbumDeletion),
    takeOperation(pickCover, enqueuePickedCover),
    takeOperation(shareAlbum, shareInviteLink),
    takeOperation(revokeInvites, deleteInvites),
    takeOperation(removeMember, deleteOtherMembership),
    takeOperation(leaveAlbum, deleteOwnMembership),
    takeOperation(reportAlbum, sendReport)
  ])
}
