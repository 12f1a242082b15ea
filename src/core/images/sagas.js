// An image URL is the server's path, or the local path of a picture that is still in the queue.
import { createSelector, isAnyOf } from '@reduxjs/toolkit'
import { MAX_IMAGE_BYTE_COUNT } from '@takesheet/common/limits.js'
import { all, call, getContext, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { ApiError } from '#core/api/index.js'
import { downloadFile } from '#core/api/sagas.js'
import { callSystemDialog } from '#core/device/system-dialog.js'
import { finishSync, selectAlbums } from '#core/library/index.js'
import { selectUser } from '#core/profile/index.js'
import { confirmMutation, discardMutation, rejectMutation } from '#core/queue/index.js'
import { showErrorToast } from '#core/toasts/index.js'
import { getService } from '#core/utils/saga-effects.js'

import { selectImageUri, setImageUris } from './slice.js'

const selectImageUrls = createSelector([selectAlbums, selectUser], (albums, user) => {
  const albumImageUrls = albums
    .flatMap(album => [album.coverUrl, ...album.members.map(member => member.avatarUrl)])
  return [...new Set([user.avatarUrl, ...albumImageUrls])].filter(Boolean)
})

function isServerUrl (imageUrl) {
  return imageUrl.startsWith('/')
}

function getImagePath (paths, imageUrl) {
  if (!isServerUrl(imageUrl)) return imageUrl
  const [, version] = imageUrl.split('version=')
  return `${paths.imageDirectory}/${version}.jpg`
}

function * listImagePaths () {
  const fileSystem = yield call(getService, 'fileSystem')
  const { paths } = yield getContext('storage')
  const directories = [paths.imageDirectory, paths.unsentImageDirectory]
  const listings = yield all(directories.map(directory => call(fileSystem.listFiles, directory)))
  return listings.flatMap((files, index) => files.map(file => `${directories[index]}/${file.name}`))
}

function * publishImageUris (imageUrls) {
  const fileSystem = yield call(getService, 'fileSystem')
  const { paths } = yield getContext('storage')
  const entries = imageUrls.map(url => [url, call(fileSystem.getFileUri, getImagePath(paths, url))])
  yield put(setImageUris(yield all(Object.fromEntries(entries))))
}

export function * loadImages () {
  const { paths } = yield getContext('storage')
  const storedPaths = new Set(yield call(listImagePaths))
  const imageUrls = yield select(selectImageUrls)
  yield call(publishImageUris, imageUrls.filter(url => storedPaths.has(getImagePath(paths, url))))
}

/** Lets the user choose a picture. Returns its local path, or null if there is none to send. */
export function * pickImage () {
  const { filePicker, fileSystem } = yield getContext('services')
  const { paths } = yield getContext('storage')
  const image = yield call(callSystemDialog, filePicker.pickImage, paths.unsentImageDirectory)
  if (!image) return null

  const { byteCount } = yield call(fileSystem.statFile, image.path)
  if (byteCount > MAX_IMAGE_BYTE_COUNT) {
    yield call(fileSystem.removePath, image.path)
    yield put(showErrorToast('image_too_large'))
    return null
  }
  yield call(publishImageUris, [image.path])
  return image.path
}

/** After a failure, the next sync tries again. */
function * downloadImage (imageUrl) {
  const { paths } = yield getContext('storage')
  try {
    yield call(downloadFile, { path: imageUrl, filePath: getImagePath(paths, imageUrl) })
    yield call(publishImageUris, [imageUrl])
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
  }
}

function * syncImages () {
  const fileSystem = yield call(getService, 'fileSystem')
  const { paths } = yield getContext('storage')
  const storedPaths = new Set(yield call(listImagePaths))
  const imageUrls = yield select(selectImageUrls)
  const usedPaths = new Set(imageUrls.map(imageUrl => getImagePath(paths, imageUrl)))

  for (const path of storedPaths) {
    if (path.startsWith(paths.imageDirectory) && !usedPaths.has(path)) {
      yield call(fileSystem.removePath, path)
    }
  }
  for (const imageUrl of imageUrls.filter(isServerUrl)) {
    const isLoaded = storedPaths.has(getImagePath(paths, imageUrl)) &&
      (yield select(selectImageUri, imageUrl))
    if (!isLoaded) yield call(downloadImage, imageUrl)
  }
}

/** A confirmed picture becomes its own cached copy, so it shows without a download. */
function * releaseUnsentImage ({ payload: { mutation, response } }) {
  const { imagePath } = mutation.payload
  if (!imagePath) return
  const fileSystem = yield call(getService, 'fileSystem')
  if (!response) return yield call(fileSystem.removePath, imagePath)

  const { paths } = yield getContext('storage')
  const imageUrl = response.coverUrl ?? response.avatarUrl
  yield call(fileSystem.moveFile, imagePath, getImagePath(paths, imageUrl))
  yield call(publishImageUris, [imageUrl])
}

export function * watchImages () {
  yield all([
    takeLatest(finishSync.match, syncImages),
    takeEvery(isAnyOf(confirmMutation, rejectMutation, discardMutation), releaseUnsentImage)
  ])
}
