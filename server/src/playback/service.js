import { create as createContentDisposition } from 'content-disposition'
import { sanitizeFileName } from '@takesheet/common/text.js'
import { createUnauthorizedError, getBearerToken } from '../auth/authentication.js'
import { hashToken } from '../auth/tokens.js'
import { ApiError, createNotFoundError } from '../http/api-error.js'
import { getUsage } from '../quota/queries.js'
import { assertQuota } from '../quota/service.js'
import { getAacFile, getSourceFile } from '../storage/files.js'
import { assertTakeReady, assertUploader, authorizeTake, getMemberTake } from '../takes/access.js'
import { findTake } from '../takes/queries.js'
import { findAnalysis, findStreamAccess } from './queries.js'
import { buildStreamUrl, verifyStreamQuery } from './stream-url.js'

const AAC_HEADERS = { 'content-type': 'audio/mp4' }

function getSessionFilter (config, request) {
  const token = getBearerToken(request)
  if (token) return { sessionColumn: 'tokenHash', sessionValue: hashToken(token) }
  const sessionId = verifyStreamQuery(config.signingSecret, request.params.id, request.query)
  return { sessionColumn: 'id', sessionValue: sessionId }
}

/** Returns `{ file, headers }` for a request with a bearer token or a signed query. */
export async function authorizeStream ({ config, database }, request) {
  const sessionFilter = getSessionFilter(config, request)
  const access = await findStreamAccess(database, { takeId: request.params.id, ...sessionFilter })
  if (!access) throw createUnauthorizedError()
  if (!access.status) throw createNotFoundError()
  assertTakeReady(access)
  assertQuota(access)
  return { file: getAacFile(access), headers: AAC_HEADERS }
}

export async function createStreamUrl ({ config, database }, access, sessionId) {
  const { take } = await getMemberTake(database, access)
  assertTakeReady(take)
  assertQuota(await getUsage(database, access.userId))
  return buildStreamUrl(config.signingSecret, { takeId: take.id, sessionId })
}

export async function getMemberAnalysis ({ database }, access, column) {
  const { take } = await getMemberTake(database, access)
  assertTakeReady(take)
  const analysis = await findAnalysis(database, take.id, column)
  if (!analysis) throw createNotFoundError()
  return analysis
}

function buildAttachmentHeader (take, extension) {
  const fileName = `${sanitizeFileName(take.name)}.${extension}`
  return { 'content-disposition': createContentDisposition(fileName) }
}

/** Returns `{ file, headers }`. An uploader can export a take for as long as its files exist. */
export async function authorizeExport ({ database }, { takeId, userId }, format) {
  const take = await findTake(database, takeId)
  if (take?.uploaderId !== userId) await authorizeTake(database, take, { userId })

  if (format === 'aac') {
    assertTakeReady(take)
    return {
      file: getAacFile(take),
      headers: { ...AAC_HEADERS, ...buildAttachmentHeader(take, 'm4a') }
    }
  }

  assertUploader(take, userId)
  if (take.receivedBytes !== take.sourceByteCount) {
    throw new ApiError('take_not_ready', `source is incomplete at byte ${take.receivedBytes}`)
  }
  return {
    file: getSourceFile(take),
    headers: {
      'content-type': 'application/octet-stream',
      ...buildAttachmentHeader(take, take.sourceExtension ?? 'bin')
    }
  }
}
