import { all, call } from 'redux-saga/effects'

import { superviseSaga } from '#core/utils/saga-effects.js'

import { watchBackgroundUpload } from './background-upload-sagas.js'
import { watchRecentListening } from './listening-sagas.js'
import { watchSystemSnapshot } from './snapshot-sagas.js'

/** Each part has its own supervisor, so that a widget's failure never ends a background upload. */
export function * watchSystemIntegration () {
  const sagas = [watchBackgroundUpload, watchRecentListening, watchSystemSnapshot]
  yield all(sagas.map(saga => call(superviseSaga, saga)))
}
