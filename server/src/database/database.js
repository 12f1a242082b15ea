import { join } from 'node:path'
import knex from 'knex'
import pg from 'pg'
import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'
import { convertResult, convertToSnakeCase } from './identifiers.js'

const MIGRATION_DIRECTORY = join(import.meta.dirname, '../../migrations')
const CONNECTION_TIMEOUT_MS = 20 * SECOND_MS
// Releases the row locks of a process whose host failed without closing its connections.
const IDLE_TRANSACTION_TIMEOUT_MS = 5 * MINUTE_MS

/** Returns the options that all of a process's PostgreSQL connections share. */
export function getConnectionOptions (config) {
  return {
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS
  }
}

export function createDatabase (config, log) {
  // Counts, sums and byte counts are bigint, and all stay far below 2^53.
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  types.setTypeParser(pg.types.builtins.NUMERIC, Number)

  return knex({
    client: 'pg',
    connection: () => ({ ...getConnectionOptions(config), types }),
    pool: { min: 0, max: config.databasePoolSize },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    migrations: { directory: MIGRATION_DIRECTORY },
    // Keeps bound values, such as comment text, out of error messages and logs.
    compileSqlOnError: false,
    wrapIdentifier: (name, quoteIdentifier) => quoteIdentifier(convertToSnakeCase(name)),
    postProcessResponse: convertResult,
    log: { warn: message => log.warn(message), error: message => log.error(message) }
  })
}

/** Locks `key` until `transaction` ends, for something that has no row to lock. */
export function acquireAdvisoryLock (transaction, key) {
  return transaction.raw('select pg_advisory_xact_lock(hashtext(?))', [key])
}

/** Runs `changeSchema` in one process at a time, so processes that start together migrate once. */
export function runWithSchemaLock (database, changeSchema) {
  return database.transaction(async transaction => {
    await transaction.raw('set local idle_in_transaction_session_timeout = 0')
    await acquireAdvisoryLock(transaction, 'takesheet schema')
    await changeSchema()
  })
}

/** Calls the synchronous `callback` once `transaction` has committed, and never on a rollback. */
export async function runAfterCommit (transaction, callback) {
  const [{ status }] = await Promise.allSettled([transaction.executionPromise])
  if (status === 'fulfilled') callback()
}

/** Returns an SQL expression for the database's time plus `offsetMs`, which can be negative. */
export function buildTimeFromNow (database, offsetMs) {
  return database.raw("now() + ? * interval '1 millisecond'", [offsetMs])
}

export async function countRows (query) {
  const { rowCount } = await query.count({ rowCount: '*' }).first()
  return rowCount
}
