import { useCallback, useState } from 'react'

/** Returns `[width, handleLayout]`. `width` is 0 until `handleLayout` runs as an `onLayout`. */
export function useLayoutWidth () {
  const [width, setWidth] = useState(0)
  const handleLayout = useCallback(event => setWidth(event.nativeEvent.layout.width), [])
  return [width, handleLayout]
}
