import { call, put } from 'redux-saga/effects'

import { sendRequest } from '#core/api/sagas.js'
import { removeLocalAccount } from '#core/session/index.js'
import { takeOperation } from '#core/utils/operations.js'

import { deleteAccount } from './actions.js'

function * eraseAccount () {
  yield call(sendRequest, { method: 'DELETE', path: '/me' })
  yield put(removeLocalAccount())
}

export function * watchAccount () {
  yield takeOperation(deleteAccount, eraseAccount)
}
