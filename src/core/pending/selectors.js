import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { selectIsOnline } from '#core/device/index.js'
import { findTake, selectAlbumsById } from '#core/library/index.js'
import { selectIsOverQuota } from '#core/profile/index.js'
import {
  selectLastMutationFailure, selectMutations, selectPendingEdits
} from '#core/queue/index.js'
import {
  buildLocalTake, selectKeptRecords, selectUnsentRecords, selectUploadFailure, selectUploadRecord
} from '#core/uploads/index.js'

const buildLocalTakeMemoized = weakMapMemoize(record => buildLocalTake(record))

/** The kept takes that are not `ready`, including those whose track or album is gone. */
export const selectWaitingTakes = createSelector(
  [selectUnsentRecords, selectAlbumsById],
  (records, albumsById) =>
    records.map(record => findTake(albumsById, record.id) ?? buildLocalTakeMemoized(record))
)

/** A failure that reconnecting will not resolve. */
function isPersistentFailure (failure) {
  return Boolean(failure) && failure.errorCode !== 'offline'
}

function selectFailingMutation (state) {
  const failure = selectLastMutationFailure(state)
  if (!isPersistentFailure(failure)) return undefined
  return selectMutations(state).find(({ id }) => id === failure.mutationId)
}

/** A silent mutation is listed only while it blocks other edits, so that it can be discarded. */
export const selectWaitingEdits = createSelector(
  [selectPendingEdits, selectFailingMutation],
  (edits, failingMutation) => {
    const isBlockerHidden = failingMutation && edits.length > 0 && !edits.includes(failingMutation)
    return isBlockerHidden ? [failingMutation, ...edits] : edits
  }
)

/**
 * Returns `{ state, errorCode, hasFailed }`, where `state` is `failing`, `offline`,
 * `waitingForTake`, `blocked` or `sending`.
 */
export function selectEditProgress (state, mutation) {
  const failure = selectLastMutationFailure(state)
  const errorCode = failure?.mutationId === mutation.id ? failure.errorCode : undefined
  return { state: selectEditState(state, mutation), errorCode, hasFailed: Boolean(errorCode) }
}

function selectEditState (state, { id, payload }) {
  const failingMutation = selectFailingMutation(state)
  if (failingMutation?.id === id) return 'failing'
  if (!selectIsOnline(state)) return 'offline'
  if (failingMutation) return 'blocked'
  return selectUploadRecord(state, payload.takeId)?.stage === 'kept' ? 'waitingForTake' : 'sending'
}

function selectOfflineStatus (state) {
  const takeCount = selectKeptRecords(state).length
  const editCount = selectPendingEdits(state).length
  if (takeCount > 0) return { kind: 'offlineWithTakes', count: takeCount }
  if (editCount > 0) return { kind: 'offlineWithEdits', count: editCount }
  return { kind: 'offline' }
}

/** Returns `{ kind, count? }` for the highest-priority problem, or null while all is being sent. */
export function selectBannerStatus (state) {
  if (selectIsOverQuota(state)) return { kind: 'overQuota' }
  if (!selectIsOnline(state)) return selectOfflineStatus(state)

  const failures = selectUnsentRecords(state)
    .map(record => selectUploadFailure(state, record.id))
    .filter(isPersistentFailure)
  if (failures.length > 0) {
    const needsSpace = failures.every(failure => failure.errorCode === 'quota_exceeded')
    return { kind: needsSpace ? 'takesNeedSpace' : 'failingTakes', count: failures.length }
  }

  const editCount = selectFailingMutation(state) ? selectWaitingEdits(state).length : 0
  return editCount > 0 ? { kind: 'failingEdits', count: editCount } : null
}
