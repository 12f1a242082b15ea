// Chooses what the stream player reads, and decides when to replace it.
import { HOUR_MS } from '@takesheet/common/time.js'
import { call, getContext, select } from 'redux-saga/effects'

import { sendRequest } from '#core/api/sagas.js'
import { selectIsOnline } from '#core/device/index.js'
import { selectUploadRecord } from '#core/uploads/index.js'

import { selectSourceType } from './selectors.js'
import { selectIsBuffering, selectIsPlaying, selectIsStalled } from './slice.js'

// A URL lasts six hours and a take up to four. Unlike `expiresAt`, an age needs no correct clock.
const URL_RENEWAL_AGE_MS = HOUR_MS

/** Returns `{ type, uri, offsetMs, resolvedAtMs }`. The take starts `offsetMs` into the file. */
export function * resolveSource (takeId) {
  const { fileSystem, serverUrl } = yield getContext('services')
  const storage = yield getContext('storage')
  const type = yield select(selectSourceType, takeId)
  const source = { type, offsetMs: 0, resolvedAtMs: Date.now() }

  if (type === 'cache') {
    return { ...source, uri: yield call(fileSystem.getFileUri, storage.takes.getAudioPath(takeId)) }
  }
  if (type === 'record') {
    const { filePath, trimStartMs } = yield select(selectUploadRecord, takeId)
    return { ...source, uri: yield call(fileSystem.getFileUri, filePath), offsetMs: trimStartMs }
  }
  const request = { method: 'POST', path: `/takes/${takeId}/stream-url`, body: {} }
  const { url } = yield call(sendRequest, request)
  return { ...source, uri: serverUrl + url }
}

/** Replacing a source leaves a short gap, so one that plays steadily is kept. */
export function isSourceStale (state, takeId, source) {
  // The file of an upload record stays for as long as its take is open.
  if (source.type === 'record') return false
  // A paused source stays loaded, and the lock-screen controls with it.
  if (!selectIsPlaying(state)) return false
  const hasTypeChanged = selectSourceType(state, takeId) !== source.type
  if (source.type === 'cache') return hasTypeChanged
  if (hasTypeChanged) return !selectIsOnline(state) || selectIsStalled(state)
  return selectIsBuffering(state) && Date.now() - source.resolvedAtMs > URL_RENEWAL_AGE_MS
}
