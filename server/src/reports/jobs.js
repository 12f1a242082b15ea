import { REMOVAL_QUEUE, REMOVAL_TYPES } from './removal.js'

export default async function registerReportJobs (server) {
  const { context } = server

  context.jobs.defineQueue({
    name: REMOVAL_QUEUE,
    async handleJob ({ type, id }) {
      const { findTarget, removeTarget } = REMOVAL_TYPES.get(type)
      if (await findTarget(context.database, id)) await removeTarget(context, id)
    }
  })
}
