// The context holds a process's dependencies. Routes and jobs read it from `server.context`, and
// pass it to services as their first argument.
import { createDatabase, runWithSchemaLock } from './database/database.js'
import { createJobQueue } from './jobs/job-queue.js'
import { createMailer } from './mail/mailer.js'
import { convertSource } from './media/convert-source.js'
import { createRealtime } from './realtime/realtime.js'
import { createStorage } from './storage/storage.js'
import { createActiveUploads } from './uploads/active-uploads.js'

export async function createContext ({ config, log, ...injectedServices }) {
  const storage = await createStorage(config.mediaDirectory)
  const database = createDatabase(config, log)
  await runWithSchemaLock(database, () => database.migrate.latest())
  return {
    ...injectedServices,
    config,
    log,
    storage,
    database,
    convertSource,
    activeUploads: createActiveUploads(),
    mailer: createMailer(config, log),
    jobs: createJobQueue({ config, database, log }),
    realtime: createRealtime({ config, database, log })
  }
}

/** Jobs stop first, because they use the others. */
export async function closeContext ({ jobs, pushSender, realtime, database }) {
  await jobs.stopJobs()
  await pushSender.closeConnections()
  await realtime.stopRealtime()
  await database.destroy()
}
