// Turns copied files into draft upload records, and keeps or discards those.
import { MAX_TAKE_BYTE_COUNT } from '@takesheet/common/limits.js'
import { all, call, getContext, put, select } from 'redux-saga/effects'

import { buildNextName } from '#core/destination/index.js'
import { selectTrackSummary } from '#core/library/index.js'
import { getTrackStack, resetStack } from '#core/navigation/index.js'
import { keepUpload } from '#core/uploads/index.js'
import { createDraftRecord, deleteUploadRecord } from '#core/uploads/record-sagas.js'
import { getService } from '#core/utils/saga-effects.js'

import { detectAudioFormat } from './audio-format.js'
import { buildTakeName, getFallbackDate } from './file-details.js'
import { hasVideoTrack } from './mp4-boxes.js'
import { rejectImportFile, selectImportDrafts } from './slice.js'

function * moveIntoDraft (file, recordFields) {
  const fileSystem = yield call(getService, 'fileSystem')
  const record = yield call(createDraftRecord, {
    ...recordFields,
    sourceType: 'import',
    name: buildTakeName(file.fileName),
    recordedAt: getFallbackDate(file.createdAt, Date.now())
  })
  try {
    yield call(fileSystem.moveFile, file.path, record.filePath)
  } catch (error) {
    yield call(deleteUploadRecord, record.id)
    throw error
  }
}

/** Returns the reason for which `file` is rejected, or null once it is a draft. */
function * attemptImport (file, recordFields) {
  if (!file.path) return 'unreadable'
  const fileSystem = yield call(getService, 'fileSystem')
  try {
    const { byteCount } = yield call(fileSystem.statFile, file.path)
    const readBytes = (byteOffset, count) => fileSystem.readBytes(file.path, byteOffset, count)
    const format = yield call(detectAudioFormat, readBytes)
    if (!format) return 'unsupported'
    if (format === 'm4a' && (yield call(hasVideoTrack, readBytes, byteCount))) return 'video'
    if (byteCount > MAX_TAKE_BYTE_COUNT) return 'tooLarge'
    // AVPlayer selects its decoder by extension, so that follows the content and not the name.
    yield call(moveIntoDraft, file, { ...recordFields, fileExtension: format })
    return null
  } catch (error) {
    console.warn(`importing ${file.path} failed: ${error.message}`)
    return 'unreadable'
  }
}

/** `file` is `{ path, fileName, createdAt }`. Afterwards its copy is a draft's file, or deleted. */
export function * importFile (file, recordFields) {
  const reason = yield call(attemptImport, file, recordFields)
  if (!reason) return
  const fileSystem = yield call(getService, 'fileSystem')
  yield put(rejectImportFile({ fileName: file.fileName, reason }))
  if (file.path) yield call(fileSystem.removePath, file.path)
}

export function * keepImportDrafts ({ payload: { albumId, trackId, name: enteredName } }) {
  const i18n = yield getContext('i18n')
  const drafts = yield select(selectImportDrafts)
  const { takes } = yield select(selectTrackSummary, trackId)
  const usedNames = takes.map(take => take.name)
  for (const draft of drafts) {
    const chosenName = drafts.length === 1 ? enteredName : draft.name
    const name = chosenName ?? buildNextName(i18n.t('chooseTrack.take'), usedNames)
    usedNames.push(name)
    yield put(keepUpload({ id: draft.id, albumId, trackId, name }))
  }
  yield put(resetStack(getTrackStack({ id: trackId, albumId })))
}

export function * deleteImportDrafts () {
  const drafts = yield select(selectImportDrafts)
  yield all(drafts.map(draft => call(deleteUploadRecord, draft.id)))
}
