import { hasQuotaFor } from '@takesheet/common/plans.js'
import { clampCommentTimes } from '../comments/queries.js'
import { MediaError } from '../media/media-error.js'
import { enqueueTakeNotification } from '../notifications/service.js'
import { getUsage } from '../quota/queries.js'
import { publishAlbumChange } from '../realtime/events.js'
import { getAacFile, getSourceFile } from '../storage/files.js'
import { lockTake } from '../takes/access.js'
import { findTake, updateTake } from '../takes/queries.js'
import { publishTake } from '../takes/service.js'
import { lockUsers } from '../users/queries.js'
import { insertAnalysis } from './queries.js'

export const CONVERSION_QUEUE = 'convert-take'

// The timeout allows for encoding 32 kbps audio at only ten times real time.
const MIN_SOURCE_BYTES_PER_SECOND = 40_000
const MIN_TIMEOUT_SECONDS = 120
const MAX_TIMEOUT_SECONDS = 7200

/** Call it in the transaction that sets the take's status to `processing`. */
export function enqueueConversion ({ jobs }, transaction, take) {
  const scaledSeconds = Math.ceil(take.sourceByteCount / MIN_SOURCE_BYTES_PER_SECOND)
  const expireInSeconds = Math.min(MIN_TIMEOUT_SECONDS + scaledSeconds, MAX_TIMEOUT_SECONDS)
  return jobs.enqueueJob(transaction, CONVERSION_QUEUE, { takeId: take.id }, { expireInSeconds })
}

export function failConversion (context, takeId, failureCode) {
  return context.database.transaction(async transaction => {
    const take = await lockTake(transaction, takeId)
    if (take?.status !== 'processing') return
    await updateTake(transaction, takeId, { status: 'failed', failureCode })
    await publishTake(context, transaction, takeId)
  })
}

/** The measured duration replaces the declared one. A deleted take is checked on restore. */
async function isWithinQuota (transaction, take, measuredDurationMs) {
  if (take.deletionId) return true
  const usage = await getUsage(transaction, take.uploaderId)
  return hasQuotaFor(usage, measuredDurationMs - take.durationMs)
}

async function storeOutput (context, transaction, take, { outputPath, analysis }) {
  const aacFile = getAacFile(take)
  await context.storage.commitFile(outputPath, aacFile)
  await insertAnalysis(transaction, take.id, analysis)
  await updateTake(transaction, take.id, {
    status: 'ready',
    aacByteCount: await context.storage.getByteCount(aacFile),
    thumbnailPeaks: JSON.stringify(analysis.thumbnailPeaks)
  })

  const clampedCount = await clampCommentTimes(transaction, take.id, analysis.durationMs)
  if (clampedCount > 0) {
    await publishAlbumChange(context, transaction, take.albumId, { payload: { takeId: take.id } })
  }
  if (!take.deletionId) await enqueueTakeNotification(context, transaction, take)
}

function completeConversion (context, { id, uploaderId }, output) {
  const { durationMs, sourceExtension, recordedAt } = output.analysis
  return context.database.transaction(async transaction => {
    await lockUsers(transaction, [uploaderId])
    const take = await lockTake(transaction, id)
    if (take?.status !== 'processing') return

    if (await isWithinQuota(transaction, take, durationMs)) {
      await storeOutput(context, transaction, take, output)
    } else {
      await updateTake(transaction, id, { status: 'failed', failureCode: 'quota_exceeded' })
    }
    await updateTake(transaction, id, {
      durationMs, sourceExtension, recordedAt: recordedAt ?? take.recordedAt
    })
    await publishTake(context, transaction, id)
  })
}

/** Idempotent. A deleted take is converted too, so that it is playable if it is restored. */
export async function convertTake (context, takeId, signal) {
  const { database, storage, log } = context
  const take = await findTake(database, takeId)
  if (take?.status !== 'processing') return

  const { sourceType, trimStartMs, timeZone } = take
  const sourcePath = storage.getPath(getSourceFile(take))
  try {
    await storage.runWithTemporaryPath(async outputPath => {
      const analysis = await context.convertSource({
        sourcePath, outputPath, sourceType, trimStartMs, timeZone, signal
      })
      await completeConversion(context, take, { outputPath, analysis })
    })
  } catch (error) {
    if (!(error instanceof MediaError)) throw error
    log.info({ takeId, err: error }, 'source refused')
    await failConversion(context, takeId, error.code)
  }
}
