import {
  all, call, fork, getContext, put, race, select, setContext, take as takeAction
} from 'redux-saga/effects'

import { sendHttpRequest } from '#core/api/client.js'
import { isRefusal } from '#core/api/index.js'
import { retryUntilSettled } from '#core/api/sagas.js'
import { selectIsRecorderBusy } from '#core/recorder/index.js'
import { createAccountStorage, decodeStoredValue, encodeStoredValue } from '#core/storage/index.js'
import { saveAccountState } from '#core/storage/sagas.js'
import { getService, superviseSaga, waitForState, watchState } from '#core/utils/saga-effects.js'

import {
  activateSession, clearSession, expireSession, removeLocalAccount, selectConfirmedUser,
  selectToken, signOut, startSession
} from './slice.js'

function * restoreSession () {
  const keychain = yield call(getService, 'keychain')
  const secret = yield keychain.readSecret().catch(error => {
    console.warn(`reading the keychain failed: ${error.message}`)
    return null
  })
  const session = decodeStoredValue(secret, 'the keychain')
  yield put(session ? startSession(session) : clearSession())
}

function * saveSession (user) {
  const keychain = yield call(getService, 'keychain')
  yield call(keychain.writeSecret, encodeStoredValue({ token: yield select(selectToken), user }))
}

function * watchSessionUser () {
  yield call(watchState, selectConfirmedUser, saveSession)
}

function * revokeToken (token) {
  const { serverUrl } = yield getContext('services')
  const request = { method: 'DELETE', path: '/auth/sessions/current' }
  try {
    yield call(sendHttpRequest, { serverUrl, token }, request)
  } catch (error) {
    if (isRefusal(error)) console.warn(`revoking the session token failed: ${error.message}`)
    else if (error.code !== 'unauthorized') throw error
  }
}

function * waitForSessionEnd () {
  const action = yield takeAction([signOut.match, expireSession.match, removeLocalAccount.match])
  yield call(waitForState, state => !selectIsRecorderBusy(state))
  return action
}

function * endSession (action) {
  const keychain = yield call(getService, 'keychain')
  const storage = yield getContext('storage')
  const { email } = yield select(selectConfirmedUser)

  yield call(keychain.removeSecret)
  try {
    yield call(removeLocalAccount.match(action) ? storage.removeUnsentWork : saveAccountState)
  } finally {
    yield call(storage.removeCache)
  }
  yield put(clearSession({ expiredEmail: expireSession.match(action) ? email : null }))
}

/** For each session in turn, calls `loadAccountData`, then runs `accountSagas` until it ends. */
export function * runSessions ({ loadAccountData, accountSagas }) {
  const services = yield getContext('services')
  yield call(restoreSession)
  while (true) {
    const user = yield call(waitForState, selectConfirmedUser)
    const storage = createAccountStorage(services, user.id)
    yield setContext({ storage })
    yield call(storage.createCacheDirectory)
    yield call(loadAccountData)

    const sagaEffects = [watchSessionUser, ...accountSagas].map(saga => call(superviseSaga, saga))
    const [endAction] = yield race([
      call(waitForSessionEnd),
      all([...sagaEffects, put(activateSession())])
    ])
    if (signOut.match(endAction)) {
      yield fork(retryUntilSettled, revokeToken, yield select(selectToken))
    }
    yield call(endSession, endAction)
  }
}
