import { canRemoveMembers } from '@takesheet/common/albums.js'
import { lockMemberAlbum } from '../albums/access.js'
import { markDeleted } from '../deletions/soft-delete.js'
import { ApiError } from '../http/api-error.js'
import { deleteInvites } from '../invites/queries.js'
import { getCurrentRevisions, publishAlbumChange } from '../realtime/events.js'
import { deleteMembership, listMemberIds } from './queries.js'

export function removeMember (context, { albumId, userId }, memberId) {
  return context.database.transaction(async transaction => {
    const album = await lockMemberAlbum(transaction, { albumId, userId, allowsDeleted: true })
    const memberIds = await listMemberIds(transaction, albumId)
    const isLeaving = memberId === userId
    if (!isLeaving && !canRemoveMembers({ createdBy: album.createdBy, memberIds, userId })) {
      throw new ApiError('album_creator_only', `user ${userId} did not create album ${albumId}`)
    }
    if (!memberIds.includes(memberId)) return { revisions: getCurrentRevisions(album) }

    // The last member keeps the membership, and with it the right to restore the album.
    if (memberIds.length === 1) return markDeleted(context, transaction, { userId, album })

    await deleteMembership(transaction, { albumId, userId: memberId })
    if (!isLeaving) await deleteInvites(transaction, albumId)
    const options = { formerMemberIds: [memberId] }
    return { revisions: await publishAlbumChange(context, transaction, albumId, options) }
  })
}
