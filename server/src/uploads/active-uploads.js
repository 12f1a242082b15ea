import { sumNumbers } from '@takesheet/common/numbers.js'
import { assertWithinLimit } from '../http/api-error.js'

// A phone sends one take and one picture at a time, but a lost connection counts until its timeout.
const MAX_ACTIVE_UPLOADS_PER_USER = 32

/** Tracks the request bodies that this process is receiving, which no row accounts for yet. */
export function createActiveUploads () {
  const uploads = new Set()

  /** Calls `receiveBody(otherByteCount)` with the total size of the user's other active uploads. */
  async function trackUpload ({ userId, byteCount }, receiveBody) {
    const otherUploads = [...uploads].filter(upload => upload.userId === userId)
    assertWithinLimit('rate_limited', otherUploads.length + 1, MAX_ACTIVE_UPLOADS_PER_USER)

    const upload = { userId, byteCount }
    uploads.add(upload)
    try {
      return await receiveBody(sumNumbers(otherUploads.map(other => other.byteCount)))
    } finally {
      uploads.delete(upload)
    }
  }

  return { trackUpload }
}
