import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'

import { createI18n } from './i18n.js'
import { reduceRootState } from './reducers.js'
import { runRootSaga } from './sagas.js'

/** Creates the store and starts its sagas. `stopSagas` ends them and closes their connections. */
export function createAppStore (services) {
  const i18n = createI18n()
  const sagaMiddleware = createSagaMiddleware({ context: { services, i18n } })
  const store = configureStore({ reducer: reduceRootState, middleware: () => [sagaMiddleware] })
  const rootTask = sagaMiddleware.run(runRootSaga)
  return { store, i18n, stopSagas: () => rootTask.cancel() }
}
