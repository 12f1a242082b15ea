import { MAX_TAKES_PER_TRACK, MAX_TAKE_DURATION_MS } from '@takesheet/common/limits.js'
import { isErasedTake } from '../deletions/queries.js'
import { assertWithinLimit, createIdConflictError, createNotFoundError } from '../http/api-error.js'
import { getUsage } from '../quota/queries.js'
import { assertQuota } from '../quota/service.js'
import {
  getCurrentRevisions, publishAlbumChange, publishAlbumChanges, publishUserChanges
} from '../realtime/events.js'
import { lockMemberTrack } from '../tracks/access.js'
import { clearMainTake, findTrack } from '../tracks/queries.js'
import { lockOwnUser } from '../users/service.js'
import { assertUploader, authorizeTake, lockMemberTake, lockTake } from './access.js'
import {
  countTakes, findTake, findTakeEntity, findTakeWithPeaks, insertTake, updateTake
} from './queries.js'
import { takeProperties } from './schemas.js'
import { parseTimeZone } from './time-zone.js'

/** Returns only the API's fields, because no response schema filters an event. */
async function getPublicTake (database, takeId) {
  const take = await findTakeEntity(database, takeId)
  return Object.fromEntries(Object.keys(takeProperties).map(name => [name, take[name]]))
}

export async function getTakeResponse (database, takeId, revisions) {
  return { ...await getPublicTake(database, takeId), revisions }
}

/** Publishes a new take or a new status, which also changes usage. Returns the write response. */
export async function publishTake (context, transaction, takeId, event = 'take:status') {
  const take = await getPublicTake(transaction, takeId)
  const options = { event, payload: { take } }
  const revisions = await publishAlbumChange(context, transaction, take.albumId, options)
  publishUserChanges(context, transaction, [take.uploaderId])
  return { ...take, revisions }
}

/** Call it after adding a take; the error rolls the addition back. */
export async function assertTakeCount (transaction, trackId) {
  assertWithinLimit('too_many_takes', await countTakes(transaction, trackId), MAX_TAKES_PER_TRACK)
}

function buildTakeRow (fields, uploaderId) {
  return {
    ...fields,
    uploaderId,
    recordedAt: new Date(fields.recordedAt),
    timeZone: parseTimeZone(fields.timeZone),
    durationMs: Math.round(fields.durationMs ?? 0),
    trimStartMs: Math.round(fields.trimStartMs ?? 0)
  }
}

export async function createTake (context, { userId, ...fields }) {
  const row = buildTakeRow(fields, userId)
  const { id, trackId, durationMs } = row
  assertWithinLimit('take_too_long', durationMs, MAX_TAKE_DURATION_MS)

  return context.database.transaction(async transaction => {
    await lockOwnUser(transaction, userId)
    const existingTake = await findTake(transaction, id)
    if (existingTake?.uploaderId === userId) {
      const { album } = await authorizeTake(transaction, existingTake, { userId })
      return getTakeResponse(transaction, id, getCurrentRevisions(album))
    }
    if (await isErasedTake(transaction, { takeId: id, userId })) throw createNotFoundError()

    const { album } = await lockMemberTrack(transaction, { trackId, userId })
    // A take of unknown duration needs some quota, or its conversion would certainly fail.
    assertQuota(await getUsage(transaction, userId), Math.max(durationMs, 1))
    const isInserted = await insertTake(transaction, { ...row, albumId: album.id })
    if (!isInserted) throw createIdConflictError(id)
    await assertTakeCount(transaction, trackId)
    return publishTake(context, transaction, id, 'take:new')
  })
}

export async function getTake ({ database }, access) {
  const take = await findTakeWithPeaks(database, access.takeId)
  await authorizeTake(database, take, access)
  return take
}

export function editTake (context, access, changes) {
  return context.database.transaction(async transaction => {
    const { take } = await lockMemberTake(transaction, access)
    await updateTake(transaction, take.id, changes)
    const revisions = await publishAlbumChange(context, transaction, take.albumId)
    return getTakeResponse(transaction, take.id, revisions)
  })
}

export function moveTake (context, { takeId, userId }, trackId) {
  return context.database.transaction(async transaction => {
    const albumId = (await findTrack(transaction, trackId))?.albumId
    if (!albumId) throw createNotFoundError()

    // Both albums are locked in one statement, so two opposite moves cannot deadlock.
    const take = await lockTake(transaction, takeId, [albumId])
    await authorizeTake(transaction, take, { userId })
    const { album } = await lockMemberTrack(transaction, { trackId, userId })
    if (take.trackId === trackId) {
      return getTakeResponse(transaction, takeId, getCurrentRevisions(album))
    }
    if (take.albumId !== albumId) assertUploader(take, userId)

    await clearMainTake(transaction, takeId)
    await updateTake(transaction, takeId, { trackId, albumId })
    await assertTakeCount(transaction, trackId)
    const revisions = await publishAlbumChanges(context, transaction, [take.albumId, albumId])
    return getTakeResponse(transaction, takeId, revisions)
  })
}
