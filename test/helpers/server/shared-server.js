import { after } from 'node:test'

import { waitForDueJobs } from '#test/helpers/jobs/index.js'
import { runAfterAllFiles } from '#test/helpers/run-test-files.js'

import { startTestServer } from './test-server.js'

let sharedServer

async function clearServerData ({ context, database, inbox, pushes }) {
  await database('pgboss.job').whereNot({ state: 'active' }).delete()
  await waitForDueJobs({ database })
  const tableNames = await database('pgTables')
    .where({ schemaname: 'public' })
    .whereNot('tablename', 'like', 'knex%')
    .pluck('tablename')
  await database.raw('truncate ??', [tableNames])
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
