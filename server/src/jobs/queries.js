import { buildTimeFromNow } from '../database/database.js'

/** Returns the names of the queues that have a job which can start now. */
export function listDueQueueNames (database) {
  return database('pgboss.job')
    .distinct()
    .where('state', '<', 'active')
    .where('startAfter', '<', database.fn.now())
    .pluck('name')
}

export function upsertHeartbeat (database, job) {
  return database('jobHeartbeats')
    .insert({ jobId: job.id, queueName: job.name, updatedAt: database.fn.now() })
    .onConflict('jobId')
    .merge()
}

export function renewHeartbeats (database, jobIds) {
  return database('jobHeartbeats').whereIn('jobId', jobIds).update({ updatedAt: database.fn.now() })
}

export function deleteHeartbeat (database, jobId) {
  return database('jobHeartbeats').where({ jobId }).delete()
}

/** Returns the deleted rows as `{ jobId, queueName }`. */
export function deleteStaleHeartbeats (database, timeoutMs) {
  return database('jobHeartbeats')
    .where('updatedAt', '<', buildTimeFromNow(database, -timeoutMs))
    .delete(['jobId', 'queueName'])
}
