import { call, getContext, race, select, take as takeAction } from 'redux-saga/effects'

import { downloadFile } from '#core/api/sagas.js'
import { callSystemDialog } from '#core/device/system-dialog.js'
import { selectIsTakeCached } from '#core/downloads/index.js'
import { selectTrack } from '#core/library/index.js'
import { callWithToast } from '#core/toasts/sagas.js'
import { selectUploadRecord } from '#core/uploads/index.js'

import { exportTake } from './actions.js'

/** Returns `{ path, extension }`, preferring a file that is already on the device. */
function * getExportFile (take, format) {
  const storage = yield getContext('storage')
  const record = yield select(selectUploadRecord, take.id)
  if (record && (format === 'original' || take.status !== 'ready')) {
    return { path: record.filePath, extension: record.filePath.split('.').at(-1) }
  }
  if (format === 'aac' && (yield select(selectIsTakeCached, take.id))) {
    return { path: storage.takes.getAudioPath(take.id), extension: 'm4a' }
  }

  const filePath = storage.paths.exportPath
  const path = `/takes/${take.id}/export?format=${format}`
  yield call(callWithToast, 'track.preparingExport', downloadFile, { path, filePath })
  return { path: filePath, extension: format === 'aac' ? 'm4a' : take.sourceExtension ?? 'bin' }
}

function * shareTakeFile ({ take, format }) {
  const { fileSystem, shareSheet } = yield getContext('services')
  const storage = yield getContext('storage')
  const track = yield select(selectTrack, take.trackId)
  const { path, extension } = yield call(getExportFile, take, format)
  const baseName = track ? `${track.title} - ${take.name}` : take.name
  yield call(callSystemDialog, shareSheet.shareFile, { path, fileName: `${baseName}.${extension}` })
  yield call(fileSystem.removePath, storage.paths.exportPath)
}

/** Exports share one temporary file, so a newer export cancels this one. */
export function * runExport (payload) {
  yield race([call(shareTakeFile, payload), takeAction(exportTake.match)])
}
