import { parseLink } from '@takesheet/common/links.js'
import { all, call, put, select, takeLatest } from 'redux-saga/effects'

import { getErrorCode } from '#core/api/index.js'
import { retryRequests } from '#core/device/index.js'
import { selectAlbum, selectTake, selectTrack } from '#core/library/index.js'
import { syncLibrary } from '#core/library/sagas.js'
import {
  LIBRARY_PATH, PENDING_PATH, getAlbumPath, getInvitePath, getSeatCodePath, getTrackPath,
  getTrackStack, resetStack
} from '#core/navigation/index.js'
import { playAlbum, showTake } from '#core/player/index.js'
import { selectPreference, setPreferences } from '#core/preferences/index.js'
import { selectUser } from '#core/profile/index.js'
import { openRecorder, selectIsRecorderBusy } from '#core/recorder/index.js'
import { activateSession, selectSessionStatus } from '#core/session/index.js'
import { signInWithCode } from '#core/sign-in/index.js'
import { showErrorToast, showToast } from '#core/toasts/index.js'
import { callWithToast } from '#core/toasts/sagas.js'
import { getService, waitForState, watchEvents } from '#core/utils/saga-effects.js'

import { openLink } from './actions.js'

// These links persist across sign-in and a restart, in the `pendingLink` preference.
const STORED_LINK_TYPES = ['invite', 'seat']

/** The page shows a loading, error or gone state for an album that is not stored. */
function * openAlbumLink ({ id, parameters }) {
  const album = yield select(selectAlbum, id)
  if (!album) yield put(retryRequests())
  yield put(resetStack([LIBRARY_PATH, getAlbumPath(id)]))
  if (album && parameters.action === 'play') yield put(playAlbum({ albumId: id }))
}

/** The album of a track that is not stored is unknown, so TrackPage adds that page later. */
function * openTrackLink ({ id }) {
  const track = yield select(selectTrack, id)
  if (!track) yield put(retryRequests())
  yield put(resetStack(track ? getTrackStack(track) : [LIBRARY_PATH, getTrackPath(id)]))
}

/** Returns a take that is new to this device, after a sync. Reports a missing one. */
function * fetchLinkedTake (takeId) {
  try {
    yield call(callWithToast, 'track.openingTake', syncLibrary)
  } catch (error) {
    yield put(showErrorToast(getErrorCode(error)))
    return undefined
  }
  const take = yield select(selectTake, takeId)
  if (!take) yield put(showErrorToast('not_found'))
  return take
}

function * openTakeLink ({ id, parameters }) {
  const take = (yield select(selectTake, id)) ?? (yield call(fetchLinkedTake, id))
  if (!take) return
  yield put(resetStack(getTrackStack({ id: take.trackId, albumId: take.albumId })))
  yield put(showTake({ takeId: id, positionMs: Number(parameters.atMs) || 0 }))
}

/** Only this install's widget, icon menu and voice phrases know the token that starts recording. */
function * openRecordLink ({ parameters }) {
  const links = yield call(getService, 'links')
  const launchToken = yield call(links.getLaunchToken)
  yield put(openRecorder({ shouldStart: parameters.launchToken === launchToken }))
}

const OPEN_EFFECT_BY_LINK_TYPE = {
  albums: link => call(openAlbumLink, link),
  tracks: link => call(openTrackLink, link),
  takes: link => call(openTakeLink, link),
  record: link => call(openRecordLink, link),
  library: () => put(resetStack([LIBRARY_PATH])),
  pending: () => put(resetStack([LIBRARY_PATH, PENDING_PATH])),
  invite: link => put(resetStack([LIBRARY_PATH, getInvitePath(link.id)])),
  seat: link => put(resetStack([LIBRARY_PATH, getSeatCodePath(link.id)])),
  'sign-in': () => put(showToast({ messageKey: 'errors.already_signed_in' }))
}

/** The account's pages show once the user is signed in and has a display name. */
function selectIsOnboarded (state) {
  return selectSessionStatus(state) === 'signedIn' && Boolean(selectUser(state).displayName)
}

/** Any link but the Recorder's own would navigate away from a recording. */
function selectCanOpenLink (state, link) {
  return selectIsOnboarded(state) && (link.type === 'record' || !selectIsRecorderBusy(state))
}

function * routeLink ({ payload: link }) {
  if (STORED_LINK_TYPES.includes(link.type) && !(yield select(selectIsOnboarded))) {
    return yield put(setPreferences({ pendingLink: link }))
  }
  if ((yield select(selectSessionStatus)) === 'signedOut') {
    if (link.type === 'sign-in') yield put(signInWithCode(link.id))
    return
  }

  yield call(waitForState, selectCanOpenLink, link)
  yield OPEN_EFFECT_BY_LINK_TYPE[link.type](link)
}

function * openPendingLink () {
  yield call(waitForState, selectIsOnboarded)
  const pendingLink = yield select(selectPreference, 'pendingLink')
  if (!pendingLink) return
  yield put(setPreferences({ pendingLink: null }))
  yield put(openLink(pendingLink))
}

/** Launch URLs wait here in order, so that an invite is stored before a sign-in link follows it. */
function * handleUrl (url) {
  yield call(waitForState, state => selectSessionStatus(state) !== 'loading')
  const link = parseLink(url)
  if (link) yield put(openLink(link))
}

export function * watchLinks () {
  const links = yield call(getService, 'links')
  yield all([
    takeLatest(openLink.match, routeLink),
    takeLatest(activateSession.match, openPendingLink),
    call(watchEvents, links.subscribeToLinks, handleUrl)
  ])
}
