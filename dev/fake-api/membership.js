import { createAlbum } from '#core/albums/mutations.js'
import { findTake, findTrack } from '#core/library/album-state.js'
import { createNotFoundError } from '#server/http/api-error.js'

import { applyEdit, changeAlbum, getRowAlbum, getTimestamp, listLiveRows } from './state.js'

export function findMember (album, userId) {
  return album.members.find(member => member.id === userId)
}

export function listMemberIds (album) {
  return album.members.map(member => member.id)
}

/** Returns the user's live albums in the user's order. */
export function listMemberAlbums (context, userId) {
  const getSortIndex = album => findMember(album, userId).sortIndex
  return listLiveRows(context, context.albumsById)
    .filter(album => findMember(album, userId))
    .sort((first, second) => getSortIndex(first) - getSortIndex(second))
}

/** A new or joined album goes first in the member's library. */
function buildMembership (context, userId) {
  const [firstAlbum] = listMemberAlbums(context, userId)
  const sortIndex = firstAlbum ? findMember(firstAlbum, userId).sortIndex - 1 : 0
  return { id: userId, joinedAt: getTimestamp(), sortIndex }
}

export function insertAlbum (context, { albumId, title, userId }) {
  applyEdit(context, createAlbum, { albumId, title, creator: buildMembership(context, userId) })
  changeAlbum(context, albumId, { coverKey: null, revision: 0 })
}

export function addMember (context, albumId, userId) {
  const members = [...context.albumsById[albumId].members, buildMembership(context, userId)]
  changeAlbum(context, albumId, { members })
}

export function removeMember (context, albumId, userId) {
  const members = context.albumsById[albumId].members.filter(member => member.id !== userId)
  changeAlbum(context, albumId, { members })
}

/**
 * Returns `row` for a member of its album, and otherwise throws 404. `allowsDeleted` admits a
 * deleted row, and `allowsUploader` a take's uploader who is not a member.
 */
function authorizeRow (context, row, { userId, allowsDeleted, allowsUploader }) {
  if (!row || (context.deletionsById.has(row.id) && !allowsDeleted)) throw createNotFoundError()
  if (allowsUploader && row.uploaderId === userId) return row
  if (!findMember(getRowAlbum(context, row), userId)) throw createNotFoundError()
  return row
}

export function getMemberAlbum (context, access) {
  return authorizeRow(context, context.albumsById[access.id], access)
}

export function getMemberTrack (context, access) {
  return authorizeRow(context, findTrack(context.albumsById, access.id), access)
}

export function getMemberTake (context, access) {
  return authorizeRow(context, findTake(context.albumsById, access.id), access)
}

/** Returns the `access` of a request whose path has an `:id`. */
export function getAccess ({ params, userId }, options) {
  return { id: params.id, userId, ...options }
}
