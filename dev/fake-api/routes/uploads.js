import { buffer } from 'node:stream/consumers'

import { MAX_TAKE_BYTE_COUNT, MAX_TAKE_DURATION_MS } from '@takesheet/common/limits.js'
import { hasQuotaFor } from '@takesheet/common/plans.js'
import { clampCommentTime } from '@takesheet/common/takes.js'

import { detectAudioFormat } from '#core/imports/audio-format.js'
import { findTake } from '#core/library/album-state.js'
import { retryTake, updateTake } from '#core/takes/mutations.js'
import { addEntity } from '#core/utils/entities.js'
import {
  ApiError, assertWithinLimit, createFieldError, createIdConflictError, createNotFoundError
} from '#server/http/api-error.js'
import { readBodyChunks } from '#server/http/request-input.js'
import { assertQuota } from '#server/quota/service.js'
import { assertUploader } from '#server/takes/access.js'
import { buildWholeFileRange, parseByteRange } from '#server/uploads/byte-range.js'

import { CANNED_ANALYSIS } from '../canned-take/analysis.js'
import { buildTake } from '../entities.js'
import { getRevisions, publishTake } from '../events.js'
import { getAccess, getMemberTake, getMemberTrack } from '../membership.js'
import { applyEdit, changeAlbum, getTimestamp, listComments } from '../state.js'
import { getUsage } from '../usage.js'

const SOURCE_LIMIT = { maxByteCount: MAX_TAKE_BYTE_COUNT, errorCode: 'take_too_large' }

const NEW_TAKE_FIELDS = {
  status: 'uploading',
  failureCode: null,
  colour: 'none',
  beatOffsetFix: 0,
  beatRateMultiplier: 1,
  receivedBytes: 0,
  sourceExtension: null,
  aacByteCount: null,
  thumbnailPeaks: null
}

function buildUnchangedResponse (context, { id, albumId }) {
  return { ...buildTake(context, id), revisions: getRevisions(context, albumId) }
}

function insertTake (context, { albumId, ...fields }) {
  const take = { ...NEW_TAKE_FIELDS, ...fields, albumId, createdAt: getTimestamp() }
  const takesById = addEntity(context.albumsById[albumId].takesById, take)
  changeAlbum(context, albumId, { takesById })
  context.sourcesByTakeId.set(take.id, { chunks: [], isComplete: false })
}

/** Gives the take the canned audio, whose duration replaces the declared one in the quota. */
function finishConversion (context, takeId) {
  const take = findTake(context.albumsById, takeId)
  // It was erased during the delay.
  if (!take) return

  const { durationMs, aacByteCount, thumbnailPeaks } = CANNED_ANALYSIS
  const changes = hasQuotaFor(getUsage(context, take.uploaderId), durationMs - take.durationMs)
    ? { durationMs, status: 'ready', aacByteCount, thumbnailPeaks }
    : { durationMs, status: 'failed', failureCode: 'quota_exceeded' }
  applyEdit(context, updateTake, { albumId: take.albumId, takeId, changes })
  for (const comment of listComments(context, takeId)) {
    comment.atMs = clampCommentTime(comment.atMs, durationMs)
  }
  publishTake(context, takeId)
}

function startConversion (context, takeId) {
  setTimeout(finishConversion, context.conversionDelayMs, context, takeId)
  return publishTake(context, takeId)
}

/** Only the first chunk has a `format`. A source in no import format is an AAC recording. */
async function readChunk (request) {
  const bytes = await buffer(readBodyChunks(request, SOURCE_LIMIT))
  const range = parseByteRange(request.headers) ?? buildWholeFileRange(bytes.length)
  if (range.byteOffset > 0) return { bytes, range }
  const readBytes = (byteOffset, byteCount) => bytes.subarray(byteOffset, byteOffset + byteCount)
  return { bytes, range, format: await detectAudioFormat(readBytes) ?? 'aac' }
}

function appendChunk (context, take, { bytes, range, format = take.sourceExtension }) {
  const { id: takeId, albumId } = take
  if (bytes.length !== range.byteCount) {
    throw createFieldError('body', `has ${bytes.length} bytes, content-range ${range.byteCount}`)
  }
  if (take.status !== 'uploading' || range.byteOffset !== take.receivedBytes) {
    const message = `byteOffset ${range.byteOffset} is not writable with status ${take.status}`
    throw new ApiError('offset_mismatch', message, { receivedBytes: take.receivedBytes })
  }

  const receivedBytes = take.receivedBytes + bytes.length
  const source = context.sourcesByTakeId.get(takeId)
  source.chunks.push(bytes)
  source.isComplete = receivedBytes === range.sourceByteCount
  const status = source.isComplete ? 'processing' : 'uploading'
  const changes = { receivedBytes, status, sourceExtension: format }
  applyEdit(context, updateTake, { albumId, takeId, changes })
  const revisions = source.isComplete ? startConversion(context, takeId).revisions : {}
  return { receivedBytes, revisions }
}

export default async function registerUploadRoutes (server) {
  const { context } = server

  server.post('/takes', async ({ userId, body }) => {
    const { id, trackId, name, sourceType, tempoBpm = null } = body
    if (context.deletionsById.has(id)) throw createNotFoundError()
    const existingTake = findTake(context.albumsById, id)
    if (existingTake) {
      if (existingTake.uploaderId !== userId) throw createIdConflictError(id)
      return buildUnchangedResponse(context, getMemberTake(context, { id, userId }))
    }

    const { albumId } = getMemberTrack(context, { id: trackId, userId })
    const durationMs = Math.round(body.durationMs ?? 0)
    assertWithinLimit('take_too_long', durationMs, MAX_TAKE_DURATION_MS)
    // A take of unknown duration needs at least 1 ms of the quota.
    assertQuota(getUsage(context, userId), Math.max(durationMs, 1))
    const recordedAt = new Date(body.recordedAt).toISOString()
    insertTake(context, {
      id, trackId, albumId, uploaderId: userId, name, sourceType, recordedAt, durationMs, tempoBpm
    })
    return publishTake(context, id, 'take:new')
  })

  server.put('/takes/:id/source', async request => {
    // The body is read first, so that no other request runs between the checks and the write.
    const chunk = await readChunk(request)
    const take = getMemberTake(context, getAccess(request))
    assertUploader(take, request.userId)
    assertQuota(getUsage(context, request.userId))
    return appendChunk(context, take, chunk)
  })

  server.post('/takes/:id/retry', async request => {
    const take = getMemberTake(context, getAccess(request))
    assertUploader(take, request.userId)
    if (take.status !== 'failed') return buildUnchangedResponse(context, take)
    assertQuota(getUsage(context, request.userId), take.durationMs)
    applyEdit(context, retryTake, { albumId: take.albumId, takeId: take.id })
    return startConversion(context, take.id)
  })
}
