import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  pausePlayback, playAlbum, selectLoop, setLoop, showTake, switchTake
} from '#core/player/index.js'
import { startAppSuite, waitForStorage } from '#test/helpers/app/index.js'
import { createReadyTake, uploadTake } from '#test/helpers/server/index.js'

const LOOP = { startMs: 1000, endMs: 2000 }

const { testServer, startApp } = await startAppSuite()
const owner = await createReadyTake(testServer, { durationMs: 3000 })
const { client, album, track, take: olderTake } = owner
const mainTake = await uploadTake(client, { trackId: track.id, name: 'Take 2', durationMs: 5000 })

async function startWithLoop () {
  const app = await startApp(owner)
  app.dispatch(showTake({ takeId: mainTake.id }))
  app.dispatch(setLoop(LOOP))
  return app
}

test('each take retains its own loop', async () => {
  const app = await startWithLoop()

  const loops = [olderTake, mainTake].map(take => {
    app.dispatch(switchTake(take.id))
    return app.selectState(selectLoop)
  })

  assert.deepEqual(loops, [null, LOOP])
})

test('a loop persists across a restart', async () => {
  const app = await startWithLoop()
  await waitForStorage()

  await app.restartApp()
  app.dispatch(showTake({ takeId: mainTake.id }))

  assert.deepEqual(app.selectState(selectLoop), LOOP)
})

test('an album plays a take without its loop', async () => {
  const app = await startWithLoop()

  app.dispatch(playAlbum({ albumId: album.id }))

  assert.equal(app.selectState(selectLoop), null)
})

test('a take still has its loop after the album has played it', async () => {
  const app = await startWithLoop()
  app.dispatch(playAlbum({ albumId: album.id }))
  app.dispatch(pausePlayback())

  app.dispatch(switchTake(olderTake.id))
  app.dispatch(switchTake(mainTake.id))

  assert.deepEqual(app.selectState(selectLoop), LOOP)
})
