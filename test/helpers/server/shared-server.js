import { after } from 'node:test'

import { waitForDueJobs } from '#test/helpers/jobs/index.js'
import { runAfterAllFiles } from '#test/helpers/run-test-files.js'

import { startTestServer } from './test-server.js'
import { waitUntil } from './wait-until.js'

const LOCK_NOT_AVAILABLE_CODE = '55P03'

let sharedServer

/**
 * Returns false while a request of the previous file holds a lock. Waiting for that lock could
 * deadlock with the request.
 */
async function truncateTables (database, tableNames) {
  try {
    await database.raw('lock table :tableNames: nowait; truncate :tableNames:', { tableNames })
    return true
  } catch (error) {
    if (error.code !== LOCK_NOT_AVAILABLE_CODE) throw error
    return false
  }
}

async function clearServerData ({ context, database, inbox, pushes }) {
  await database('pgboss.job').whereNot({ state: 'active' }).delete()
  await waitForDueJobs({ database })
  const tableNames = await database('pgTables')
    .where({ schemaname: 'public' })
    .whereNot('tablename', 'like', 'knex%')
    .pluck('tablename')
  await waitUntil('empty tables', () => truncateTables(database, tableNames))
  await context.storage.removeTemporaryFiles(0)
  inbox.messages.length = 0
  pushes.length = 0
}

/**
 * Returns a server without data, for one test file. With `options` for `startTestServer` it is the
 * file's own; otherwise the files of this process use the same one in turn.
 */
export async function setUpServer (options) {
  if (options) {
    const testServer = await startTestServer(options)
    after(testServer.stopServer)
    return testServer
  }

  if (!sharedServer) {
    sharedServer = await startTestServer()
    runAfterAllFiles(sharedServer.stopServer)
  } else {
    await clearServerData(sharedServer)
  }
  return sharedServer
}
