import assert from 'node:assert/strict'
import { test } from 'node:test'

import { renameAlbum } from '#core/albums/index.js'
import { retryRequests, selectIsStorageUnreadable } from '#core/device/index.js'
import { selectAlbum } from '#core/library/index.js'
import { selectMutations } from '#core/queue/index.js'
import { selectSessionStatus, signOut } from '#core/session/index.js'
import { selectDraftRecords } from '#core/uploads/index.js'
import { createSession } from '#server/auth/service.js'
import { addDraft, startAppSuite, waitForStorage } from '#test/helpers/app/index.js'
import { waitUntil } from '#test/helpers/server/index.js'

const { testServer, startOwnerApp } = await startAppSuite()

async function completeSignOut (app) {
  app.dispatch(signOut())
  await app.waitForState(state => selectSessionStatus(state) === 'signedOut')
}

function hasCachedFiles (app) {
  return app.services.controls.listPaths().some(path => path.startsWith('cache/'))
}

test('revokes the token of an offline sign-out after a restart', async () => {
  const { app, client } = await startOwnerApp()
  app.setConnected(false)
  await completeSignOut(app)
  await app.restartApp()

  app.setConnected(true)

  await waitUntil('an empty keychain', () => app.services.device.secrets.size === 0)
  assert.equal((await client.get('/me')).status, 401)
})

test('removes the cache at launch when the app was killed during sign-out', async () => {
  const { app } = await startOwnerApp()
  app.services.fileSystem.removePath = () => new Promise(() => {})
  app.dispatch(signOut())
  await waitForStorage()

  await app.restartApp()

  assert.equal(hasCachedFiles(app), false)
})

test('stores an edit at sign-out when the cache had filled the disk', async context => {
  context.mock.method(console, 'warn', () => {})
  const { app, user, album } = await startOwnerApp()
  const { keyValueStorage, device } = app.services
  context.mock.method(keyValueStorage, 'writeValue', async (key, text) => {
    if (hasCachedFiles(app)) throw new Error('database or disk is full')
    device.storedValues.set(key, text)
  })
  app.setConnected(false)
  app.dispatch(renameAlbum({ albumId: album.id, title: 'Spring EP' }))

  await completeSignOut(app)
  await app.signInAs(await createSession(testServer.database, { userId: user.id }))

  assert.equal(app.selectState(selectMutations).length, 1)
})

test('opens the library when the cache directory cannot be created', async context => {
  context.mock.method(console, 'warn', () => {})
  const { app, album } = await startOwnerApp()

  await app.restartApp(({ fileSystem }) => {
    fileSystem.makeDirectory = () => Promise.reject(new Error('ENOSPC'))
  })

  assert.ok(app.selectState(selectAlbum, album.id))
})

test('keeps the session after a background launch with a locked keychain', async context => {
  context.mock.method(console, 'warn', () => {})
  const { app } = await startOwnerApp()

  await app.restartApp(({ appState, keychain }) => {
    const readSecret = context.mock.method(keychain, 'readSecret', async () => {
      throw new Error('errSecInteractionNotAllowed')
    })
    appState.subscribeToActivity = listener => {
      listener(false)
      setImmediate(() => {
        readSecret.mock.restore()
        listener(true)
      })
      return () => {}
    }
  })

  assert.equal(app.selectState(selectSessionStatus), 'signedIn')
})

test('recovers a recording once when loading fails and is retried', async context => {
  context.mock.method(console, 'warn', () => {})
  const { app } = await startOwnerApp()
  const ioError = new Error('EIO')
  addDraft(app)
  // Loading removes an empty file, after it has recovered the one before.
  addDraft(app, { bytes: Buffer.alloc(0) })
  const restart = app.restartApp(({ device, fileSystem }) => {
    device.storedValues.clear()
    context.mock.method(fileSystem, 'removePath', () => Promise.reject(ioError), { times: 1 })
  })
  await app.waitForState(selectIsStorageUnreadable)

  app.dispatch(retryRequests())
  await restart

  assert.equal(app.selectState(selectDraftRecords).length, 1)
})
