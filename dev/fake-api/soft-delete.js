// A row is an album, a track or a take. Deleting one marks its live descendants too. Restoring one
// unmarks the descendants that were deleted with it, and its ancestors.
import { hasQuotaFor } from '@takesheet/common/plans.js'

import { createNotFoundError } from '#server/http/api-error.js'
import { createQuotaError } from '#server/quota/service.js'

import { getRevisions, publishAlbumChange, publishUserChanges } from './events.js'
import { findMember } from './membership.js'
import { getRowAlbum, getTimestamp } from './state.js'
import { getUsage, sumDurations } from './usage.js'

/** Returns `row` with its descendants that are live with it, or that were deleted with it. */
export function listRowGroup (context, row) {
  const { deletionsById } = context
  const { tracksById, takesById } = getRowAlbum(context, row)
  const descendants = Object.values({ ...tracksById, ...takesById })
    .filter(({ albumId, trackId }) => albumId === row.id || trackId === row.id)
    .filter(({ id }) => deletionsById.get(id) === deletionsById.get(row.id))
  return [row, ...descendants]
}

export function isTake (row) {
  return 'uploaderId' in row
}

export function canRestoreRow (context, row, userId) {
  const album = getRowAlbum(context, row)
  const isDeleterOf = ({ id }) => context.deletionsById.get(id)?.deletedBy === userId
  if (context.deletionsById.has(album.id) && !isDeleterOf(album)) return false
  return row.uploaderId === userId || (isDeleterOf(row) && Boolean(findMember(album, userId)))
}

function assertUploadersHaveQuota (context, takes, userId) {
  const countedTakes = takes.filter(take => take.status !== 'failed')
  for (const uploaderId of new Set(countedTakes.map(take => take.uploaderId))) {
    const durationMs = sumDurations(countedTakes.filter(take => take.uploaderId === uploaderId))
    if (hasQuotaFor(getUsage(context, uploaderId), durationMs)) continue
    const message = `durationMs ${durationMs} exceeds the quota of uploader ${uploaderId}`
    throw createQuotaError(getUsage(context, userId), message, { uploaderId })
  }
}

function publishRows (context, albumId, rows) {
  publishUserChanges(context, rows.filter(isTake).map(take => take.uploaderId))
  return publishAlbumChange(context, albumId)
}

/** Returns the revisions. */
export function deleteRow (context, row, userId) {
  const albumId = getRowAlbum(context, row).id
  if (context.deletionsById.has(row.id)) return getRevisions(context, albumId)

  const rows = listRowGroup(context, row)
  const deletion = { deletedBy: userId, deletedAt: getTimestamp() }
  for (const { id } of rows) context.deletionsById.set(id, deletion)
  return publishRows(context, albumId, rows)
}

/** Returns the revisions. */
export function restoreRow (context, row, userId) {
  const albumId = getRowAlbum(context, row).id
  if (!context.deletionsById.has(row.id)) return getRevisions(context, albumId)
  if (!canRestoreRow(context, row, userId)) throw createNotFoundError()

  const rows = listRowGroup(context, row)
  assertUploadersHaveQuota(context, rows.filter(isTake), userId)
  const restoredIds = [albumId, row.trackId, ...rows.map(({ id }) => id)]
  for (const id of restoredIds) context.deletionsById.delete(id)
  return publishRows(context, albumId, rows)
}
