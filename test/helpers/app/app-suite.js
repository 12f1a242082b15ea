import { afterEach } from 'node:test'
import { setImmediate as waitForEventLoop } from 'node:timers/promises'

import { createUserWithTrack, setUpServer } from '#test/helpers/server/index.js'

import { startTestApp } from './test-app.js'

/** Sets up the server for the test file. Each app from `startApp` stops after its test. */
export async function startAppSuite () {
  const testServer = await setUpServer()
  const apps = []
  afterEach(() => apps.splice(0).forEach(app => app.stopApp()))

  async function startApp (account, serviceOptions) {
    const app = await startTestApp(testServer, account, serviceOptions)
    apps.push(app)
    return app
  }

  /** Returns what the fixture `createOwner` returns, and that user's `app`. */
  async function startOwnerApp (createOwner = createUserWithTrack) {
    const owner = await createOwner(testServer)
    return { ...owner, app: await startApp(owner) }
  }

  return { testServer, startApp, startOwnerApp }
}

/** The fakes' storage settles within one turn of the event loop. */
export function waitForStorage () {
  return waitForEventLoop()
}

/** Dispatches the action of an operation, and returns its `{ result }` or `{ errorCode }`. */
export function runOperation (app, action) {
  return new Promise(resolve => app.dispatch({ ...action, meta: { onSettled: resolve } }))
}
