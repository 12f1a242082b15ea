import {
  call, cancelled, delay, getContext, put, race, select, take as takeAction
} from 'redux-saga/effects'

import { retryRequests, selectIsOnline, setOnline } from '#core/device/index.js'
import { expireSession, removeLocalAccount, selectToken } from '#core/session/index.js'

import { ApiError, isRefusal } from './api-error.js'
import { buildAuthorizationHeaders, sendHttpRequest } from './client.js'

const MIN_RETRY_DELAY_MS = 500
const MAX_RETRY_DELAY_MS = 30_000
/** For large bodies, because on Android a timeout covers the whole transfer. */
export const TRANSFER_TIMEOUT_MS = 180_000

function * reportOnline (isOnline) {
  if (isOnline !== (yield select(selectIsOnline))) yield put(setOnline(isOnline))
}

/** Sends `request` (see `sendHttpRequest`) as the signed-in user. Cancelling aborts it. */
export function * sendRequest (request) {
  const { serverUrl } = yield getContext('services')
  const token = yield select(selectToken)
  const abortController = new AbortController()
  try {
    const data = yield call(sendHttpRequest, { serverUrl, token }, request, abortController.signal)
    yield call(reportOnline, true)
    return data
  } catch (error) {
    yield call(reportOnline, error.code !== 'offline')
    // A late response must not end the session of another account that has signed in since.
    const isCurrentToken = Boolean(token) && token === (yield select(selectToken))
    if (isCurrentToken && error.code === 'unauthorized') {
      yield put(error.details.isAccountDeleted ? removeLocalAccount() : expireSession())
    }
    throw error
  } finally {
    if (yield cancelled()) abortController.abort()
  }
}

/** Sends `request` with `bytes`, a Uint8Array that spans its whole buffer, as the body. */
export function * sendBytes (request, bytes) {
  return yield call(sendRequest, {
    ...request,
    body: bytes.buffer,
    headers: { ...request.headers, 'Content-Type': 'application/octet-stream' },
    timeoutMs: TRANSFER_TIMEOUT_MS
  })
}

/** Downloads the API's `path` to `filePath`, which exists only once the download is complete. */
export function * downloadFile ({ path, filePath }) {
  const { fileSystem, serverUrl } = yield getContext('services')
  const headers = buildAuthorizationHeaders(yield select(selectToken))
  const abortController = new AbortController()
  const { signal } = abortController
  const download = { url: serverUrl + path, headers, path: filePath, signal }
  try {
    const { statusCode } = yield fileSystem.downloadFile(download).catch(error => {
      throw new ApiError({ code: 'offline', message: `GET ${path} failed: ${error.message}` })
    })
    if (statusCode !== 200) {
      const message = `GET ${path} returned status ${statusCode}`
      throw new ApiError({ code: 'download_failed', message, status: statusCode })
    }
  } finally {
    if (yield cancelled()) abortController.abort()
  }
}

/** Waits for a jittered exponential backoff, or until `retryRequests` is dispatched. */
export function * waitBeforeRetry (failureCount) {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS)
  yield race([delay(maxDelayMs * (1 + Math.random()) / 2), takeAction(retryRequests.match)])
}

/** Calls `saga` until it succeeds. Throws a refusal, and any error that is not an ApiError. */
export function * retryUntilSettled (saga, ...sagaArguments) {
  for (let failureCount = 1; ; failureCount++) {
    try {
      return yield call(saga, ...sagaArguments)
    } catch (error) {
      if (!(error instanceof ApiError) || isRefusal(error)) throw error
    }
    yield call(waitBeforeRetry, failureCount)
  }
}
