import { useCallback, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getErrorMessageKeys } from '#core/toasts/index.js'

/**
 * Runs an action that a saga handles with `takeOperation`, and tracks its latest run.
 * `runOperation(payload)` resolves with `{ result }` or `{ errorCode }`, and never rejects.
 * The last `result` stays available while the operation runs again.
 */
export function useOperation (actionCreator) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [status, setStatus] = useState({ isPending: false })
  const runCountRef = useRef(0)

  const runOperation = useCallback(async payload => {
    const runIndex = ++runCountRef.current
    setStatus(({ result }) => ({ isPending: true, result }))
    const outcome = await new Promise(resolve => {
      dispatch({ ...actionCreator(payload), meta: { onSettled: resolve } })
    })
    if (runIndex === runCountRef.current) {
      setStatus(({ result }) => ({ isPending: false, result, ...outcome }))
    }
    return outcome
  }, [actionCreator, dispatch])

  const errorMessage = status.errorCode && t(getErrorMessageKeys(status.errorCode))
  return { ...status, errorMessage, runOperation }
}
