// The operator's command for erasing an album or an account. It takes the server's environment
// variables and enqueues a job, so a running worker removes the files and informs the members.
import { normalizeEmail } from '@takesheet/common/text.js'
import { findUserByEmail } from './account/queries.js'
import { loadConfig } from './config.js'
import { createDatabase } from './database/database.js'
import { uuidSchema } from './http/schemas.js'
import { createJobQueue } from './jobs/job-queue.js'
import { REMOVAL_QUEUE, REMOVAL_TYPES } from './reports/removal.js'

const USAGE = 'usage: node server/src/remove.js (album ALBUM_ID | account USER_ID | account EMAIL)'

function findTarget (database, type, identifier) {
  if (identifier.match(uuidSchema.pattern)) {
    return REMOVAL_TYPES.get(type).findTarget(database, identifier)
  }
  if (type === 'account') return findUserByEmail(database, normalizeEmail(identifier))
  throw new Error(USAGE)
}

async function enqueueRemoval ([type, identifier]) {
  if (!REMOVAL_TYPES.has(type) || !identifier) throw new Error(USAGE)
  const config = { ...loadConfig(process.env), serverRole: 'api' }
  const database = createDatabase(config, console)
  const target = await findTarget(database, type, identifier)
  if (!target) throw new Error(`${type} ${identifier} does not exist`)

  const jobs = createJobQueue({ config, database, log: console })
  jobs.defineQueue({ name: REMOVAL_QUEUE })
  await jobs.startJobs()
  await database.transaction(transaction => {
    return jobs.enqueueJob(transaction, REMOVAL_QUEUE, { type, id: target.id })
  })
  console.log(`Enqueued the removal of ${type} ${target.id}`)
  await jobs.stopJobs()
  await database.destroy()
}

try {
  await enqueueRemoval(process.argv.slice(2))
} catch (error) {
  console.error(error.message || error.code)
  process.exit(1)
}
