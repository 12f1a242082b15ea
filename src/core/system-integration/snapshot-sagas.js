import { createSelector } from '@reduxjs/toolkit'
import isDeepEqual from 'fast-deep-equal'
import { buffers } from 'redux-saga'
import {
  actionChannel, all, call, delay, getContext, put, race, select, take as takeAction
} from 'redux-saga/effects'

import { selectIsAppActive } from '#core/device/index.js'
import { imagesSlice, selectImageUri } from '#core/images/index.js'
import { selectAlbums, selectAlbumsById } from '#core/library/index.js'
import { selectLanguage } from '#core/profile/index.js'
import { selectSessionStatus, selectUserId } from '#core/session/index.js'
import { getService, waitForState, watchState } from '#core/utils/saga-effects.js'

import { requestSystemSnapshot } from './actions.js'
import { buildSignedInSnapshot, buildSignedOutSnapshot } from './build-snapshot.js'
import { readRecentListening } from './listening-sagas.js'

export const PUBLISH_DELAY_MS = 1000

const selectSnapshotInputs = createSelector(
  [selectSessionStatus, selectLanguage, selectAlbumsById, imagesSlice.selectSlice],
  (...inputs) => inputs
)

function selectPhotoUrisByAlbumId (state) {
  const albums = selectAlbums(state)
  return Object.fromEntries(albums.map(album => [album.id, selectImageUri(state, album.coverUrl)]))
}

/** Timers stop in the background, and a signed-out phone must not go on showing the library. */
function selectIsPublishUrgent (state) {
  return !selectIsAppActive(state) || selectSessionStatus(state) === 'signedOut'
}

function * buildCurrentSnapshot () {
  yield call(waitForState, state => selectSessionStatus(state) !== 'loading')
  const state = yield select()
  const i18n = yield getContext('i18n')
  const t = i18n.getFixedT(selectLanguage(state))
  if (selectSessionStatus(state) === 'signedOut') return buildSignedOutSnapshot(t)

  const links = yield call(getService, 'links')
  const userId = selectUserId(state)
  return buildSignedInSnapshot({
    userId,
    albumsById: selectAlbumsById(state),
    photoUrisByAlbumId: selectPhotoUrisByAlbumId(state),
    recentListening: yield call(readRecentListening, userId),
    launchToken: yield call(links.getLaunchToken),
    t
  })
}

/** Merges the requests of PUBLISH_DELAY_MS into one snapshot, and skips an unchanged one. */
function * publishSnapshots () {
  const systemIntegration = yield call(getService, 'systemIntegration')
  const requests = yield actionChannel(requestSystemSnapshot.match, buffers.sliding(1))
  let publishedSnapshot = null
  while (true) {
    yield takeAction(requests)
    yield race([call(waitForState, selectIsPublishUrgent), delay(PUBLISH_DELAY_MS)])
    const snapshot = yield call(buildCurrentSnapshot)
    if (isDeepEqual(snapshot, publishedSnapshot)) continue
    try {
      yield call(systemIntegration.publishSnapshot, snapshot)
      publishedSnapshot = snapshot
    } catch (error) {
      console.warn(`publishSnapshot failed; the next change retries it: ${error.message}`)
      publishedSnapshot = null
    }
  }
}

function * requestSnapshot () {
  yield put(requestSystemSnapshot())
}

export function * watchSystemSnapshot () {
  yield all([call(publishSnapshots), call(watchState, selectSnapshotInputs, requestSnapshot)])
}
