import { useContext } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { PAGE_MARGIN } from '#styles/index.js'
import { useDismissGesture } from '#views/hooks/use-dismiss-gesture.js'
import { PageSwipeContext } from './navigation-context.js'

/** Covers the page's left margin, from which a swipe to the right goes back. */
export function EdgeSwipeRegion () {
  const { width } = useWindowDimensions()
  const pageSwipe = useContext(PageSwipeContext)
  const gesture = useDismissGesture({
    ...pageSwipe,
    direction: 'right',
    dismissDistance: width / 2
  })

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.region} />
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  region: { position: 'absolute', top: 0, bottom: 0, left: 0, width: PAGE_MARGIN }
})
