import { call, put, takeEvery } from 'redux-saga/effects'

import { ApiError } from '#core/api/index.js'
import { showErrorToast } from '#core/toasts/index.js'

function * runWorker (worker, payload) {
  try {
    return { result: yield call(worker, payload) }
  } catch (error) {
    if (error instanceof ApiError) return { errorCode: error.code }
    console.error(`${worker.name} failed`, error)
    return { errorCode: 'unexpected' }
  }
}

/**
 * Runs `worker(payload)` for each action, for work that is not queued, such as sign-in. The outcome
 * is `{ result }` or `{ errorCode }` and goes to `meta.onSettled`, which `useOperation` sets.
 * Without that callback, a failure shows a toast.
 */
export function takeOperation (actionCreator, worker) {
  return takeEvery(actionCreator.match, function * runOperation ({ payload, meta }) {
    const outcome = yield call(runWorker, worker, payload)
    if (meta?.onSettled) {
      meta.onSettled(outcome)
    } else if (outcome.errorCode) {
      yield put(showErrorToast(outcome.errorCode))
    }
  })
}
