import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { buildAppLink } from '@takesheet/common/links.js'

import { selectIsLibraryCurrent } from '#core/library/index.js'
import {
  getAlbumPath, getTrackPath, getTrackStack, LIBRARY_PATH, selectNavigationRequest
} from '#core/navigation/index.js'
import { selectToast } from '#core/toasts/index.js'
import { startAppSuite } from '#test/helpers/app/index.js'
import { createUploadingTake } from '#test/helpers/server/index.js'

const { startOwnerApp } = await startAppSuite()

function emitLink (app, type, id) {
  app.services.controls.emitLink(buildAppLink(type, id))
}

function getRequestedPaths (app) {
  return app.selectState(selectNavigationRequest).argument
}

test('opens a stored track above its album', async () => {
  const { app, track } = await startOwnerApp()

  emitLink(app, 'tracks', track.id)

  assert.deepEqual(getRequestedPaths(app), getTrackStack(track))
})

for (const [type, getPath] of [['albums', getAlbumPath], ['tracks', getTrackPath]]) {
  test(`opens the page of an unknown id in ${type} while the library syncs`, async () => {
    const { app } = await startOwnerApp()
    const id = randomUUID()

    emitLink(app, type, id)

    assert.deepEqual(getRequestedPaths(app), [LIBRARY_PATH, getPath(id)])
    assert.equal(app.selectState(selectIsLibraryCurrent), false)
  })
}

test('opens a stored take without a toast', async () => {
  const { app, track, take } = await startOwnerApp(createUploadingTake)

  emitLink(app, 'takes', take.id)

  assert.deepEqual(getRequestedPaths(app), getTrackStack(track))
  assert.equal(app.selectState(selectToast), null)
})

test('shows a toast while it looks for an unknown take', async () => {
  const { app } = await startOwnerApp()

  emitLink(app, 'takes', randomUUID())

  assert.equal(app.selectState(selectToast).messageKey, 'track.openingTake')
})

test('reports a take that the server does not have', async () => {
  const { app } = await startOwnerApp()

  emitLink(app, 'takes', randomUUID())
  await app.waitForSync()

  assert.equal(app.selectState(selectToast).messageKey[0], 'errors.not_found')
})
