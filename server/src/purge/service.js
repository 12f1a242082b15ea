import { randomUUID } from 'node:crypto'
import { IDLE_UPLOAD_LIFETIME_MS } from '@takesheet/common/limits.js'
import { DAY_MS, HOUR_MS } from '@takesheet/common/time.js'
import { failConversion } from '../conversion/service.js'
import { eraseDeletion } from '../deletions/erasure.js'
import { enqueueFileRemoval, getSourceFile } from '../storage/files.js'
import { lockTake } from '../takes/access.js'
import { updateTake } from '../takes/queries.js'
import { publishTake } from '../takes/service.js'
import { deleteExpiredRows, listExpiredDeletions, listStalledTakes } from './queries.js'

// Longer than all attempts of one conversion, so it applies only to a take whose job was lost.
const PROCESSING_TIMEOUT_MS = DAY_MS
// Longer than one attempt, so that no running conversion loses its output.
const TEMPORARY_FILE_LIFETIME_MS = 3 * HOUR_MS

function expireUpload (context, { id, progressedAt }) {
  return context.database.transaction(async transaction => {
    const take = await lockTake(transaction, id)
    if (!take || take.progressedAt > progressedAt || take.status !== 'uploading') return

    await enqueueFileRemoval(context, transaction, [getSourceFile(take)])
    await updateTake(transaction, id, {
      status: 'failed',
      failureCode: 'upload_expired',
      // A new key, so that the pending removal cannot delete the file of a retry.
      sourceKey: randomUUID(),
      sourceByteCount: null,
      receivedBytes: 0
    })
    await publishTake(context, transaction, id)
  })
}

/** Each item has its own transaction, so an interrupted run loses no work. */
export async function purgeExpiredData (context, signal) {
  const { database, storage } = context
  await storage.removeTemporaryFiles(TEMPORARY_FILE_LIFETIME_MS)
  await deleteExpiredRows(database)
  for (const take of await listStalledTakes(database, 'processing', PROCESSING_TIMEOUT_MS)) {
    await failConversion(context, take.id, 'conversion_failed')
  }
  for (const take of await listStalledTakes(database, 'uploading', IDLE_UPLOAD_LIFETIME_MS)) {
    await expireUpload(context, take)
  }
  for (const deletion of await listExpiredDeletions(database)) {
    signal?.throwIfAborted()
    await eraseDeletion(context, deletion)
  }
}
