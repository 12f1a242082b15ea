import { useContext } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useDismissGesture } from '#views/hooks/use-dismiss-gesture.js'
import { PageSwipeContext } from './navigation-context.js'

const DISMISS_DISTANCE = 160

/** Marks the part of a modal page from which a downward swipe closes it. */
export function SwipeDownRegion ({ style, children }) {
  const pageSwipe = useContext(PageSwipeContext)
  const gesture = useDismissGesture({
    ...pageSwipe,
    direction: 'down',
    dismissDistance: DISMISS_DISTANCE
  })

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>{children}</View>
    </GestureDetector>
  )
}
