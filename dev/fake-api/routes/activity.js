import { findTake } from '#core/library/album-state.js'

import { getDisplayName } from '../entities.js'
import { findMember, getAccess, getMemberTake } from '../membership.js'
import { getTimestamp } from '../state.js'

function isEntryVisible (context, { userId, albumId, takeId }, viewerId) {
  const album = context.albumsById[albumId]
  const isTakeLive = takeId in album.takesById && !context.deletionsById.has(takeId)
  return isTakeLive && userId !== viewerId && [userId, viewerId].every(id => findMember(album, id))
}

export default async function registerActivityRoutes (server) {
  const { context } = server

  server.put('/takes/:id/opened', async request => {
    const key = `${request.userId}/${getMemberTake(context, getAccess(request)).id}`
    const seenTimes = [context.seenCommentTimesByKey.get(key), request.body.seenCommentAt]
    context.seenCommentTimesByKey.set(key, seenTimes.filter(Boolean).sort().at(-1) ?? null)
    return {}
  })

  server.put('/takes/:id/listening', async ({ params: { id }, userId }) => {
    const { albumId } = getMemberTake(context, { id, userId })
    if (!context.usersById[userId].sharesListening) return {}
    context.listeningEntries = [
      { userId, albumId, takeId: id, playedAt: getTimestamp() },
      ...context.listeningEntries
        .filter(entry => entry.userId !== userId || entry.albumId !== albumId)
    ]
    return {}
  })

  server.get('/me/recent-listening', async ({ userId }) => ({
    entries: context.listeningEntries
      .filter(entry => isEntryVisible(context, entry, userId))
      .map(entry => ({
        ...entry,
        displayName: getDisplayName(context, entry.userId),
        trackId: findTake(context.albumsById, entry.takeId).trackId
      }))
  }))
}
