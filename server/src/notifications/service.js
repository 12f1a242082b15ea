import { createUnauthorizedError } from '../auth/authentication.js'
import { ApiError } from '../http/api-error.js'
import { addToImportBatch } from './import-batches.js'
import { lockSession, replacePushToken } from './queries.js'
import { NOTIFICATION_QUEUE } from './queues.js'

export async function registerPushToken ({ database, pushSender }, pushToken) {
  if (!pushSender.supportsPlatform(pushToken.platform)) {
    const message = `platform ${pushToken.platform} has no push credentials configured`
    throw new ApiError('service_unavailable', message)
  }
  await database.transaction(async transaction => {
    if (!await lockSession(transaction, pushToken.sessionId)) throw createUnauthorizedError()
    await replacePushToken(transaction, pushToken)
  })
}

/** Call in the transaction that creates the comment. */
export function enqueueCommentNotification ({ jobs }, transaction, comment) {
  return jobs.enqueueJob(transaction, NOTIFICATION_QUEUE, { commentId: comment.id })
}

/** Call in the transaction that makes the take ready. */
export function enqueueTakeNotification (context, transaction, take) {
  if (take.sourceType === 'import') return addToImportBatch(context, transaction, take.id)
  return context.jobs.enqueueJob(transaction, NOTIFICATION_QUEUE, { takeIds: [take.id] })
}
