// Pages are plain views, so the system does not move a screen reader's focus between them.

import { createContext, useContext, useEffect, useRef, useState } from 'react'
import { useServices } from '#views/hooks/use-services.js'

const FocusScopeContext = createContext(null)

/** A target is the ref of an accessible view. Its `current` is null once that has unmounted. */
function createFocusScope (screenReader) {
  let isActive = false
  let initialTarget = null
  let pressedTarget = null

  function focusView (view) {
    if (isActive && view) screenReader.moveFocus(view)
  }

  return {
    setActive (nextIsActive) {
      isActive = nextIsActive
      focusView(pressedTarget?.current ?? initialTarget?.current)
    },

    addTarget (target) {
      if (!initialTarget?.current) initialTarget = target
      focusView(target.current)
    },

    setPressedTarget (target) {
      pressedTarget = target
    }
  }
}

/**
 * A page or a sheet. When `isActive` turns true, a screen reader's focus returns to the control
 * that was last pressed in it, or else starts at its first `useAutoFocus` view.
 */
export function FocusScope ({ isActive, children }) {
  const { screenReader } = useServices()
  const [scope] = useState(() => createFocusScope(screenReader))
  useEffect(() => scope.setActive(isActive), [isActive, scope])
  return <FocusScopeContext value={scope}>{children}</FocusScopeContext>
}

/** Returns the nearest scope, or null outside any page or sheet. */
export function useFocusScope () {
  return useContext(FocusScopeContext)
}

/** Returns the ref for a view that takes a screen reader's focus when it mounts. */
export function useAutoFocus (isEnabled = true) {
  const scope = useFocusScope()
  const viewRef = useRef(null)

  useEffect(() => {
    if (isEnabled) scope?.addTarget(viewRef)
  }, [isEnabled, scope])

  return viewRef
}
