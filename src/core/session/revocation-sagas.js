// A sign-out needs no connection, so its token is stored until the server has revoked it.
import { createAction } from '@reduxjs/toolkit'
import { actionChannel, call, fork, getContext, take as takeAction } from 'redux-saga/effects'

import { sendHttpRequest } from '#core/api/client.js'
import { isRefusal } from '#core/api/index.js'
import { retryUntilSettled } from '#core/api/sagas.js'

import { ENDED_TOKENS_SECRET_NAME, loadSecret, saveSecret } from './secrets.js'

/** Payload: a session token. */
export const revokeToken = createAction('session/revokeToken')

function * saveEndedTokens (endedTokens) {
  try {
    yield call(saveSecret, ENDED_TOKENS_SECRET_NAME, endedTokens.size > 0 ? [...endedTokens] : null)
  } catch (error) {
    console.warn(`writing the secret ${ENDED_TOKENS_SECRET_NAME} failed: ${error.message}`)
  }
}

function * deleteServerSession (token) {
  const { serverUrl } = yield getContext('services')
  const request = { method: 'DELETE', path: '/auth/sessions/current' }
  try {
    yield call(sendHttpRequest, { serverUrl, token }, request)
  } catch (error) {
    if (isRefusal(error)) console.warn(`revoking the session token failed: ${error.message}`)
    else if (error.code !== 'unauthorized') throw error
  }
}

function * completeRevocation (endedTokens, token) {
  yield call(retryUntilSettled, deleteServerSession, token)
  endedTokens.delete(token)
  yield call(saveEndedTokens, endedTokens)
}

export function * watchRevocations () {
  const channel = yield actionChannel(revokeToken.match)
  const endedTokens = new Set(yield call(loadSecret, ENDED_TOKENS_SECRET_NAME))
  for (const token of endedTokens) yield fork(completeRevocation, endedTokens, token)

  while (true) {
    const { payload: token } = yield takeAction(channel)
    endedTokens.add(token)
    yield call(saveEndedTokens, endedTokens)
    yield fork(completeRevocation, endedTokens, token)
  }
}
