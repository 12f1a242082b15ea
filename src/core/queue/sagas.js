import {
  call, getContext, put, race, select, take as takeAction, takeEvery
} from 'redux-saga/effects'

import { ApiError, getErrorCode, isNotFound, isRefusal } from '#core/api/index.js'
import { sendBytes, sendRequest, waitBeforeRetry } from '#core/api/sagas.js'
import { selectIsOnline } from '#core/device/index.js'
import { showErrorToast, showUndoToast } from '#core/toasts/index.js'
import { selectUploadRecord } from '#core/uploads/index.js'
import { getService, waitForState } from '#core/utils/saga-effects.js'

import { getDefinition } from './definitions.js'
import {
  confirmMutation, discardMutation, loadMutations, markMutationSent, recordMutationFailure,
  rejectMutation, selectLastMutationFailure, selectMutations, undoDeletion
} from './slice.js'

function isValidMutation (mutation) {
  return Boolean(mutation.id && mutation.payload && getDefinition(mutation))
}

export function * loadQueue () {
  const storage = yield getContext('storage')
  const mutationsById = yield call(storage.mutations.readTable, isValidMutation)
  yield put(loadMutations(Object.values(mutationsById)))
}

/**
 * An edit of a take that is not uploaded yet is held, so that it can follow the take to another
 * destination, and later edits pass it. Edits that decide where the take is are sent regardless.
 */
function isMutationHeld (state, mutation) {
  const record = selectUploadRecord(state, mutation.payload.takeId)
  return record?.stage === 'kept' && !getDefinition(mutation).relocatesTake
}

function selectNextMutation (state) {
  if (!selectIsOnline(state)) return undefined
  return selectMutations(state).find(mutation => !isMutationHeld(state, mutation))
}

function * sendMutation (mutation) {
  const { bodyFilePath, ...request } = getDefinition(mutation).buildRequest(mutation.payload)
  if (!bodyFilePath) return yield call(sendRequest, request)

  const fileSystem = yield call(getService, 'fileSystem')
  const file = yield call(fileSystem.statFile, bodyFilePath)
  if (!file) {
    const message = `bodyFilePath ${bodyFilePath} does not exist`
    throw new ApiError({ code: 'unsupported_image', message, status: 415 })
  }
  const bytes = yield call(fileSystem.readBytes, bodyFilePath, 0, file.byteCount)
  return yield call(sendBytes, request, bytes)
}

function * handleRefusal (mutation, error) {
  yield put(rejectMutation({ mutation, errorCode: error.code }))
  const { ignoresNotFound, isSilent } = getDefinition(mutation)
  if (isSilent || (ignoresNotFound && isNotFound(error))) return
  yield put(showErrorToast(error.code))
}

/** Returns whether `mutation` has left the queue. */
function * attemptMutation (mutation) {
  yield put(markMutationSent(mutation.id))
  try {
    yield put(confirmMutation({ mutation, response: yield call(sendMutation, mutation) }))
  } catch (error) {
    if (!isRefusal(error)) {
      yield put(recordMutationFailure({ mutationId: mutation.id, errorCode: getErrorCode(error) }))
      return false
    }
    yield call(handleRefusal, mutation, error)
  }
  return true
}

function * sendQueuedMutations () {
  let failureCount = 0
  while (true) {
    const isSettled = yield call(attemptMutation, yield call(waitForState, selectNextMutation))
    failureCount = isSettled ? 0 : failureCount + 1
    if (isSettled) continue
    yield race([call(waitBeforeRetry, failureCount), takeAction(discardMutation.match)])
  }
}

function selectIsQueueSettled (state) {
  const mutation = selectNextMutation(state)
  return !mutation || mutation.id === selectLastMutationFailure(state)?.mutationId
}

/** Returns once the queued edits are sent or cannot be, for a request that must follow them. */
export function * waitForQueue () {
  yield call(waitForState, selectIsQueueSettled)
}

/** Reads `path`, and again if an edit is confirmed meanwhile, which the response could predate. */
export function * fetchCurrentResource (path) {
  while (true) {
    const [response] = yield race([call(sendRequest, { path }), takeAction(confirmMutation.match)])
    if (response) return response
  }
}

export function * showDeletionToast (title, undoAction) {
  yield put(showUndoToast({ messageKey: 'edits.deleted', values: { title }, undoAction }))
}

/** Enqueues `deleteAction` and offers Undo. Both arguments are actions of defined mutations. */
export function * enqueueDeletion (deleteAction, restoreAction) {
  const { id: mutationId, payload } = deleteAction.payload
  yield put(deleteAction)
  yield call(showDeletionToast, payload.title, undoDeletion({ mutationId, restoreAction }))
}

function * cancelOrRestore ({ payload: { mutationId, restoreAction } }) {
  const mutations = yield select(selectMutations)
  const mutation = mutations.find(({ id }) => id === mutationId)
  if (mutation && !mutation.isSent) return yield put(discardMutation({ mutation }))
  // The action was frozen as part of the toast's state, and redux-saga marks what it dispatches.
  yield put({ ...restoreAction })
}

export function * watchQueue () {
  yield takeEvery(undoDeletion.match, cancelOrRestore)
  yield call(sendQueuedMutations)
}
