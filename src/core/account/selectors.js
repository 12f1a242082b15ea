import { selectDraftRecords, selectUnsentRecords } from '#core/uploads/index.js'

/** Counts the takes whose audio is only on this device. */
export function selectLocalOnlyTakeCount (state) {
  const keptRecords = selectUnsentRecords(state).filter(record => record.stage === 'kept')
  return keptRecords.length + selectDraftRecords(state).length
}
