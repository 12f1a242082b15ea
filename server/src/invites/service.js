import { LINK_TOKEN_LENGTH, buildWebLink } from '@takesheet/common/links.js'
import { lockMemberAlbum } from '../albums/access.js'
import { lockAlbums } from '../albums/queries.js'
import { generateToken } from '../auth/tokens.js'
import { ApiError } from '../http/api-error.js'
import { addMember } from '../members/add-member.js'
import { listMemberIds, listMembers } from '../members/queries.js'
import { getCurrentRevisions, publishAlbumChange } from '../realtime/events.js'
import { buildImageUrl } from '../storage/images.js'
import { lockOwnUser } from '../users/service.js'
import { deleteInvites, findInvite, insertInvite } from './queries.js'

async function getInvite (database, token) {
  const invite = await findInvite(database, token)
  if (!invite) throw new ApiError('invite_invalid', 'the invite token is unknown or revoked')
  return invite
}

function assertNotExpired ({ isExpired, expiresAt }) {
  if (isExpired) {
    throw new ApiError('invite_expired', `the invite expired at ${expiresAt.toISOString()}`)
  }
}

export function createInvite ({ config, database }, access) {
  return database.transaction(async transaction => {
    const album = await lockMemberAlbum(transaction, access)
    const { token, expiresAt } = await insertInvite(transaction, {
      token: generateToken(LINK_TOKEN_LENGTH), albumId: album.id, createdBy: access.userId
    })
    const url = buildWebLink(config.publicUrl, 'invite', token)
    return { token, url, expiresAt, revisions: getCurrentRevisions(album) }
  })
}

export function revokeInvites ({ database }, access) {
  return database.transaction(async transaction => {
    const album = await lockMemberAlbum(transaction, access)
    await deleteInvites(transaction, album.id)
    return { revisions: getCurrentRevisions(album) }
  })
}

/** `userId` is optional. A member gets the preview even after the invite has expired. */
export async function getInvitePreview (database, { token, userId }) {
  const invite = await getInvite(database, token)
  const members = await listMembers(database, invite.albumId)
  const isMember = members.some(member => member.id === userId)
  if (!isMember) assertNotExpired(invite)

  const { albumId, title, coverKey, trackCount, takeCount, durationMs } = invite
  const coverUrl = buildImageUrl(`/invites/${token}/cover`, coverKey)
  return {
    album: { id: albumId, title, coverUrl, trackCount, takeCount, durationMs },
    members: members.map(({ id, displayName }) => ({ id, displayName })),
    inviterName: invite.inviterName,
    expiresAt: invite.expiresAt,
    isMember
  }
}

export async function getInviteCoverKey (database, token) {
  const invite = await getInvite(database, token)
  assertNotExpired(invite)
  return invite.coverKey
}

export function joinAlbum (context, { token, userId }) {
  return context.database.transaction(async transaction => {
    const { albumId } = await getInvite(transaction, token)
    await lockOwnUser(transaction, userId)
    const [album] = await lockAlbums(transaction, [albumId])
    // Read again, because a revocation can have committed while the lock was awaited.
    const invite = await getInvite(transaction, token)

    const memberIds = await listMemberIds(transaction, albumId)
    if (memberIds.includes(userId)) return { albumId, revisions: getCurrentRevisions(album) }
    assertNotExpired(invite)
    await addMember(transaction, { albumId, userId })
    return { albumId, revisions: await publishAlbumChange(context, transaction, albumId) }
  })
}
