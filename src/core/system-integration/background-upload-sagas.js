// Asks the system to keep the app running while kept takes upload. src/core/uploads sends them.
import { MINUTE_MS } from '@takesheet/common/time.js'
import { call, delay, getContext, race, select, take as takeAction } from 'redux-saga/effects'

import { selectIsAppActive } from '#core/device/index.js'
import { selectKeptRecords, selectUploadFailure, setUploadProgress } from '#core/uploads/index.js'
import { getService, waitForState, watchState } from '#core/utils/saga-effects.js'

/** Covers a brief loss of connection, and limits the battery use of a phone that is offline. */
export const STALL_TIMEOUT_MS = 5 * MINUTE_MS

function selectHasTakesToSend (state) {
  return selectKeptRecords(state).some(record => !selectUploadFailure(state, record.id)?.isRefused)
}

function isChunkStart (action) {
  return setUploadProgress.match(action) && action.payload.progress !== undefined
}

/** Each return to the foreground renews the grant, which may have expired meanwhile. */
function * renewBackgroundTime (isActive) {
  if (!isActive) return
  const systemIntegration = yield call(getService, 'systemIntegration')
  const i18n = yield getContext('i18n')
  yield call(systemIntegration.beginBackgroundUpload, {
    title: i18n.t('system.uploadingTitle'),
    text: i18n.t('system.uploadingText'),
    expiredTitle: i18n.t('system.waitingTitle'),
    expiredText: i18n.t('system.waitingText')
  })
}

function * waitForBackgroundStall () {
  while (true) {
    yield call(waitForState, state => !selectIsAppActive(state))
    const { isStalled } = yield race({
      isStalled: delay(STALL_TIMEOUT_MS),
      chunkStart: takeAction(isChunkStart),
      isActive: call(waitForState, selectIsAppActive)
    })
    if (isStalled) return
  }
}

function * holdBackgroundTime () {
  const systemIntegration = yield call(getService, 'systemIntegration')
  try {
    yield race([
      call(watchState, selectIsAppActive, renewBackgroundTime),
      call(waitForState, state => !selectHasTakesToSend(state)),
      call(waitForBackgroundStall)
    ])
  } finally {
    const keptRecords = yield select(selectKeptRecords)
    yield call(systemIntegration.endBackgroundUpload, { hasWaitingTakes: keptRecords.length > 0 })
  }
}

/** Android starts a foreground service only for an app in the foreground. */
export function * watchBackgroundUpload () {
  while (true) {
    yield call(waitForState, state => selectIsAppActive(state) && selectHasTakesToSend(state))
    yield call(holdBackgroundTime)
  }
}
