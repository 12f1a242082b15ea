import { BEAT_DETECTION_QUEUE, detectTakeBeats, failDetection } from './service.js'

export default async function registerBeatJobs (server) {
  const { context } = server

  context.jobs.defineQueue({
    name: BEAT_DETECTION_QUEUE,
    concurrency: context.config.conversionConcurrency,
    handleJob: ({ takeId }, { signal }) => detectTakeBeats(context, takeId, signal),
    handleFinalFailure: ({ takeId }) => failDetection(context, takeId)
  })
}
