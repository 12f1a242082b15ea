// An upload record describes one audio file on this device until the server has converted it.
// Its id is the take's id. Its `stage` is one of:
//   draft  being recorded or imported, or awaiting keep or discard
//   kept   waiting for its upload, or uploading
//   sent   the server has the whole source, and the take is `processing` or `failed`
//   ready  the take is `ready`; the file plays in place of the AAC copy until that is cached
import { DEFAULT_BEAT_CORRECTION } from '#audio/index.js'

export function buildUploadRecord (fields) {
  return {
    stage: 'draft',
    albumId: null,
    trackId: null,
    name: null,
    durationMs: 0,
    // True while `durationMs` can be shorter than the file, as during or after a killed recording.
    isDurationPartial: false,
    trimStartMs: 0,
    tempoBpm: null,
    peaks: null,
    // The file came from another app, which may have kept no copy.
    isShared: false,
    // `POST /takes` was sent, so the server may have the take; then, it confirmed the take.
    isCreateSent: false,
    isCreated: false,
    deletedAt: null,
    ...fields
  }
}

export function isValidUploadRecord (record) {
  return Boolean(record.id && record.stage && record.filePath && record.recordedAt)
}

/** The user's usage already includes a take whose upload has started. */
export function hasReservedQuota (record) {
  return record.stage === 'kept' && record.isCreated
}

/** Returns the take that stands for `record` until the server has one. */
export function buildLocalTake (record) {
  const { id, albumId, trackId, uploaderId, name, sourceType, recordedAt, createdAt } = record
  return {
    id,
    albumId,
    trackId,
    uploaderId,
    name,
    sourceType,
    recordedAt,
    createdAt,
    uploaderName: record.uploaderName,
    durationMs: record.durationMs,
    tempoBpm: record.tempoBpm,
    thumbnailPeaks: record.peaks,
    colour: 'none',
    status: 'uploading',
    failureCode: null,
    ...DEFAULT_BEAT_CORRECTION,
    openCommentCount: 0,
    lastCommentAt: null,
    lastCommentAuthorId: null,
    isOpened: false,
    seenCommentAt: null
  }
}
