import { useCallback, useLayoutEffect, useRef } from 'react'

const DOUBLE_PRESS_INTERVAL_MS = 500

/**
 * Returns a stable function that calls `callback`, unless it did so within the last 500 ms. Each
 * Touchable has one. Use another where several controls share an action, such as a form's button
 * and the keyboard's return key.
 */
export function useDoublePressGuard (callback) {
  const callbackRef = useRef(callback)
  const lastCallMsRef = useRef(-Infinity)

  useLayoutEffect(() => {
    callbackRef.current = callback
  })

  return useCallback((...callbackArguments) => {
    const nowMs = performance.now()
    if (nowMs - lastCallMsRef.current < DOUBLE_PRESS_INTERVAL_MS) return
    lastCallMsRef.current = nowMs
    callbackRef.current(...callbackArguments)
  }, [])
}
