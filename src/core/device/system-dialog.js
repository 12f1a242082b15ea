import { call, put } from 'redux-saga/effects'

import { setSystemDialogOpen } from './slice.js'

/** Calls `openDialog`, a service method that settles when its picker or share sheet has closed. */
export function * callSystemDialog (openDialog, argument) {
  yield put(setSystemDialogOpen(true))
  try {
    return yield call(openDialog, argument)
  } finally {
    yield put(setSystemDialogOpen(false))
  }
}
