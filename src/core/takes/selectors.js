import { selectIsOnline } from '#core/device/index.js'
import {
  selectUploadFailure, selectUploadProgress, selectUploadRecord
} from '#core/uploads/index.js'

const STATE_BY_ERROR_CODE = { not_found: 'needsDestination', quota_exceeded: 'waitingForSpace' }

function describeFailure (errorCode) {
  return { state: STATE_BY_ERROR_CODE[errorCode] ?? 'failed', errorCode }
}

/**
 * Returns `{ state, fraction?, errorCode? }`, where `state` is `ready`, `waiting`, `uploading`,
 * `uploadingElsewhere`, `processing`, `waitingForSpace`, `needsDestination` or `failed`.
 */
export function selectTakeProgress (state, take) {
  if (take.status === 'failed') return describeFailure(take.failureCode)
  if (take.status !== 'uploading') return { state: take.status }

  const record = selectUploadRecord(state, take.id)
  const failure = selectUploadFailure(state, take.id)
  const fraction = selectUploadProgress(state, take.id)
  if (!record) return { state: 'uploadingElsewhere' }
  if (failure?.isRefused) return describeFailure(failure.errorCode)
  if (record.stage !== 'kept') return { state: 'processing' }
  if (fraction !== undefined && selectIsOnline(state)) return { state: 'uploading', fraction }
  return { state: 'waiting', errorCode: failure?.errorCode }
}
