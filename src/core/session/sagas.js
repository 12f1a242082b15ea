import {
  all, call, getContext, put, race, select, setContext, take as takeAction
} from 'redux-saga/effects'

import { selectIsRecorderBusy } from '#core/recorder/index.js'
import { CACHE_DIRECTORY, createAccountStorage } from '#core/storage/index.js'
import { loadStoredData, saveUnsentWork } from '#core/storage/sagas.js'
import { getService, superviseSaga, waitForState, watchState } from '#core/utils/saga-effects.js'

import { revokeToken } from './revocation-sagas.js'
import { SESSION_SECRET_NAME, loadSecret, saveSecret } from './secrets.js'
import {
  activateSession, clearSession, expireSession, isSessionEndAction, removeLocalAccount,
  selectConfirmedUser, selectToken, signOut, startSession
} from './slice.js'

function * restoreSession () {
  const fileSystem = yield call(getService, 'fileSystem')
  const session = yield call(loadSecret, SESSION_SECRET_NAME)
  yield put(session ? startSession(session) : clearSession())
  // The app can be killed during a sign-out. An unreadable keychain may still hold a session.
  if (session === null) yield call(fileSystem.removePath, CACHE_DIRECTORY)
}

function * saveSession (user) {
  yield call(saveSecret, SESSION_SECRET_NAME, { token: yield select(selectToken), user })
}

function * watchSessionUser () {
  yield call(watchState, selectConfirmedUser, saveSession)
}

function * waitForSessionEnd () {
  const action = yield takeAction(isSessionEndAction)
  yield call(waitForState, state => !selectIsRecorderBusy(state))
  return action
}

function * endSession (action) {
  const storage = yield getContext('storage')
  const { email } = yield select(selectConfirmedUser)

  if (signOut.match(action)) yield put(revokeToken(yield select(selectToken)))
  yield call(saveSecret, SESSION_SECRET_NAME, null)
  // The cache goes first, because on a full disk the unsent work needs its space.
  try {
    yield call(storage.removeCache)
  } finally {
    yield call(removeLocalAccount.match(action) ? storage.removeUnsentWork : saveUnsentWork)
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
    yield call(loadStoredData, loadAccountData)

    const sagaEffects = [watchSessionUser, ...accountSagas].map(saga => call(superviseSaga, saga))
    const [endAction] = yield race([
      call(waitForSessionEnd),
      all([...sagaEffects, put(activateSession())])
    ])
    yield call(endSession, endAction)
  }
}
