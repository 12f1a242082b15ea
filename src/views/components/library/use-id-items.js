import { useMemo } from 'react'

/**
 * Returns `{ id }` for each of `entities`. The list keeps its identity until the ids or their order
 * change, so an edit of one entity renders only the row that selects it.
 */
export function useIdItems (entities) {
  const joinedIds = entities.map(entity => entity.id).join()
  return useMemo(() => joinedIds.split(',').filter(Boolean).map(id => ({ id })), [joinedIds])
}
