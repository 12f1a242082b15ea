import { FILE_REMOVAL_QUEUE } from './files.js'

export default async function registerStorageJobs (server) {
  const { jobs, storage } = server.context

  jobs.defineQueue({
    name: FILE_REMOVAL_QUEUE,
    options: { retryLimit: 15 },
    async handleJob ({ files }) {
      for (const file of files) await storage.removeFile(file)
    }
  })
}
