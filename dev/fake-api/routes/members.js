import { canRemoveMembers } from '@takesheet/common/albums.js'
import { INVITE_LIFETIME_MS } from '@takesheet/common/limits.js'
import { LINK_TOKEN_LENGTH, buildWebLink } from '@takesheet/common/links.js'

import { generateToken } from '#server/auth/tokens.js'
import { ApiError } from '#server/http/api-error.js'
import { buildImageUrl } from '#server/storage/images.js'

import { buildAlbumCounts, getDisplayName } from '../entities.js'
import { getRevisions, publishAlbumChange } from '../events.js'
import { sendImage } from '../images.js'
import {
  addMember, findMember, getAccess, getMemberAlbum, listMemberIds, removeMember
} from '../membership.js'
import { deleteRow } from '../soft-delete.js'

/** Returns the request's invite with its `album` and `isMember`. It never expires for a member. */
function getInvite (context, { params, userId }) {
  const invite = context.invitesByToken.get(params.token)
  if (!invite || context.deletionsById.has(invite.albumId)) {
    throw new ApiError('invite_invalid', 'the invite token is unknown or revoked')
  }
  const album = context.albumsById[invite.albumId]
  const isMember = Boolean(findMember(album, userId))
  if (!isMember && Date.parse(invite.expiresAt) <= Date.now()) {
    throw new ApiError('invite_expired', `the invite expired at ${invite.expiresAt}`)
  }
  return { ...invite, album, isMember }
}

function revokeInvites ({ invitesByToken }, albumId) {
  for (const [token, invite] of invitesByToken) {
    if (invite.albumId === albumId) invitesByToken.delete(token)
  }
}

export default async function registerMemberRoutes (server) {
  const { context } = server

  server.post('/albums/:id/invites', async request => {
    const { id: albumId } = getMemberAlbum(context, getAccess(request))
    const token = generateToken(LINK_TOKEN_LENGTH)
    const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS).toISOString()
    context.invitesByToken.set(token, { albumId, inviterId: request.userId, expiresAt })
    const url = buildWebLink(server.listeningOrigin, 'invite', token)
    return { token, url, expiresAt, revisions: getRevisions(context, albumId) }
  })

  server.delete('/albums/:id/invites', async request => {
    const { id: albumId } = getMemberAlbum(context, getAccess(request))
    revokeInvites(context, albumId)
    return { revisions: getRevisions(context, albumId) }
  })

  server.get('/invites/:token', async request => {
    const { album, inviterId, expiresAt, isMember } = getInvite(context, request)
    const coverUrl = buildImageUrl(`/invites/${request.params.token}/cover`, album.coverKey)
    return {
      album: { id: album.id, title: album.title, coverUrl, ...buildAlbumCounts(context, album) },
      members: listMemberIds(album).map(id => ({ id, displayName: getDisplayName(context, id) })),
      inviterName: getDisplayName(context, inviterId),
      expiresAt,
      isMember
    }
  })

  server.get('/invites/:token/cover', async (request, reply) => {
    return sendImage(context, getInvite(context, request).albumId, reply)
  })

  server.post('/invites/:token/join', async request => {
    const { albumId, isMember } = getInvite(context, request)
    if (isMember) return { albumId, revisions: getRevisions(context, albumId) }
    addMember(context, albumId, request.userId)
    return { albumId, revisions: publishAlbumChange(context, albumId) }
  })

  server.delete('/albums/:id/members/:userId', async request => {
    const { userId, params: { userId: memberId } } = request
    const album = getMemberAlbum(context, getAccess(request, { allowsDeleted: true }))
    const memberIds = listMemberIds(album)
    const isLeaving = memberId === userId
    if (!isLeaving && !canRemoveMembers({ createdBy: album.createdBy, memberIds, userId })) {
      throw new ApiError('album_creator_only', `user ${userId} cannot remove member ${memberId}`)
    }
    if (!memberIds.includes(memberId)) return { revisions: getRevisions(context, album.id) }
    if (memberIds.length === 1) return { revisions: deleteRow(context, album, userId) }

    removeMember(context, album.id, memberId)
    if (!isLeaving) revokeInvites(context, album.id)
    return { revisions: publishAlbumChange(context, album.id, { formerMemberIds: [memberId] }) }
  })
}
