import { useEffect, useState } from 'react'

const LOADING_DELAY_MS = 400

/** Returns true once `isActive` has been true for `delayMs`, so that a short wait shows nothing. */
export function useDelayedFlag (isActive, delayMs = LOADING_DELAY_MS) {
  const [hasElapsed, setHasElapsed] = useState(false)

  useEffect(() => {
    if (!isActive) return
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs)
    return () => {
      clearTimeout(timeoutId)
      setHasElapsed(false)
    }
  }, [isActive, delayMs])

  return Boolean(isActive) && hasElapsed
}
