// Runs jobs through pg-boss's fetch, complete and fail. Its own `work` loop cannot abort a handler,
// notices a killed worker only when the job expires, and leaves a rejection unhandled when the
// database is unreachable as a job ends.
import { EventEmitter } from 'node:events'
import { SECOND_MS } from '@takesheet/common/time.js'
import {
  deleteHeartbeat, deleteStaleHeartbeats, listDueQueueNames, renewHeartbeats, upsertHeartbeat
} from './queries.js'

const POLL_INTERVAL_MS = 500
const HEARTBEAT_INTERVAL_MS = 2 * SECOND_MS
const HEARTBEAT_TIMEOUT_MS = 15 * SECOND_MS

/** `events` emits 'jobEnded' with `{ queueName, outcome, durationMs }`. */
export function createWorker ({ boss, database, log }) {
  const events = new EventEmitter()
  const queueStatesByName = new Map()
  const abortControllersByJob = new Map()
  const pendingTasks = new Set()
  let timers = []
  let isRunning = false

  /** Runs a promise in the background; `stopWorker` waits for it. */
  function trackTask (promise) {
    const task = promise
      .catch(error => log.warn({ err: error }, 'job state could not be updated'))
      .finally(() => pendingTasks.delete(task))
    pendingTasks.add(task)
  }

  async function runJob (queue, job) {
    const jobLog = log.child({ queueName: queue.name, jobId: job.id, retryCount: job.retryCount })
    const abortController = new AbortController()
    const expiryTimer = setTimeout(() => abortController.abort(), job.expireInSeconds * SECOND_MS)
    const startTimeMs = performance.now()
    let outcome = 'completed'
    abortControllersByJob.set(job, abortController)
    if (!isRunning) abortController.abort()
    try {
      await upsertHeartbeat(database, job)
      const { signal } = abortController
      await queue.handleJob(job.data, { signal, retryCount: job.retryCount })
      await boss.complete(queue.name, job.id)
    } catch (error) {
      outcome = 'failed'
      jobLog.error({ err: error }, 'job failed')
      await boss.fail(queue.name, job.id)
    } finally {
      clearTimeout(expiryTimer)
      abortControllersByJob.delete(job)
    }
    await deleteHeartbeat(database, job.id)
    const durationMs = Math.round(performance.now() - startTimeMs)
    jobLog.info({ outcome, durationMs }, 'job ended')
    events.emit('jobEnded', { queueName: queue.name, outcome, durationMs })
  }

  /** Occupies one of the queue's concurrency slots until the queue is empty. */
  async function drainQueue (state) {
    state.activeCount++
    try {
      while (state.mayHaveJobs) {
        if (!isRunning) return
        state.mayHaveJobs = false
        const [job] = await boss.fetch(state.queue.name, { batchSize: 1, includeMetadata: true })
        if (!job) continue
        wakeQueue(state.queue.name)
        await runJob(state.queue, job)
      }
    } finally {
      state.activeCount--
    }
  }

  function wakeQueue (name) {
    if (!isRunning) return
    const state = queueStatesByName.get(name)
    state.mayHaveJobs = true
    if (state.activeCount < state.queue.concurrency) trackTask(drainQueue(state))
  }

  /** Finds delayed jobs, and those that another process has enqueued, with one query. */
  async function wakeDueQueues () {
    const names = await listDueQueueNames(database)
    names.filter(name => queueStatesByName.has(name)).forEach(wakeQueue)
  }

  /** Fails the jobs of workers that stopped sending heartbeats, which makes pg-boss retry them. */
  async function checkHeartbeats () {
    const jobIds = [...abortControllersByJob.keys()].map(job => job.id)
    if (jobIds.length > 0) await renewHeartbeats(database, jobIds)
    const staleHeartbeats = await deleteStaleHeartbeats(database, HEARTBEAT_TIMEOUT_MS)
    for (const { queueName, jobId } of staleHeartbeats) {
      log.warn({ queueName, jobId }, 'job heartbeat timed out')
      await boss.fail(queueName, jobId)
    }
  }

  function startWorker (queues) {
    isRunning = true
    for (const queue of queues) {
      queueStatesByName.set(queue.name, { queue, activeCount: 0, mayHaveJobs: false })
    }
    timers = [
      setInterval(() => trackTask(wakeDueQueues()), POLL_INTERVAL_MS),
      setInterval(() => trackTask(checkHeartbeats()), HEARTBEAT_INTERVAL_MS)
    ]
  }

  /** Aborts the running jobs, which another worker or the next start retries. */
  async function stopWorker () {
    isRunning = false
    timers.forEach(clearInterval)
    for (const abortController of abortControllersByJob.values()) abortController.abort()
    await Promise.all(pendingTasks)
  }

  return { events, startWorker, stopWorker, wakeQueue }
}
