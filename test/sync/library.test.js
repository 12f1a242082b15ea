import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '@takesheet/common/time.js'
import axios from 'axios'

import { retryRequests } from '#core/device/index.js'
import { selectAlbum, selectTake } from '#core/library/index.js'
import { startAppSuite } from '#test/helpers/app/index.js'
import { createUploadingTake } from '#test/helpers/server/index.js'

const { startOwnerApp } = await startAppSuite()

test('loads an album whose snapshot needs a minute to arrive', async context => {
  const { app, client, album } = await startOwnerApp()
  const interceptorId = axios.interceptors.request.use(config => {
    if (config.url === `/albums/${album.id}` && config.timeout < MINUTE_MS) {
      throw new Error(`timeout of ${config.timeout} ms exceeded`)
    }
    return config
  })
  context.after(() => axios.interceptors.request.eject(interceptorId))

  await client.patch(`/albums/${album.id}`, { title: 'Spring EP' })

  assert.ok(await app.waitForState(state => selectAlbum(state, album.id).title === 'Spring EP'))
})

test('shows the stored library on a cold start without a connection', async () => {
  const { app, take } = await startOwnerApp(createUploadingTake)
  app.setConnected(false)

  await app.restartApp()

  assert.equal(app.selectState(selectTake, take.id).name, take.name)
})

test('catches up after a reconnect', async () => {
  const { app, client, album } = await startOwnerApp()
  app.setConnected(false)
  await client.patch(`/albums/${album.id}`, { title: 'Spring EP' })

  app.setConnected(true)
  await app.waitForSync()

  assert.equal(app.selectState(selectAlbum, album.id).title, 'Spring EP')
})

test('fetches no album when nothing has changed', async () => {
  const { app } = await startOwnerApp()
  app.proxy.requestLines.length = 0

  app.dispatch(retryRequests())
  await app.waitForSync()

  assert.deepEqual(app.proxy.requestLines.filter(line => line.startsWith('GET /albums/')), [])
})

test('keeps the identity of a take that a snapshot did not change', async () => {
  const { app, client, album, take } = await startOwnerApp(createUploadingTake)
  const takeBefore = app.selectState(selectTake, take.id)

  await client.patch(`/albums/${album.id}`, { title: 'Spring EP' })
  await app.waitForState(state => selectAlbum(state, album.id).title === 'Spring EP')

  assert.equal(app.selectState(selectTake, take.id), takeBefore)
})
