import { all, call, getContext, put } from 'redux-saga/effects'

import { selectLanguage } from '#core/profile/index.js'
import { getService, watchEvents, watchState } from '#core/utils/saga-effects.js'

import { retryRequests, setAppActive, setLanguageTags, setNetworkStatus } from './slice.js'

function * readLanguageTags () {
  const locale = yield call(getService, 'locale')
  yield put(setLanguageTags(locale.getLanguageTags()))
}

function * handleNetworkStatus (status) {
  yield put(setNetworkStatus(status))
  if (status.isConnected) yield put(retryRequests())
}

function * handleActivity (isActive) {
  yield put(setAppActive(isActive))
  if (!isActive) return
  yield call(readLanguageTags)
  yield put(retryRequests())
}

export function * watchDevice () {
  const { appState, network } = yield getContext('services')
  const i18n = yield getContext('i18n')
  yield call(readLanguageTags)
  yield all([
    call(watchEvents, network.subscribeToStatus, handleNetworkStatus),
    call(watchEvents, appState.subscribeToActivity, handleActivity),
    call(watchState, selectLanguage, language => i18n.changeLanguage(language))
  ])
}
