import { useCallback, useRef, useState } from 'react'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

const COLLAPSE_OFFSET = 24
/** Less than the collapsed panel and the comments' header take on any phone. */
const MIN_COLLAPSED_HEIGHT = 220

/** Collapses the panel when the comments scroll down, and expands it at their top. */
export function usePanelCollapse () {
  const { height } = useSafeAreaFrame()
  const [isCollapsed, setIsCollapsed] = useState(false)
  const lastOffsetRef = useRef(0)

  const handleScroll = useCallback(offset => {
    if (offset > Math.max(lastOffsetRef.current, COLLAPSE_OFFSET)) setIsCollapsed(true)
    if (offset <= 0) setIsCollapsed(false)
    lastOffsetRef.current = offset
  }, [])
  const expandPanel = useCallback(() => setIsCollapsed(false), [])

  // A short list would otherwise fit once the panel collapses, return to its top and expand it.
  const minContentHeight = isCollapsed ? height - MIN_COLLAPSED_HEIGHT : 0
  return { isCollapsed, minContentHeight, handleScroll, expandPanel }
}
