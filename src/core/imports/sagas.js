import { all, call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { callSystemDialog } from '#core/device/system-dialog.js'
import { clearSession } from '#core/session/index.js'
import { takeOperation } from '#core/utils/operations.js'
import { getService, waitForState, watchEvents } from '#core/utils/saga-effects.js'

import { deleteImportDrafts, importFile, keepImportDrafts } from './draft-sagas.js'
import {
  discardImports, finishImportBatch, keepImports, pickImportFiles, selectIsPreparingImport,
  selectStagedFileCount, setStaging, setStagedFileCount, startImportBatch
} from './slice.js'
import { listStagedFiles, removeInterruptedCopies, stageSharedFiles } from './staged-files.js'

/** Hides the import sheets while `saga` runs, so that they show its files together. */
function * runBatch (saga, ...sagaArguments) {
  yield put(startImportBatch())
  try {
    yield call(saga, ...sagaArguments)
  } finally {
    yield put(finishImportBatch())
  }
}

function * importPickedFiles (destination) {
  const filePicker = yield call(getService, 'filePicker')
  const { paths } = yield getContext('storage')
  const files = yield call(callSystemDialog, filePicker.pickAudioFiles, paths.pickedFileDirectory)
  for (const file of files) yield call(importFile, file, destination)
}

function * openFilePicker (destination) {
  if (yield select(selectIsPreparingImport)) return
  yield call(runBatch, importPickedFiles, destination)
}

function * importStagedFiles () {
  const services = yield getContext('services')
  yield put(setStagedFileCount(0))
  for (const file of yield call(listStagedFiles, services)) {
    // The app can be killed after the file has moved and before its entry is removed.
    const isImported = file.path && !(yield call(services.fileSystem.statFile, file.path))
    if (!isImported) yield call(importFile, file, { isShared: true })
    yield call(services.keyValueStorage.removeValue, file.key)
  }
}

function * watchStagedFiles () {
  while (true) {
    yield call(waitForState, selectStagedFileCount)
    yield call(runBatch, importStagedFiles)
  }
}

export function * watchImports () {
  const fileSystem = yield call(getService, 'fileSystem')
  const { paths } = yield getContext('storage')
  yield all([
    call(fileSystem.removePath, paths.pickedFileDirectory),
    takeOperation(pickImportFiles, openFilePicker),
    takeOperation(discardImports, deleteImportDrafts),
    takeEvery(keepImports.match, keepImportDrafts),
    call(watchStagedFiles)
  ])
}

function * countStagedFiles () {
  const files = yield call(listStagedFiles, yield getContext('services'))
  yield put(setStagedFileCount(files.length))
}

function * collectSharedFiles () {
  yield put(setStaging(true))
  try {
    yield call(stageSharedFiles, yield getContext('services'))
    yield call(countStagedFiles)
  } finally {
    yield put(setStaging(false))
  }
}

/** Runs while signed out too, because Android's next intent replaces an unread share. */
export function * watchIncomingShares () {
  const services = yield getContext('services')

  function subscribeFromLaunch (listener) {
    listener()
    return services.incomingShares.subscribeToShares(listener)
  }

  // The end of a session resets the count with the rest of the state.
  yield takeEvery(clearSession.match, countStagedFiles)
  yield call(removeInterruptedCopies, services)
  yield call(watchEvents, subscribeFromLaunch, collectSharedFiles)
}
