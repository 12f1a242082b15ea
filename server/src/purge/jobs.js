import { purgeExpiredData } from './service.js'

const HOURLY_CRON = '17 * * * *'

export default async function registerPurgeJobs (server) {
  const { context } = server

  context.jobs.defineQueue({
    name: 'purge-expired-data',
    cron: HOURLY_CRON,
    handleJob: (data, { signal }) => purgeExpiredData(context, signal)
  })
}
