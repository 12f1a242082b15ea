import assert from 'node:assert/strict'
import { afterEach, beforeEach, describe, mock, test } from 'node:test'
import { setImmediate as flushPromises } from 'node:timers/promises'

import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'

import { setAppActive, setLanguageTags } from '#core/device/index.js'
import { loadAlbums, removeAlbum } from '#core/library/index.js'
import { reduceRootState } from '#core/reducers.js'
import { activateSession, clearSession, startSession } from '#core/session/index.js'
import { STALL_TIMEOUT_MS } from '#core/system-integration/background-upload-sagas.js'
import { watchSystemIntegration } from '#core/system-integration/sagas.js'
import { PUBLISH_DELAY_MS } from '#core/system-integration/snapshot-sagas.js'
import {
  addUploadRecord, setUploadFailure, setUploadProgress, updateUploadRecord
} from '#core/uploads/index.js'
import { buildUploadRecord } from '#core/uploads/upload-record.js'
import { buildAlbum, i18n, USER_ID } from '#test/helpers/native/snapshot-fixtures.js'
import { createFakeServices } from '#test/helpers/services/index.js'

let services, store, sagaTask

beforeEach(() => {
  mock.timers.enable({ apis: ['setTimeout'] })
  services = createFakeServices()
  for (const name of Object.keys(services.systemIntegration)) {
    mock.method(services.systemIntegration, name)
  }
  const sagaMiddleware = createSagaMiddleware({ context: { services, i18n } })
  store = configureStore({ reducer: reduceRootState, middleware: () => [sagaMiddleware] })
  sagaTask = sagaMiddleware.run(watchSystemIntegration)
})

afterEach(() => {
  sagaTask.cancel()
  mock.reset()
})

async function dispatchActions (...actions) {
  for (const action of actions) {
    store.dispatch(action)
    await flushPromises()
  }
}

async function advanceTime (durationMs) {
  mock.timers.tick(durationMs)
  await flushPromises()
}

async function signIn () {
  await dispatchActions(
    startSession({ token: 'token', user: { id: USER_ID } }),
    loadAlbums({ demos: buildAlbum('demos') }),
    activateSession()
  )
  await advanceTime(PUBLISH_DELAY_MS)
}

function listArguments (methodName) {
  return services.systemIntegration[methodName].mock.calls.map(call => call.arguments[0])
}

describe('the snapshot', () => {
  test('is not published while the session loads', async () => {
    await advanceTime(PUBLISH_DELAY_MS)

    assert.equal(services.device.systemSnapshot, null)
  })

  test('lists the tracks after sign-in', async () => {
    await signIn()

    assert.equal(services.device.systemSnapshot.searchItems[0].title, 'Track 1')
  })

  test("drops a removed album's tracks", async () => {
    await signIn()

    await dispatchActions(removeAlbum('demos'))
    await advanceTime(PUBLISH_DELAY_MS)

    assert.deepEqual(services.device.systemSnapshot.searchItems, [])
  })

  test('follows only the last of several quick language changes', async () => {
    await signIn()

    await dispatchActions(setLanguageTags(['es']), setLanguageTags(['et']))
    await advanceTime(PUBLISH_DELAY_MS)

    const titles = listArguments('publishSnapshot').map(snapshot => snapshot.shortcuts[0].title)
    assert.deepEqual(titles, ['Record a take', 'Salvesta võte'])
  })

  test('is not published again when it is unchanged', async () => {
    await signIn()

    await dispatchActions(loadAlbums({ demos: buildAlbum('demos') }))
    await advanceTime(PUBLISH_DELAY_MS)

    assert.equal(listArguments('publishSnapshot').length, 1)
  })

  test('is published without delay when the app leaves the foreground', async () => {
    await signIn()

    await dispatchActions(removeAlbum('demos'), setAppActive(false))

    assert.deepEqual(services.device.systemSnapshot.searchItems, [])
  })

  test('holds nothing of the account immediately after sign-out', async () => {
    await signIn()

    await dispatchActions(clearSession())

    assert.doesNotMatch(JSON.stringify(services.device.systemSnapshot), /demos|launchToken/)
  })

  test('is published at the next change after a failure', async () => {
    mock.method(console, 'warn', () => {})
    services.systemIntegration.publishSnapshot.mock.mockImplementationOnce(
      () => Promise.reject(new Error('the disk is full'))
    )
    await signIn()

    await dispatchActions(loadAlbums({ demos: buildAlbum('demos') }))
    await advanceTime(PUBLISH_DELAY_MS)

    assert.equal(services.device.systemSnapshot.searchItems.length, 1)
  })
})

describe('the background upload', () => {
  const id = 'take-id'
  const keepAction = addUploadRecord(buildUploadRecord({ id, stage: 'kept' }))

  test('does not begin for a draft', async () => {
    await dispatchActions(addUploadRecord(buildUploadRecord({ id })))

    assert.equal(services.device.isUploadingInBackground, false)
  })

  test('begins when a take is kept', async () => {
    await dispatchActions(keepAction)

    assert.equal(services.device.isUploadingInBackground, true)
  })

  test('is renewed when the app returns to the foreground', async () => {
    await dispatchActions(keepAction, setAppActive(false), setAppActive(true))

    assert.equal(listArguments('beginBackgroundUpload').length, 2)
  })

  test('ends without waiting takes once the source is sent', async () => {
    await dispatchActions(keepAction, updateUploadRecord({ id, changes: { stage: 'sent' } }))

    assert.deepEqual(listArguments('endBackgroundUpload'), [{ hasWaitingTakes: false }])
  })

  test('ends with waiting takes when the server refuses the take', async () => {
    const refusal = setUploadFailure({ id, errorCode: 'quota_exceeded', isRefused: true })

    await dispatchActions(keepAction, refusal)

    assert.deepEqual(listArguments('endBackgroundUpload'), [{ hasWaitingTakes: true }])
  })

  test('ends with waiting takes after a stall in the background', async () => {
    await dispatchActions(keepAction, setAppActive(false))

    await advanceTime(STALL_TIMEOUT_MS)

    assert.deepEqual(listArguments('endBackgroundUpload'), [{ hasWaitingTakes: true }])
  })

  test('continues past the stall timeout while chunks are sent', async () => {
    await dispatchActions(keepAction, setAppActive(false))

    await advanceTime(STALL_TIMEOUT_MS - 1)
    await dispatchActions(setUploadProgress({ id, progress: 0.5 }))
    await advanceTime(STALL_TIMEOUT_MS - 1)

    assert.equal(services.device.isUploadingInBackground, true)
  })

  test('ends at sign-out', async () => {
    await dispatchActions(keepAction, clearSession())

    assert.deepEqual(listArguments('endBackgroundUpload'), [{ hasWaitingTakes: false }])
  })
})
