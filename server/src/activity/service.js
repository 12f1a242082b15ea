import { lockMemberTake } from '../takes/access.js'
import { lockOwnUser } from '../users/service.js'
import { upsertListeningEntry, upsertOpenedTake } from './queries.js'

export function markTakeOpened ({ database }, access, seenCommentAt) {
  return database.transaction(async transaction => {
    await lockMemberTake(transaction, access)
    await upsertOpenedTake(transaction, { ...access, seenCommentAt })
    return {}
  })
}

export function recordListening ({ database }, access) {
  return database.transaction(async transaction => {
    const { sharesListening } = await lockOwnUser(transaction, access.userId)
    const { album } = await lockMemberTake(transaction, access)
    if (sharesListening) await upsertListeningEntry(transaction, { ...access, albumId: album.id })
    return {}
  })
}
