// Collapses a member's consecutive imports into an album into one notification.
import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'
import {
  deletePendingImports, hasUnfinishedImports, insertPendingImport, listPendingImports
} from './queries.js'
import { IMPORT_BATCH_QUEUE, NOTIFICATION_QUEUE } from './queues.js'

const DEBOUNCE_MS = 10 * SECOND_MS
/** Replaces DEBOUNCE_MS while another import is still being uploaded or converted. */
const UNFINISHED_IMPORT_TIMEOUT_MS = 10 * MINUTE_MS

function enqueueBatchCheck ({ jobs }, transaction, takeId) {
  const startAfter = DEBOUNCE_MS / SECOND_MS
  return jobs.enqueueJob(transaction, IMPORT_BATCH_QUEUE, { takeId }, { startAfter })
}

export async function addToImportBatch (context, transaction, takeId) {
  await insertPendingImport(transaction, takeId)
  await enqueueBatchCheck(context, transaction, takeId)
}

/** Announces the batch that contains `takeId` if it has stopped growing, or checks again later. */
export function checkImportBatch (context, takeId) {
  return context.database.transaction(async transaction => {
    const pendingImports = await listPendingImports(transaction, takeId)
    if (pendingImports.length === 0) return

    const idleMs = Math.min(...pendingImports.map(take => take.ageMs))
    const expectsMore = await hasUnfinishedImports(transaction, takeId)
    if (idleMs < (expectsMore ? UNFINISHED_IMPORT_TIMEOUT_MS : DEBOUNCE_MS)) {
      return enqueueBatchCheck(context, transaction, takeId)
    }
    const takeIds = await deletePendingImports(transaction, pendingImports.map(take => take.id))
    await context.jobs.enqueueJob(transaction, NOTIFICATION_QUEUE, { takeIds })
  })
}
