// Rules of "Recently deleted". An item has the shape that `GET /me/deleted` gives it.
import { DELETION_RETENTION_MS } from '@takesheet/common/limits.js'
import { clampNumber, sumNumbers } from '@takesheet/common/numbers.js'
import { compareStrings } from '@takesheet/common/text.js'
import { DAY_MS } from '@takesheet/common/time.js'

import { indexById } from '#core/utils/entities.js'

const ITEM_TYPE_BY_MUTATION = { deleteAlbum: 'album', deleteTrack: 'track', deleteTake: 'take' }
const REMOVING_MUTATION_TYPES = ['restoreAlbum', 'restoreTrack', 'restoreTake', 'eraseTake']
const ANCESTOR_TYPES = { album: [], track: ['album'], take: ['album', 'track'] }

function getTargetId ({ payload }) {
  return payload.takeId ?? payload.trackId ?? payload.albumId
}

/** The confirmed `album` still holds whatever a queued delete will remove. */
function buildQueuedItem (mutation, album, userId) {
  const { albumId, title, createdAt } = mutation.payload
  const id = getTargetId(mutation)
  const deletedTake = album?.takesById[id]
  const takes = Object.values(album?.takesById ?? {})
    .filter(take => [take.albumId, take.trackId, take.id].includes(id))
  return {
    type: ITEM_TYPE_BY_MUTATION[mutation.type],
    id,
    title,
    albumId,
    albumTitle: album?.title,
    trackTitle: album?.tracksById[deletedTake?.trackId]?.title,
    takeCount: takes.length,
    durationMs: sumNumbers(takes.map(take => take.durationMs)),
    sourceExtension: deletedTake?.sourceExtension,
    deletedAt: createdAt,
    canErase: Boolean(deletedTake) && deletedTake.uploaderId === userId,
    canRestore: true
  }
}

function buildUnsentItem (record, album) {
  return {
    type: 'take',
    id: record.id,
    title: record.name,
    albumId: record.albumId,
    albumTitle: album?.title,
    trackTitle: album?.tracksById[record.trackId]?.title,
    takeCount: 1,
    durationMs: record.durationMs,
    deletedAt: record.deletedAt,
    canErase: true,
    canRestore: true
  }
}

/** Returns `items` as the server will list them after `mutation`. */
export function applyMutationToItems (items, mutation, { albumsById = {}, userId } = {}) {
  const isDeletion = mutation.type in ITEM_TYPE_BY_MUTATION
  if (!isDeletion && !REMOVING_MUTATION_TYPES.includes(mutation.type)) return items

  const otherItems = items.filter(item => item.id !== getTargetId(mutation))
  if (!isDeletion) return otherItems
  return [buildQueuedItem(mutation, albumsById[mutation.payload.albumId], userId), ...otherItems]
}

/** Returns the server's items with the queue applied and the unsent takes added, newest first. */
export function mergeDeletedItems ({ serverItems, mutations, deletedRecords, albumsById, userId }) {
  const editedItems = mutations.reduce(
    (items, mutation) => applyMutationToItems(items, mutation, { albumsById, userId }),
    serverItems
  )
  const unsentItems = deletedRecords
    .map(record => buildUnsentItem(record, albumsById[record.albumId]))
  return Object.values(indexById([...editedItems, ...unsentItems]))
    .sort((first, second) => compareStrings(second.deletedAt, first.deletedAt))
}

/** Returns the queued delete of `item`, unless a later one may remove its track or album too. */
export function findCancellableDeletion (mutations, item) {
  const deletion = mutations.findLast(mutation => {
    const type = ITEM_TYPE_BY_MUTATION[mutation.type]
    if (!type || mutation.payload.albumId !== item.albumId) return false
    return getTargetId(mutation) === item.id || ANCESTOR_TYPES[item.type].includes(type)
  })
  return deletion && getTargetId(deletion) === item.id ? deletion : undefined
}

/** Counts a started day, and stays in range when the phone's clock differs from the server's. */
export function countDaysLeft (deletedAt, nowMs) {
  const remainingMs = Date.parse(deletedAt) + DELETION_RETENTION_MS - nowMs
  return clampNumber(Math.ceil(remainingMs / DAY_MS), 1, DELETION_RETENTION_MS / DAY_MS)
}
