import { selectUploadRecord } from '#core/uploads/index.js'

import { selectIsTakeCached } from './slice.js'

export function selectHasLocalAudio (state, takeId) {
  return selectIsTakeCached(state, takeId) || Boolean(selectUploadRecord(state, takeId))
}
