import { useSelector } from 'react-redux'

import {
  refreshDeletedItems, selectDeletedItems, selectHasLoadedDeletedItems
} from '#core/trash/index.js'
import { useQuery } from '#views/hooks/use-query.js'

/** Until `hasLoaded`, `items` holds only what this phone knows without the server. */
export function useDeletedItems () {
  const { errorMessage, refetchResult } = useQuery(refreshDeletedItems)
  const items = useSelector(selectDeletedItems)
  const hasLoaded = useSelector(selectHasLoadedDeletedItems)
  return { items, hasLoaded, errorMessage, refetchItems: refetchResult }
}
