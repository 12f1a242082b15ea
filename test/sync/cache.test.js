import assert from 'node:assert/strict'
import { test } from 'node:test'

import sharp from 'sharp'

import { pickCover } from '#core/albums/index.js'
import { selectCommentThreads } from '#core/comments/index.js'
import {
  clearDownloads, downloadAlbum, requestDownloads, selectTotalCachedByteCount,
  selectDownloadReasons, selectIsTakeCached
} from '#core/downloads/index.js'
import { selectImageUri } from '#core/images/index.js'
import { selectAlbum } from '#core/library/index.js'
import { selectSessionStatus, signOut } from '#core/session/index.js'
import { selectTakeDetails, setOpenTake } from '#core/take-data/index.js'
import { selectToast } from '#core/toasts/index.js'
import { selectUploadRecord } from '#core/uploads/index.js'
import { failRequests, keepTake, startAppSuite, waitForStorage } from '#test/helpers/app/index.js'
import {
  createComment, createMember, createReadyTake, createUserWithTrack, waitUntil
} from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()

const owner = await createReadyTake(testServer)
const { album, track, take } = owner
await createComment(owner.client, { takeId: take.id })

async function startMemberApp () {
  const member = await createMember(testServer, owner)
  return Object.assign(await startApp(member), { user: member.user })
}

async function startAppWithCachedTake () {
  const app = await startMemberApp()
  app.dispatch(downloadAlbum(album.id))
  await app.waitForState(selectIsTakeCached, take.id)
  return app
}

function listCachePaths (app) {
  return app.services.controls.listPaths().filter(path => path.startsWith('cache/'))
}

async function leaveTakeWhileDownloading ({ isCellular }) {
  const app = await startMemberApp()
  app.services.controls.setNetworkStatus({ isCellular })
  app.proxy.chooseFault = failRequests(/\/stream/, 'noResponse')
  app.dispatch(setOpenTake(take.id))
  app.dispatch(requestDownloads({ takeIds: [take.id], reason: 'playback' }))
  app.dispatch(setOpenTake(null))
  return app.selectState(selectDownloadReasons)
}

test('opens a downloaded take offline with its peaks and comments', async () => {
  const app = await startAppWithCachedTake()
  app.setConnected(false)
  await app.restartApp()

  app.dispatch(setOpenTake(take.id))

  assert.equal((await app.waitForState(selectTakeDetails, take.id)).peaks.length, 1000)
  assert.equal(app.selectState(selectCommentThreads, take.id).length, 1)
  assert.ok(app.selectState(selectIsTakeCached, take.id))
})

test('does not count an interrupted download as cached', async () => {
  const app = await startMemberApp()
  app.proxy.chooseFault = failRequests(/\/stream/, 'noResponse')
  app.dispatch(downloadAlbum(album.id))
  await waitUntil('the download', () => app.proxy.requestLines.some(line => /stream/.test(line)))

  await app.restartApp()

  assert.equal(app.selectState(selectIsTakeCached, take.id), false)
})

test('continues an album download after a restart', async () => {
  const app = await startMemberApp()
  app.setConnected(false)
  app.dispatch(downloadAlbum(album.id))
  await waitForStorage()

  await app.restartApp()
  app.setConnected(true)

  assert.ok(await app.waitForState(selectIsTakeCached, take.id))
})

test('downloads a take again when the response is not its audio', async () => {
  const app = await startMemberApp()
  const portalPage = { status: 200, body: '<html>Hotel Wi-Fi</html>' }
  app.proxy.chooseFault = failRequests(/\/stream/, portalPage, { faultCount: 1 })

  app.dispatch(downloadAlbum(album.id))

  assert.equal(await app.waitForState(selectTotalCachedByteCount), take.aacByteCount)
})

test('cancels a running download when the user loses its album', async () => {
  const app = await startMemberApp()
  app.proxy.chooseFault = failRequests(/\/stream/, 'noResponse')
  app.dispatch(downloadAlbum(album.id))
  await waitUntil('the download', () => app.proxy.requestLines.some(line => /stream/.test(line)))

  await owner.client.delete(`/albums/${album.id}/members/${app.user.id}`)

  assert.ok(await app.waitForState(state => !selectDownloadReasons(state)[take.id]))
})

test('cancels the download of a take that is left on cellular', async () => {
  const reasons = await leaveTakeWhileDownloading({ isCellular: true })

  assert.deepEqual(reasons, {})
})

test('continues the download of a take that is left on Wi-Fi', async () => {
  const reasons = await leaveTakeWhileDownloading({ isCellular: false })

  assert.deepEqual(reasons, { [take.id]: 'playback' })
})

test('stops caching before the phone is full', async () => {
  const app = await startMemberApp()
  app.services.controls.setFreeByteCount(100_000_000)

  app.dispatch(downloadAlbum(album.id))

  assert.equal((await app.waitForState(selectToast)).messageKey[0], 'errors.phone_storage_full')
  assert.equal(app.selectState(selectIsTakeCached, take.id), false)
})

test('replaces the source of an uploaded take with its cached AAC copy', async () => {
  const uploader = await createUserWithTrack(testServer)
  const app = await startApp(uploader)

  const { id, filePath } = keepTake(app, uploader.track)
  await app.waitForState(state => !selectUploadRecord(state, id))

  assert.ok(app.selectState(selectIsTakeCached, id))
  assert.ok(!app.services.controls.listPaths().includes(filePath))
})

test('leaves an unsent take when the cache is cleared', async () => {
  const app = await startAppWithCachedTake()
  app.setConnected(false)
  const { filePath } = keepTake(app, track)

  app.dispatch(clearDownloads())
  await waitForStorage()

  const audioPaths = app.services.controls.listPaths().filter(path => !path.endsWith('.json'))
  assert.deepEqual(audioPaths, [filePath])
})

test('removes the cached audio and data of an album that the user has lost', async () => {
  const app = await startAppWithCachedTake()

  await owner.client.delete(`/albums/${album.id}/members/${app.user.id}`)
  await app.waitForState(state => !selectIsTakeCached(state, take.id))
  await waitForStorage()

  const isOfAlbum = path => path.includes(album.id) || path.includes(take.id)
  assert.deepEqual(listCachePaths(app).filter(isOfAlbum), [])
})

test('removes the cache at sign-out', async () => {
  const app = await startAppWithCachedTake()

  app.dispatch(signOut())
  await app.waitForState(state => selectSessionStatus(state) === 'signedOut')

  assert.deepEqual(listCachePaths(app), [])
})

test('shows a cover that another member picked, offline after a restart', async () => {
  const [pickingApp, app] = [await startMemberApp(), await startMemberApp()]
  const create = { width: 8, height: 8, channels: 3, background: 'red' }
  pickingApp.services.device.pickedImageBytes = await sharp({ create }).png().toBuffer()
  function selectCoverUri (state) {
    return selectImageUri(state, selectAlbum(state, album.id).coverUrl)
  }
  pickingApp.dispatch(pickCover(album.id))
  await app.waitForState(selectCoverUri)
  app.setConnected(false)

  await app.restartApp()

  assert.match(app.selectState(selectCoverUri), /^file:.*\.jpg$/)
})
