import PgBoss from 'pg-boss'
import { getConnectionOptions, runAfterCommit, runWithSchemaLock } from '../database/database.js'
import { createWorker } from './worker.js'

const BOSS_POOL_SIZE = 2
const MAINTENANCE_INTERVAL_SECONDS = 15
const DEFAULT_QUEUE_OPTIONS = {
  retryLimit: 3, retryDelay: 1, retryBackoff: true, expireInSeconds: 900
}

/** Lets pg-boss run its statement on a knex transaction. */
function adaptTransaction (transaction) {
  return { executeSql: (text, values) => transaction.raw(text).options({ values }) }
}

export function createJobQueue ({ config, database, log }) {
  const isWorker = config.serverRole !== 'api'
  const boss = new PgBoss({
    ...getConnectionOptions(config),
    max: BOSS_POOL_SIZE,
    supervise: isWorker,
    schedule: isWorker,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS
  })
  boss.on('error', error => log.warn({ err: error }, 'job queue connection failed'))
  const worker = createWorker({ boss, database, log })
  const queues = []

  /**
   * Declares a queue; a domain's jobs.js calls this in every server role.
   * - `handleJob(data, { signal, retryCount })` must be idempotent. A rejection retries the job.
   *   `signal` aborts when the job expires or the process shuts down.
   * - `handleFinalFailure(data)` runs after the last retry has failed, expired or been killed.
   * - `options` are pg-boss queue options, and `cron` schedules the job, in UTC.
   */
  function defineQueue ({ name, options, concurrency = 1, cron, handleJob, handleFinalFailure }) {
    const queueOptions = { ...DEFAULT_QUEUE_OPTIONS, ...options }
    if (handleFinalFailure) {
      queueOptions.deadLetter = `${name}-failed`
      defineQueue({ name: queueOptions.deadLetter, handleJob: handleFinalFailure })
    }
    queues.push({ name, options: queueOptions, concurrency, cron, handleJob })
  }

  /** The job exists only if `transaction` commits. `options` are pg-boss send options. */
  async function enqueueJob (transaction, name, data, options) {
    // pg-boss drops a job for an unknown queue without an error.
    if (!queues.some(queue => queue.name === name)) throw new Error(`queue ${name} is not defined`)
    await boss.send(name, data, { ...options, db: adaptTransaction(transaction) })
    runAfterCommit(transaction, () => worker.wakeQueue(name))
  }

  async function startJobs () {
    await runWithSchemaLock(database, async () => {
      await boss.start()
      for (const { name, options, cron } of queues) {
        // createQueue leaves an existing queue's options as they are.
        await boss.createQueue(name, options)
        await boss.updateQueue(name, options)
        if (cron) await boss.schedule(name, cron)
      }
    })
    if (isWorker) worker.startWorker(queues)
  }

  async function stopJobs () {
    await worker.stopWorker()
    await boss.stop({ graceful: false })
  }

  /** Returns `[{ name, jobCount }]`, counting the jobs that wait for a worker. */
  function countWaitingJobs () {
    return Promise.all(queues.map(async ({ name }) => {
      return { name, jobCount: await boss.getQueueSize(name) }
    }))
  }

  return { defineQueue, enqueueJob, startJobs, stopJobs, countWaitingJobs, events: worker.events }
}
