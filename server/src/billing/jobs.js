import {
  SUBSCRIPTION_REFRESH_QUEUE, enqueueDueRefreshes, importVoidedOrders, refreshSubscription
} from './service.js'

export default async function registerBillingJobs (server) {
  const { context } = server

  context.jobs.defineQueue({
    name: SUBSCRIPTION_REFRESH_QUEUE,
    options: { retryDelay: 30 },
    concurrency: 4,
    handleJob: purchase => refreshSubscription(context, purchase)
  })

  context.jobs.defineQueue({
    name: 'enqueue-subscription-refreshes',
    cron: '*/5 * * * *',
    handleJob: () => enqueueDueRefreshes(context)
  })

  context.jobs.defineQueue({
    name: 'import-voided-orders',
    cron: '3 * * * *',
    handleJob: () => importVoidedOrders(context)
  })
}
