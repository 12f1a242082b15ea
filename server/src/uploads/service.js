import { MAX_TAKE_BYTE_COUNT, MAX_UNCOUNTED_SOURCE_BYTE_COUNT } from '@takesheet/common/limits.js'
import { enqueueConversion } from '../conversion/service.js'
import { ApiError, assertWithinLimit, createFieldError } from '../http/api-error.js'
import { getUsage, sumUncountedSourceBytes } from '../quota/queries.js'
import { assertQuota } from '../quota/service.js'
import { getCurrentRevisions } from '../realtime/events.js'
import { getSourceFile } from '../storage/files.js'
import { assertUploader, authorizeTake, lockMemberTake, lockTake } from '../takes/access.js'
import { findTake, lockTakeRow, updateTake } from '../takes/queries.js'
import { getTakeResponse, publishTake } from '../takes/service.js'
import { lockOwnUser } from '../users/service.js'
import { buildWholeFileRange } from './byte-range.js'

async function assertSourceStorage (database, userId, addedByteCount) {
  const byteCount = await sumUncountedSourceBytes(database, userId) + addedByteCount
  assertWithinLimit('source_storage_full', byteCount, MAX_UNCOUNTED_SOURCE_BYTE_COUNT)
}

/** Throws unless `userId` can write `range` to the take's source now. */
async function authorizeChunk (database, take, { userId, range }) {
  await authorizeTake(database, take, { userId })
  assertUploader(take, userId)
  const { status, receivedBytes } = take
  const { byteOffset, sourceByteCount } = range

  if (take.failureCode === 'upload_expired') {
    throw new ApiError('upload_expired', 'the upload was idle too long; retry starts from byte 0')
  }
  if (status !== 'uploading' || byteOffset !== receivedBytes) {
    const message = status === 'uploading'
      ? `byteOffset ${byteOffset} does not match receivedBytes ${receivedBytes}`
      : `the source is complete with receivedBytes ${receivedBytes}`
    throw new ApiError('offset_mismatch', message, { receivedBytes })
  }

  if (byteOffset === 0) {
    await assertSourceStorage(database, userId, sourceByteCount)
  } else if (sourceByteCount !== take.sourceByteCount) {
    throw createFieldError('content-range', `must keep the total of ${take.sourceByteCount} bytes`)
  }
}

/** A media backup that is older than the database's can hold less than `receivedBytes`. */
function clampReceivedBytes ({ database, storage }, takeId) {
  return database.transaction(async transaction => {
    const take = await lockTakeRow(transaction, takeId)
    if (take?.status !== 'uploading') return
    const storedByteCount = await storage.getByteCount(getSourceFile(take))
    const receivedBytes = Math.min(take.receivedBytes, storedByteCount)
    await updateTake(transaction, takeId, { receivedBytes })
  })
}

function commitChunk (context, { takeId, userId, range, temporaryPath }) {
  const { byteOffset, sourceByteCount } = range
  const receivedBytes = byteOffset + range.byteCount
  const isComplete = receivedBytes === sourceByteCount

  return context.database.transaction(async transaction => {
    // The first chunk reserves the user's storage, and the last one changes the album. Chunks in
    // between lock only their take, so they delay nobody's edits.
    if (byteOffset === 0) await lockOwnUser(transaction, userId)
    const take = isComplete
      ? await lockTake(transaction, takeId)
      : await lockTakeRow(transaction, takeId)
    await authorizeChunk(transaction, take, { userId, range })

    await context.storage.commitChunk(temporaryPath, getSourceFile(take), byteOffset)
    await updateTake(transaction, takeId, {
      receivedBytes,
      sourceByteCount,
      status: isComplete ? 'processing' : 'uploading',
      progressedAt: transaction.fn.now()
    })
    if (!isComplete) return { receivedBytes, revisions: {} }

    await enqueueConversion(context, transaction, { id: takeId, sourceByteCount })
    const { revisions } = await publishTake(context, transaction, takeId)
    return { receivedBytes, revisions }
  })
}

function receiveChunk (context, { takeId, userId, range, body }) {
  const { storage } = context
  return storage.runWithTemporaryPath(async temporaryPath => {
    const byteCount = await storage.writeTemporaryFile(temporaryPath, body)
    if (range && byteCount !== range.byteCount) {
      throw createFieldError('body', `has ${byteCount} bytes, content-range ${range.byteCount}`)
    }
    return commitChunk(context, {
      takeId, userId, temporaryPath, range: range ?? buildWholeFileRange(byteCount)
    })
  })
}

/**
 * Stores `body`, an async iterable of Buffers, at `range` of the take's source, or as the whole
 * source when `range` is undefined. No connection or lock is held while the body arrives.
 */
export async function writeSource (context, { takeId, userId }, { range, body }) {
  const { activeUploads, database, storage } = context
  const take = await findTake(database, takeId)
  await authorizeChunk(database, take, { userId, range: range ?? buildWholeFileRange(0) })
  assertQuota(await getUsage(database, userId))
  if (await storage.getByteCount(getSourceFile(take)) < take.receivedBytes) {
    await clampReceivedBytes(context, takeId)
  }

  const byteCount = range?.byteCount ?? MAX_TAKE_BYTE_COUNT
  return activeUploads.trackUpload({ userId, byteCount }, async otherByteCount => {
    if (otherByteCount > 0) await assertSourceStorage(database, userId, otherByteCount + byteCount)
    return receiveChunk(context, { takeId, userId, range, body })
  })
}

export function retryTake (context, access) {
  return context.database.transaction(async transaction => {
    await lockOwnUser(transaction, access.userId)
    const { take, album } = await lockMemberTake(transaction, access)
    assertUploader(take, access.userId)
    if (take.status !== 'failed') {
      return getTakeResponse(transaction, take.id, getCurrentRevisions(album))
    }
    assertQuota(await getUsage(transaction, access.userId), take.durationMs)

    const isSourceWhole = take.receivedBytes === take.sourceByteCount
    await updateTake(transaction, take.id, {
      status: isSourceWhole ? 'processing' : 'uploading',
      failureCode: null,
      progressedAt: transaction.fn.now()
    })
    if (isSourceWhole) await enqueueConversion(context, transaction, take)
    return publishTake(context, transaction, take.id)
  })
}
