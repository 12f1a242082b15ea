import { selectMutations } from '#core/queue/index.js'
import { selectIsRecorderBusy } from '#core/recorder/index.js'
import { selectToast } from '#core/toasts/index.js'
import {
  selectUnsentRecords, selectUploadFailure, selectUploadPrompt, selectUploadRecord
} from '#core/uploads/index.js'

const RESTORE_MUTATION_TYPES = ['restoreAlbum', 'restoreTrack']

/** True from the user's own delete until its Undo has expired or taken effect. */
function selectMayDestinationReturn (state) {
  return Boolean(selectToast(state)?.button) ||
    selectMutations(state).some(({ type }) => RESTORE_MUTATION_TYPES.includes(type))
}

/** The unsent takes of one deleted track, or none while asking would interrupt the user. */
export function selectRecordsNeedingDestination (state) {
  const failure = selectUploadPrompt(state, 'not_found')
  if (!failure || selectMayDestinationReturn(state) || selectIsRecorderBusy(state)) return []

  const trackId = selectUploadRecord(state, failure.id)?.trackId
  return selectUnsentRecords(state).filter(record =>
    record.trackId === trackId && selectUploadFailure(state, record.id)?.errorCode === 'not_found'
  )
}
