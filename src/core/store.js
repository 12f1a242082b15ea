import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'

import { createI18n } from './i18n.js'
import { reduceRootState } from './reducers.js'
import { runRootSaga } from './sagas.js'

export function createAppStore (services) {
  const i18n = createI18n()
  const sagaMiddleware = createSagaMiddleware({ context: { services, i18n } })
  const store = configureStore({ reducer: reduceRootState, middleware: () => [sagaMiddleware] })

  /** Returns the function that stops the sagas and closes their connections. */
  function startSagas () {
    const rootTask = sagaMiddleware.run(runRootSaga)
    return () => rootTask.cancel()
  }

  return { store, i18n, startSagas }
}
