import { waitUntil } from '#test/helpers/server/index.js'

/** Resolves once no job is running or ready to run. Delayed jobs are not awaited. */
export function waitForDueJobs ({ database }) {
  return waitUntil('the due jobs to end', async () => {
    const job = await database('pgboss.job')
      .whereRaw("state < 'completed' and start_after <= now()")
      .first('id')
    return !job
  })
}

/** Runs a scheduled queue's job now, and the jobs that it enqueues. */
export async function runScheduledJob ({ context, database }, queueName) {
  await database.transaction(transaction => context.jobs.enqueueJob(transaction, queueName, {}))
  await waitForDueJobs({ database })
}

/** Runs the queue's waiting jobs now, whatever their delay. */
export async function runDelayedJobs ({ database }, queueName) {
  await database('pgboss.job').where({ name: queueName }).update({ startAfter: database.fn.now() })
  await waitForDueJobs({ database })
}
