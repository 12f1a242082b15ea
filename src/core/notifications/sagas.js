import { createSelector } from '@reduxjs/toolkit'
import { parseLink } from '@takesheet/common/links.js'
import { buildExcerpt } from '@takesheet/common/text.js'
import {
  all, call, put, race, take as takeAction, takeEvery, takeLatest
} from 'redux-saga/effects'

import { finishAlbumShare } from '#core/albums/index.js'
import { isRefusal } from '#core/api/index.js'
import { sendRequest, waitBeforeRetry } from '#core/api/sagas.js'
import { retryRequests, selectIsAppActive } from '#core/device/index.js'
import { selectAlbums } from '#core/library/index.js'
import { openLink } from '#core/links/index.js'
import { selectLanguage } from '#core/profile/index.js'
import { selectIsRecorderBusy } from '#core/recorder/index.js'
import { clearSession } from '#core/session/index.js'
import { selectToast, showToast } from '#core/toasts/index.js'
import {
  getService, waitForState, watchEvents, watchLatestState, watchState
} from '#core/utils/saga-effects.js'

import { receivePushMessage, setPushPermissionStatus } from './slice.js'

// In code points. A longer message would make the toast cover a small screen.
const MAX_TOAST_TITLE_LENGTH = 40
const MAX_TOAST_BODY_LENGTH = 100

const selectHasSharedAlbum = createSelector(
  [selectAlbums],
  albums => albums.some(album => album.members.length > 1)
)

function * readPermissionStatus () {
  const push = yield call(getService, 'push')
  yield put(setPushPermissionStatus(yield call(push.getPermissionStatus)))
}

/** The system reports `undetermined` only until its first prompt, so this asks once per device. */
function * requestPermissionAfterSharing () {
  const push = yield call(getService, 'push')
  yield race([takeAction(finishAlbumShare.match), call(waitForState, selectHasSharedAlbum)])
  if ((yield call(push.getPermissionStatus)) !== 'undetermined') return

  yield call(waitForState, state => selectIsAppActive(state) && !selectIsRecorderBusy(state))
  yield put(setPushPermissionStatus(yield call(push.requestPermission)))
}

/** A token needs no permission, so allowing notifications in the system's settings suffices. */
function * sendDeviceToken (locale) {
  const push = yield call(getService, 'push')
  const deviceToken = yield call(push.getDeviceToken)
  yield call(push.register, deviceToken.token)
  const body = { ...deviceToken, locale }
  yield call(sendRequest, { method: 'PUT', path: '/me/push-token', body })
}

function * registerDevice (locale) {
  for (let failureCount = 1; ; failureCount++) {
    try {
      return yield call(sendDeviceToken, locale)
    } catch (error) {
      if (error.code === 'offline') {
        yield call(waitBeforeRetry, failureCount)
        continue
      }
      // This build or the server (503) may have no push credentials, which polling cannot fix.
      console.warn(`registering the push token failed: ${error.message}`)
      if (isRefusal(error)) return
      yield takeAction(retryRequests.match)
    }
  }
}

/** A toast replaces the previous one, so it waits while that one offers Undo. */
function selectCanShowMessage (state) {
  return !selectIsRecorderBusy(state) && selectToast(state)?.button?.labelKey !== 'common.undo'
}

function * showMessageToast ({ payload: { title, body, url } }) {
  yield call(waitForState, selectCanShowMessage)
  const link = parseLink(url ?? '')
  yield put(showToast({
    messageKey: 'notifications.toast',
    values: {
      title: buildExcerpt(title, MAX_TOAST_TITLE_LENGTH),
      body: buildExcerpt(body.replace(/\s+/g, ' '), MAX_TOAST_BODY_LENGTH)
    },
    button: link && { labelKey: 'common.open', action: openLink(link) }
  }))
}

function * handleMessage (message) {
  yield put(receivePushMessage(message))
}

export function * watchNotifications () {
  const push = yield call(getService, 'push')
  yield all([
    takeLatest(receivePushMessage.match, showMessageToast),
    call(watchEvents, push.onMessage, handleMessage),
    call(watchState, selectIsAppActive, readPermissionStatus),
    call(watchLatestState, selectLanguage, registerDevice),
    call(requestPermissionAfterSharing)
  ])
}

/** Stops delivery on the device, because a sign-out can happen while offline. */
export function * watchPushSessionEnd () {
  const push = yield call(getService, 'push')
  yield takeEvery(clearSession.match, () => push.unregisterDevice())
}
