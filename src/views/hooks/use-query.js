import { useCallback, useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectSyncCount } from '#core/library/index.js'

import { useOperation } from './use-operation.js'

/**
 * Runs a reading operation on mount, and again after each sync, so its `result` follows changes
 * and reconnects. `payload` must be a primitive or keep its identity.
 */
export function useQuery (actionCreator, payload) {
  const { runOperation, ...status } = useOperation(actionCreator)
  const syncCount = useSelector(selectSyncCount)
  const refetchResult = useCallback(() => runOperation(payload), [payload, runOperation])

  useEffect(() => {
    refetchResult()
  }, [refetchResult, syncCount])

  return { ...status, refetchResult }
}
