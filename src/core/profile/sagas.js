import { call, put } from 'redux-saga/effects'

import { pickImage } from '#core/images/sagas.js'
import { takeOperation } from '#core/utils/operations.js'

import { pickAvatar } from './actions.js'
import { setAvatar } from './mutations.js'

function * enqueuePickedAvatar () {
  const imagePath = yield call(pickImage)
  if (imagePath) yield put(setAvatar({ imagePath }))
}

export function * watchProfile () {
  yield takeOperation(pickAvatar, enqueuePickedAvatar)
}
