import { findTake, findTrack, selectConfirmedAlbums } from '#core/library/index.js'
import { selectMutations } from '#core/queue/index.js'
import { selectIsRecorderBusy } from '#core/recorder/index.js'
import { selectToast } from '#core/toasts/index.js'
import {
  selectUnsentRecords, selectUploadFailure, selectUploadPrompt, selectUploadRecord
} from '#core/uploads/index.js'

const RESTORE_TYPES = ['restoreAlbum', 'restoreTrack']

/** True from the user's own delete until its Undo has expired or taken effect. */
function selectIsDestinationRestorable (state) {
  const hasUndo = Boolean(selectToast(state)?.button)
  const isRestoring = selectMutations(state).some(({ type }) => RESTORE_TYPES.includes(type))
  return hasUndo || isRestoring
}

/** With `isCreateSent`, the take must be in the library again; otherwise only its track must. */
export function selectIsDestinationRestored (state, { id, trackId, isCreateSent }) {
  const albumsById = selectConfirmedAlbums(state)
  return Boolean(findTake(albumsById, id) || (!isCreateSent && findTrack(albumsById, trackId)))
}

/** The unsent takes of one deleted track, or none while asking would interrupt the user. */
export function selectRecordsNeedingDestination (state) {
  const failure = selectUploadPrompt(state, 'not_found')
  if (!failure || selectIsRecorderBusy(state) || selectIsDestinationRestorable(state)) return []

  const trackId = selectUploadRecord(state, failure.id)?.trackId
  return selectUnsentRecords(state).filter(record =>
    record.trackId === trackId &&
    selectUploadFailure(state, record.id)?.errorCode === 'not_found' &&
    !selectIsDestinationRestored(state, record)
  )
}
