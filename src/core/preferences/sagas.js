import { call, put, select, takeEvery } from 'redux-saga/effects'

import { decodeStoredValue, encodeStoredValue } from '#core/storage/index.js'
import { getService } from '#core/utils/saga-effects.js'

import { selectPreferences, setPreferences } from './slice.js'

const PREFERENCES_KEY = 'uiPrefs'

export function * loadPreferences () {
  const keyValueStorage = yield call(getService, 'keyValueStorage')
  const text = yield call(keyValueStorage.readValue, PREFERENCES_KEY)
  yield put(setPreferences(decodeStoredValue(text, PREFERENCES_KEY)))
}

function * savePreferences () {
  const keyValueStorage = yield call(getService, 'keyValueStorage')
  const text = encodeStoredValue(yield select(selectPreferences))
  yield call(keyValueStorage.writeValue, PREFERENCES_KEY, text)
}

export function * watchPreferences () {
  yield takeEvery(setPreferences.match, savePreferences)
}
