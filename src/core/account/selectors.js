import { selectDraftRecords, selectKeptRecords } from '#core/uploads/index.js'

/** Counts the takes whose audio is only on this device. */
export function selectLocalOnlyTakeCount (state) {
  return selectKeptRecords(state).length + selectDraftRecords(state).length
}
