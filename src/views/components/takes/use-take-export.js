import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { exportTake } from '#core/takes/index.js'
import { dismissToast, showErrorToast, showToast } from '#core/toasts/index.js'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'
import { useOperation } from '#views/hooks/use-operation.js'

/** Returns `startExport(take, format)`, which reports a slow download or a failure in a toast. */
export function useTakeExport () {
  const dispatch = useDispatch()
  const { isPending, runOperation } = useOperation(exportTake)
  const isSlow = useDelayedFlag(isPending)

  useEffect(() => {
    if (!isSlow) return
    const { payload: toast } = dispatch(showToast({ messageKey: 'track.preparingExport' }))
    return () => dispatch(dismissToast(toast.id))
  }, [dispatch, isSlow])

  return async function startExport (take, format) {
    // Exports share one temporary file, so they cannot overlap.
    if (isPending) return dispatch(showToast({ messageKey: 'track.exportBusy' }))
    const { errorCode } = await runOperation({ take, format })
    if (errorCode) dispatch(showErrorToast(errorCode))
  }
}
