/** The creator can delete an album, and so can its only member. */
export function canDeleteAlbum ({ createdBy, memberIds, userId }) {
  return createdBy === userId || memberIds.length === 1
}

/** The creator can remove members, and so can any member once the creator has left. */
export function canRemoveMembers ({ createdBy, memberIds, userId }) {
  return createdBy === userId || !memberIds.includes(createdBy)
}

/**
 * Returns `currentIds` in the order of `orderedIds`. Ids that `orderedIds` lacks, such as rows
 * that another member has just created, follow in their current order.
 */
export function mergeOrder (currentIds, orderedIds) {
  const currentIdSet = new Set(currentIds)
  return [...new Set([...orderedIds.filter(id => currentIdSet.has(id)), ...currentIds])]
}
