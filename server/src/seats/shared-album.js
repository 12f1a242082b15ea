import { MAX_ALBUM_TITLE_LENGTH } from '@takesheet/common/limits.js'
import { truncateText } from '@takesheet/common/text.js'
import { insertAlbum, lockAlbums, updateAlbum } from '../albums/queries.js'
import { addMember } from '../members/add-member.js'
import { listMemberIds } from '../members/queries.js'
import { publishAlbumChange } from '../realtime/events.js'
import { findClaim, listAlbumsWithGeneratedTitle, updateClaim } from './queries.js'

const NAME_SEPARATOR = ' & '
const MAX_NAME_LENGTH = Math.floor((MAX_ALBUM_TITLE_LENGTH - NAME_SEPARATOR.length) / 2)
const TITLE_WITHOUT_NAMES = 'Takesheet'

export function buildSharedAlbumTitle (users) {
  const names = users
    .filter(user => user.displayName)
    .map(user => truncateText(user.displayName, MAX_NAME_LENGTH).trimEnd())
  return names.join(NAME_SEPARATOR) || TITLE_WITHOUT_NAMES
}

async function isSharedBy (transaction, albumId, users) {
  const [album] = await lockAlbums(transaction, [albumId])
  if (!album || album.deletionId) return false
  const memberIds = await listMemberIds(transaction, albumId)
  return users.every(user => memberIds.includes(user.id))
}

/**
 * Returns the id of the claim's album. If it was deleted or either user is no longer a member, a
 * new one is created, so a seat code never readmits a student whom the teacher removed.
 */
export async function ensureSharedAlbum (context, transaction, { poolId, teacher, student }) {
  const claimKey = { poolId, studentId: student.id }
  const users = [teacher, student]
  const { albumId } = await findClaim(transaction, claimKey)
  if (albumId && await isSharedBy(transaction, albumId, users)) return albumId

  const title = buildSharedAlbumTitle(users)
  const album = await insertAlbum(transaction, { title, createdBy: teacher.id })
  for (const user of users) await addMember(transaction, { albumId: album.id, userId: user.id })
  await updateClaim(transaction, claimKey, { albumId: album.id, generatedTitle: title })
  await publishAlbumChange(context, transaction, album.id)
  return album.id
}

/** Renames the albums that still have their generated title after the other user alone. */
export async function removeNameFromTitles (context, transaction, userId) {
  for (const { albumId, displayName } of await listAlbumsWithGeneratedTitle(transaction, userId)) {
    await updateAlbum(transaction, albumId, { title: buildSharedAlbumTitle([{ displayName }]) })
    await publishAlbumChange(context, transaction, albumId, { isActivity: false })
  }
}
