import { all, call, getContext, put, select, takeEvery } from 'redux-saga/effects'
import { io } from 'socket.io-client'

import { receiveComment } from '#core/comments/index.js'
import { retryRequests } from '#core/device/index.js'
import {
  finishSync, receiveRevisions, receiveTake, requestSync, selectLatestRevision
} from '#core/library/index.js'
import { selectToken } from '#core/session/index.js'
import { watchEvents } from '#core/utils/saga-effects.js'

function * handleCommentEvent ({ albumId, revision, comment }) {
  const isOutdated = revision <= (yield select(selectLatestRevision, albumId))
  if (!isOutdated) yield put(receiveComment(comment))
  yield put(receiveRevisions({ [albumId]: revision }))
}

function * handleTakeEvent (event) {
  yield put(receiveTake(event))
}

function * handleAlbumChange ({ albumId, revision }) {
  yield put(receiveRevisions({ [albumId]: revision }))
}

function * handleConnect () {
  yield put(retryRequests())
}

/** After a disconnect, the sync finds out whether the server is unreachable or the session over. */
function * refetchAccount () {
  yield put(requestSync())
}

const HANDLER_BY_EVENT_NAME = {
  connect: handleConnect,
  disconnect: refetchAccount,
  'comment:new': handleCommentEvent,
  'comment:done': handleCommentEvent,
  'take:new': handleTakeEvent,
  'take:status': handleTakeEvent,
  'album:changed': handleAlbumChange,
  'user:changed': refetchAccount
}

export function * watchRealtime () {
  const { serverUrl } = yield getContext('services')
  const token = yield select(selectToken)
  const socket = io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true })

  function subscribeToSocket (listener) {
    for (const [eventName, handleEvent] of Object.entries(HANDLER_BY_EVENT_NAME)) {
      socket.on(eventName, payload => listener({ handleEvent, payload }))
    }
    return () => socket.disconnect()
  }

  // Socket.IO does not reconnect by itself after the server has refused or closed the socket.
  function reconnectSocket () {
    if (!socket.active) socket.connect()
  }

  yield all([
    takeEvery(finishSync.match, reconnectSocket),
    call(watchEvents, subscribeToSocket, ({ handleEvent, payload }) => handleEvent(payload))
  ])
}
