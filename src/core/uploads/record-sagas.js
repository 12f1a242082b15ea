// Creates, keeps, loads and removes upload records and their files.
import { DELETION_RETENTION_MS } from '@takesheet/common/limits.js'
import { compareStrings } from '@takesheet/common/text.js'
import { call, getContext, put, select } from 'redux-saga/effects'

import { selectUser } from '#core/profile/index.js'
import { removeTakeMutations, retargetTakeMutations } from '#core/queue/index.js'
import { saveAccountState } from '#core/storage/sagas.js'
import { deleteTake } from '#core/takes/index.js'
import { createId } from '#core/utils/create-id.js'
import { getService } from '#core/utils/saga-effects.js'

import {
  addUploadRecord, removeUploadRecord, selectUploadFailure, selectUploadRecord,
  selectUploadRecordsById, updateUploadRecord
} from './slice.js'
import { buildUploadRecord, isValidUploadRecord } from './upload-record.js'

function * addDraftRecord (fields) {
  const locale = yield call(getService, 'locale')
  const user = yield select(selectUser)
  const now = new Date().toISOString()
  const record = buildUploadRecord({
    id: createId(),
    uploaderId: user.id,
    uploaderName: user.displayName,
    timeZone: locale.getTimeZone(),
    recordedAt: now,
    createdAt: now,
    ...fields
  })
  yield put(addUploadRecord(record))
  return record
}

/**
 * Stores a draft record and returns it. The caller then writes the audio to its `filePath`.
 * `fields` has `sourceType` and any other field of the record.
 */
export function * createDraftRecord ({ fileExtension, ...fields }) {
  const storage = yield getContext('storage')
  const filePath = `${storage.paths.recordingDirectory}/${createId()}.${fileExtension}`
  const record = yield call(addDraftRecord, { ...fields, filePath })
  try {
    yield call(saveAccountState)
  } catch (error) {
    yield put(removeUploadRecord(record.id))
    throw error
  }
  return record
}

/** Deletes the file first, because a file without a record would be offered for recovery. */
export function * deleteUploadRecord (id) {
  const record = yield select(selectUploadRecord, id)
  if (!record) return
  const fileSystem = yield call(getService, 'fileSystem')
  yield call(fileSystem.removePath, record.filePath)
  if (record.stage === 'kept') yield put(removeTakeMutations(id))
  yield put(removeUploadRecord(id))
}

/** The server may hold the old id as a deleted take, so the audio is uploaded under a new one. */
function * replaceUploadRecord (record, destination) {
  const id = createId()
  const changes = { ...destination, id, stage: 'kept', isCreateSent: false, isCreated: false }
  yield put(addUploadRecord({ ...record, ...changes, createdAt: new Date().toISOString() }))
  yield put(retargetTakeMutations({
    takeId: record.id,
    changes: { takeId: id, albumId: destination.albumId, trackId: destination.trackId }
  }))
  yield put(removeUploadRecord(record.id))
  yield put(deleteTake({ albumId: record.albumId, takeId: record.id, title: record.name }))
}

export function * keepUploadRecord ({ payload: { id, ...destination } }) {
  const record = yield select(selectUploadRecord, id)
  if (record?.stage === 'draft') {
    yield put(updateUploadRecord({ id, changes: { ...destination, stage: 'kept' } }))
    return
  }
  const failure = yield select(selectUploadFailure, id)
  if (failure?.isRefused) yield call(replaceUploadRecord, record, destination)
}

function isExpired (record) {
  return record.deletedAt && Date.now() - Date.parse(record.deletedAt) > DELETION_RETENTION_MS
}

/** Loads one record for each audio file. A file whose record is lost becomes a draft. */
export function * loadUploadRecords () {
  const fileSystem = yield call(getService, 'fileSystem')
  const { paths, uploads } = yield getContext('storage')
  const files = yield call(fileSystem.listFiles, paths.recordingDirectory)
  const storedRecordsById = yield call(uploads.readTable, isValidUploadRecord)
  // On a retry, the state holds the drafts that the failed attempt recovered.
  const records = Object.values({ ...yield select(selectUploadRecordsById), ...storedRecordsById })
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt))
  // If the app was killed while replacing a record, the newer of the two applies.
  const recordsByPath = Object.fromEntries(records.map(record => [record.filePath, record]))

  files.sort((first, second) => compareStrings(first.modifiedAt, second.modifiedAt))
  for (const file of files) {
    const filePath = `${paths.recordingDirectory}/${file.name}`
    const record = recordsByPath[filePath]
    if (file.byteCount === 0) {
      yield call(fileSystem.removePath, filePath)
    } else if (record) {
      yield put(addUploadRecord(record))
      if (isExpired(record)) yield call(deleteUploadRecord, record.id)
    } else {
      yield call(addDraftRecord, { filePath, sourceType: 'recording', recordedAt: file.modifiedAt })
    }
  }
}
