import { SECOND_MS } from '@takesheet/common/time.js'
import { insertPendingImport } from './queries.js'
import { IMPORT_BATCH_QUEUE, NOTIFICATION_QUEUE } from './queues.js'

/** Imports that become ready less than this far apart belong to one batch. */
export const IMPORT_DEBOUNCE_MS = 15 * SECOND_MS

/** Call in the transaction that creates the comment. */
export async function enqueueCommentNotification ({ jobs }, transaction, comment) {
  await jobs.enqueueJob(transaction, NOTIFICATION_QUEUE, { commentId: comment.id })
}

/** Call in the transaction that makes the take ready. */
export async function enqueueTakeNotification ({ jobs }, transaction, take) {
  if (take.sourceType === 'recording') {
    return jobs.enqueueJob(transaction, NOTIFICATION_QUEUE, { takeIds: [take.id] })
  }
  await insertPendingImport(transaction, take.id)
  await jobs.enqueueJob(transaction, IMPORT_BATCH_QUEUE, { takeId: take.id, deferralCount: 0 }, {
    startAfter: IMPORT_DEBOUNCE_MS / SECOND_MS
  })
}
