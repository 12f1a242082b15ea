import { selectIsOnline } from '#core/device/index.js'
import { selectUploadRecord } from '#core/uploads/index.js'

import { selectIsTakeCached } from './slice.js'

export function selectHasLocalAudio (state, takeId) {
  return selectIsTakeCached(state, takeId) || Boolean(selectUploadRecord(state, takeId))
}

export function selectIsTakePlayable (state, take) {
  return selectHasLocalAudio(state, take.id) || (take.status === 'ready' && selectIsOnline(state))
}
