import { randomUUID } from 'node:crypto'

import { buildOwnUser } from './entities.js'
import { getTimestamp } from './state.js'

/** The id is new in each run, so a phone never compares revisions with an earlier run's cache. */
export function upsertUser ({ usersById }, email) {
  const user = Object.values(usersById).find(other => other.email === email) ?? {
    id: randomUUID(),
    email,
    displayName: null,
    avatarUrl: null,
    locale: null,
    notifiesOnTake: true,
    notifiesOnComment: true,
    sharesListening: true,
    createdAt: getTimestamp()
  }
  usersById[user.id] = user
  return user
}

export function createSession (context, { id: userId }, pendingInviteToken = null) {
  const token = randomUUID()
  context.sessionsByToken.set(token, { id: randomUUID(), userId })
  return { token, user: buildOwnUser(context, userId), pendingInviteToken }
}

export function endSessions ({ sessionsByToken, io }, isMatch) {
  for (const [token, session] of sessionsByToken) {
    if (!isMatch(session)) continue
    sessionsByToken.delete(token)
    io.in(session.id).disconnectSockets(true)
  }
}
