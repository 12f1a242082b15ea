import { createContext, useContext, useEffect, useLayoutEffect, useRef } from 'react'

export const NavigationContext = createContext(null)
export const FocusContext = createContext(true)
export const ParentPathContext = createContext(null)
export const BackInterceptorContext = createContext(null)
export const PageSwipeContext = createContext(null)

/** Returns the stable `{ pushPage(path), replacePage(path), goBack(), resetStack(paths) }`. */
export function useNavigation () {
  return useContext(NavigationContext)
}

/** Returns whether the caller's page is on top of the stack. It is true outside any page. */
export function useIsFocused () {
  return useContext(FocusContext)
}

/** Returns the path of the page below the caller's, which going back reveals. */
export function useParentPath () {
  return useContext(ParentPathContext)
}

/**
 * While `handler` is a function, Android's back button and the screen reader's escape gesture
 * call it instead of leaving the page, and swiping is off. `goBack` is never intercepted.
 */
export function useBackInterceptor (handler) {
  const addInterceptor = useContext(BackInterceptorContext)
  const handlerRef = useRef(handler)
  const isEnabled = Boolean(handler)

  useLayoutEffect(() => {
    handlerRef.current = handler
  })

  useEffect(() => {
    if (isEnabled) return addInterceptor(() => handlerRef.current?.())
  }, [addInterceptor, isEnabled])
}
