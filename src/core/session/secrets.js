// The keychain holds the session, and the tokens that the server has yet to revoke.
import { call, select } from 'redux-saga/effects'

import { selectIsAppActive } from '#core/device/index.js'
import { decodeStoredValue, encodeStoredValue } from '#core/storage/index.js'
import { getService, waitForState } from '#core/utils/saga-effects.js'

export const SESSION_SECRET_NAME = 'session'
export const ENDED_TOKENS_SECRET_NAME = 'ended-tokens'

/** Returns null for a missing secret, and undefined where the keychain cannot be read. */
export function * loadSecret (name) {
  const keychain = yield call(getService, 'keychain')
  try {
    return decodeStoredValue(yield call(keychain.readSecret, name), `the secret ${name}`)
  } catch (error) {
    console.warn(`reading the secret ${name} failed: ${error.message}`)
  }
  if (yield select(selectIsAppActive)) return undefined

  // iOS can launch the app in the background before the first unlock, with the keychain locked.
  yield call(waitForState, selectIsAppActive)
  return yield call(loadSecret, name)
}

/** A `value` of null removes the secret. */
export function * saveSecret (name, value) {
  const keychain = yield call(getService, 'keychain')
  if (value === null) yield call(keychain.removeSecret, name)
  else yield call(keychain.writeSecret, name, encodeStoredValue(value))
}
