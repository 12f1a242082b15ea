import { useDispatch } from 'react-redux'

import { refreshLibrary } from '#core/library/index.js'
import { showErrorToast } from '#core/toasts/index.js'
import { useOperation } from '#views/hooks/use-operation.js'

/** Returns the List props that synchronize the library on a pull. */
export function usePullToRefresh () {
  const dispatch = useDispatch()
  const { isPending, runOperation } = useOperation(refreshLibrary)

  async function handleRefresh () {
    const { errorCode } = await runOperation()
    if (errorCode) dispatch(showErrorToast(errorCode))
  }

  return { isRefreshing: isPending, onRefresh: handleRefresh }
}
