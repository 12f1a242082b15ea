// Runs the app's real store and sagas, without views, on fake services against a test server.
import { selectIsOnline } from '#core/device/index.js'
import { selectIsLibraryCurrent } from '#core/library/index.js'
import { selectPendingEdits } from '#core/queue/index.js'
import { selectSessionStatus, startSession } from '#core/session/index.js'
import { createAppStore } from '#core/store.js'
import { waitUntil } from '#test/helpers/server/index.js'
import { createFakeServices } from '#test/helpers/services/index.js'

import { startFaultProxy } from './fault-proxy.js'

function selectIsSynced (state) {
  return selectIsOnline(state) && selectIsLibraryCurrent(state) &&
    selectPendingEdits(state).length === 0
}

/** Launches the app, signed in as `account` if given. `serviceOptions` go to the fakes. */
export async function startTestApp (testServer, account, serviceOptions) {
  const proxy = await startFaultProxy(testServer.baseUrl)
  const app = { proxy }
  let stopSagas

  function selectState (selector, ...selectorArguments) {
    return selector(app.store.getState(), ...selectorArguments)
  }

  function waitForState (selector, ...selectorArguments) {
    return waitUntil(selector.name || selector, () => selectState(selector, ...selectorArguments))
  }

  async function launchApp (services) {
    const { store, startSagas } = createAppStore(services)
    Object.assign(app, { store, services, dispatch: store.dispatch })
    stopSagas = startSagas()
    await waitForState(state => selectSessionStatus(state) !== 'loading')
  }

  /** Kills the app without letting it finish any write, runs `whileKilled`, and launches it. */
  async function restartApp (whileKilled) {
    const services = app.services.controls.restartApp()
    stopSagas()
    await whileKilled?.(services)
    await launchApp(services)
  }

  async function signInAs ({ token, user }) {
    app.dispatch(startSession({ token, user: JSON.parse(JSON.stringify(user)) }))
    await waitForState(state => selectSessionStatus(state) === 'signedIn')
  }

  function setConnected (isConnected) {
    proxy.isConnected = isConnected
    if (!isConnected) proxy.dropConnections()
    app.services.controls.setNetworkStatus({ isConnected })
  }

  function stopApp () {
    stopSagas()
    proxy.stopProxy()
  }

  Object.assign(app, { selectState, waitForState, restartApp, signInAs, setConnected, stopApp })
  app.waitForSync = () => waitForState(selectIsSynced)

  await launchApp(createFakeServices({ serverUrl: proxy.url, ...serviceOptions }))
  if (account) {
    await signInAs(account)
    await app.waitForSync()
  }
  return app
}
