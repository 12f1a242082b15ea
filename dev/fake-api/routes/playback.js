import staticFiles from '@fastify/static'

import { createUnauthorizedError } from '#server/auth/authentication.js'
import { ApiError } from '#server/http/api-error.js'
import { buildStreamUrl, verifyStreamQuery } from '#server/playback/stream-url.js'
import { assertQuota } from '#server/quota/service.js'
import { assertTakeReady, assertUploader } from '#server/takes/access.js'

import { CANNED_ANALYSIS } from '../canned-take/analysis.js'
import { AUDIO_DIRECTORY, AUDIO_FILE_NAME } from '../canned-take/files.js'
import { getAccess, getMemberTake } from '../membership.js'
import { listOwnTakes } from '../state.js'
import { getUsage } from '../usage.js'

function getSignedUrlUserId ({ signingSecret, sessionsByToken }, { params, query }) {
  const sessionId = verifyStreamQuery(signingSecret, params.id, query)
  const session = [...sessionsByToken.values()].find(({ id }) => id === sessionId)
  if (!session) throw createUnauthorizedError()
  return session.userId
}

function assertPlayable (context, access) {
  assertTakeReady(getMemberTake(context, access))
  assertQuota(getUsage(context, access.userId))
}

export default async function registerPlaybackRoutes (server) {
  const { context } = server
  await server.register(staticFiles, { root: AUDIO_DIRECTORY, serve: false })

  function getAnalysis (request) {
    assertTakeReady(getMemberTake(context, getAccess(request)))
    return CANNED_ANALYSIS
  }

  server.get('/takes/:id/packet-index', async request => getAnalysis(request).packetIndex)
  server.get('/takes/:id/fine-peaks', async request => getAnalysis(request).finePeaks)
  server.post('/takes/:id/beats', async request => ({ beats: getAnalysis(request).beats }))

  server.get('/takes/:id/stream', async (request, reply) => {
    const userId = request.userId ?? getSignedUrlUserId(context, request)
    assertPlayable(context, { id: request.params.id, userId })
    return reply.sendFile(AUDIO_FILE_NAME)
  })

  server.post('/takes/:id/stream-url', async ({ params: { id }, userId, sessionId }) => {
    assertPlayable(context, { id, userId })
    return buildStreamUrl(context.signingSecret, { takeId: id, sessionId })
  })

  server.get('/takes/:id/export', async ({ params: { id }, query, userId }, reply) => {
    const ownTake = listOwnTakes(context, userId).find(take => take.id === id)
    const take = ownTake ?? getMemberTake(context, { id, userId })
    if (query.format === 'aac') {
      assertTakeReady(take)
      return reply.sendFile(AUDIO_FILE_NAME)
    }
    assertUploader(take, userId)
    const { chunks, isComplete } = context.sourcesByTakeId.get(id)
    if (!isComplete) throw new ApiError('take_not_ready', `take status is ${take.status}`)
    return Buffer.concat(chunks)
  })
}
