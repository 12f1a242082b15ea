import { LINK_TOKEN_LENGTH, parsePastedText } from '@takesheet/common/links.js'
import { all, call, put, select, takeLeading } from 'redux-saga/effects'

import { ApiError } from '#core/api/index.js'
import { sendRequest } from '#core/api/sagas.js'
import { selectPreference, setPreferences } from '#core/preferences/index.js'
import { selectLanguage } from '#core/profile/index.js'
import { selectToken, startSession } from '#core/session/index.js'
import { showToast } from '#core/toasts/index.js'
import { takeOperation } from '#core/utils/operations.js'
import { getService } from '#core/utils/saga-effects.js'

import {
  failCodeAttempt, selectRecipientEmail, sendSignInEmail, setRecipientEmail, signInWithCode,
  signInWithPlatform, startCodeAttempt
} from './slice.js'

/** The pending invite token or seat code. An overlong one would make the server refuse sign-in. */
function selectInviteToken (state) {
  const id = selectPreference(state, 'pendingLink')?.id
  return id?.length <= LINK_TOKEN_LENGTH ? id : null
}

function * postWithInvite (path, fields) {
  const body = { ...fields, inviteToken: yield select(selectInviteToken) }
  return yield call(sendRequest, { method: 'POST', path, body })
}

function * acceptSession ({ token, user, pendingInviteToken }) {
  // A link and a platform sign-in can overlap. The first to finish wins.
  if (yield select(selectToken)) return

  // The server remembers the invite when the email was requested on another device.
  const pendingLink = (yield select(selectPreference, 'pendingLink')) ??
    parsePastedText(pendingInviteToken ?? '', 'invite')
  yield put(setPreferences({ pendingLink }))
  yield put(startSession({ token, user }))
}

function * requestSignInEmail (email) {
  yield call(postWithInvite, '/auth/magic-links', { email, locale: yield select(selectLanguage) })
  yield put(setRecipientEmail(email))
}

function * redeemCode ({ payload: code }) {
  const recipientEmail = yield select(selectRecipientEmail)
  yield put(startCodeAttempt(code))
  try {
    const session = yield call(postWithInvite, '/auth/sessions', { signInCode: code })
    yield call(acceptSession, session)
    // Anyone can send a sign-in link, so an account that was not asked for here is named.
    const { email } = session.user
    if (email !== recipientEmail) {
      yield put(showToast({ messageKey: 'signIn.signedInAs', values: { email } }))
    }
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    yield put(failCodeAttempt({ code, errorCode: error.code }))
  }
}

function * redeemPlatformCredential () {
  const identity = yield call(getService, 'identity')
  const { nonce } = yield call(sendRequest, { method: 'POST', path: '/auth/nonces', body: {} })
  const credential = yield call(identity.requestCredential, nonce)
  if (!credential) return

  const displayName = credential.displayName ??
    (yield select(selectPreference, 'platformDisplayName'))
  yield put(setPreferences({ platformDisplayName: displayName }))
  const fields = { ...credential, provider: identity.provider, nonce, displayName }
  const session = yield call(postWithInvite, '/auth/platform-sessions', fields)
  yield put(setPreferences({ platformDisplayName: null }))
  yield call(acceptSession, session)
}

export function * watchSignIn () {
  yield all([
    takeOperation(sendSignInEmail, requestSignInEmail),
    takeOperation(signInWithPlatform, redeemPlatformCredential),
    // A code works once, so a link that is delivered twice must be sent once.
    takeLeading(signInWithCode.match, redeemCode)
  ])
}
