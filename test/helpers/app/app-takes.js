import { randomUUID } from 'node:crypto'

import { selectTake } from '#core/library/index.js'
import { selectUser } from '#core/profile/index.js'
import { getAccountPaths } from '#core/storage/index.js'
import { addUploadRecord, keepUpload } from '#core/uploads/index.js'
import { buildUploadRecord } from '#core/uploads/upload-record.js'
import { buildWav } from '#test/helpers/audio-files/index.js'

/** Puts a finished recording on the device, as the Recorder does, and returns its record. */
export function addDraft (app, { durationMs = 300, bytes = buildWav({ durationMs }) } = {}) {
  const user = app.selectState(selectUser)
  const id = randomUUID()
  const now = new Date().toISOString()
  const record = buildUploadRecord({
    id,
    filePath: `${getAccountPaths(user.id).recordingDirectory}/${id}.wav`,
    sourceType: 'recording',
    uploaderId: user.id,
    uploaderName: user.displayName,
    timeZone: 'UTC',
    recordedAt: now,
    createdAt: now,
    durationMs
  })
  app.services.controls.writeFile(record.filePath, bytes)
  app.dispatch(addUploadRecord(record))
  return record
}

/** Keeps a new recording into `track`, and returns its record as it was before that. */
export function keepTake (app, track, { name = 'Take 1', ...draftOptions } = {}) {
  const record = addDraft(app, draftOptions)
  app.dispatch(keepUpload({ id: record.id, albumId: track.albumId, trackId: track.id, name }))
  return record
}

export function waitForTakeStatus (app, takeId, status) {
  return app.waitForState(state => selectTake(state, takeId)?.status === status)
}
