// The operator's permanent removal of an album or an account.
import { deleteAccount } from '../account/service.js'
import { findAlbum, lockAlbums } from '../albums/queries.js'
import { eraseDeletion } from '../deletions/erasure.js'
import { markDeleted } from '../deletions/soft-delete.js'
import { findUser } from '../users/queries.js'

export const REMOVAL_QUEUE = 'remove-for-operator'

async function removeAlbum (context, albumId) {
  const { deletionId } = await context.database.transaction(async transaction => {
    const [album] = await lockAlbums(transaction, [albumId])
    await markDeleted(context, transaction, { userId: null, album })
    return findAlbum(transaction, albumId)
  })
  await eraseDeletion(context, { id: deletionId, albumId })
}

export const REMOVAL_TYPES = new Map([
  ['album', { findTarget: findAlbum, removeTarget: removeAlbum }],
  ['account', { findTarget: findUser, removeTarget: deleteAccount }]
])
