import { CONVERSION_QUEUE, convertTake, failConversion } from './service.js'

export default async function registerConversionJobs (server) {
  const { context } = server

  context.jobs.defineQueue({
    name: CONVERSION_QUEUE,
    concurrency: context.config.conversionConcurrency,
    handleJob: ({ takeId }, { signal }) => convertTake(context, takeId, signal),
    handleFinalFailure: ({ takeId }) => failConversion(context, takeId, 'conversion_failed')
  })
}
