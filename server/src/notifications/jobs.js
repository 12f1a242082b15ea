import { deliverPush, enqueueDeliveries } from './delivery.js'
import { checkImportBatch } from './import-batches.js'
import { IMPORT_BATCH_QUEUE, NOTIFICATION_QUEUE, PUSH_DELIVERY_QUEUE } from './queues.js'

export default async function registerNotificationJobs (server) {
  const { context } = server

  context.jobs.defineQueue({
    name: IMPORT_BATCH_QUEUE,
    handleJob: ({ takeId }) => checkImportBatch(context, takeId)
  })

  context.jobs.defineQueue({
    name: NOTIFICATION_QUEUE,
    handleJob: event => enqueueDeliveries(context, event)
  })

  context.jobs.defineQueue({
    name: PUSH_DELIVERY_QUEUE,
    concurrency: 8,
    handleJob: delivery => deliverPush(context, delivery)
  })
}
