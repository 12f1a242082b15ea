import { useState } from 'react'

/** Reports whether the ScrollView that receives `measureProps` has more content than fits. */
export function useScrollOverflow () {
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)

  return {
    hasOverflow: Math.floor(contentHeight) > Math.ceil(viewportHeight),
    measureProps: {
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height)
    }
  }
}
