import { TOKEN_REVOCATION_QUEUE } from './service.js'

export default async function registerIdentityJobs (server) {
  const { jobs, identityVerifier } = server.context

  jobs.defineQueue({
    name: TOKEN_REVOCATION_QUEUE,
    options: { retryLimit: 10, retryDelay: 60 },
    handleJob: ({ refreshToken }) => identityVerifier.revokeAppleToken(refreshToken)
  })
}
