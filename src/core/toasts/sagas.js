import { call, put } from 'redux-saga/effects'

import { dismissToast, showToast } from './slice.js'

/** Shows `messageKey` in a toast for as long as `saga` runs. */
export function * callWithToast (messageKey, saga, ...sagaArguments) {
  const { payload: toast } = yield put(showToast({ messageKey, isPersistent: true }))
  try {
    yield call(saga, ...sagaArguments)
  } finally {
    yield put(dismissToast(toast.id))
  }
}
