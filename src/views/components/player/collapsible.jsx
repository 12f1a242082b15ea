import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { MOVE_TIMING } from '#styles/index.js'

const UNLIMITED_HEIGHT = 10_000

/** Shrinks its children to no height while `isCollapsed`. */
export function Collapsible ({ isCollapsed, children }) {
  const contentHeight = useSharedValue(0)
  const openFraction = useSharedValue(isCollapsed ? 0 : 1)

  useEffect(() => {
    openFraction.set(withTiming(isCollapsed ? 0 : 1, MOVE_TIMING))
  }, [isCollapsed, openFraction])

  const clipStyle = useAnimatedStyle(() => {
    const fraction = openFraction.get()
    return {
      display: fraction === 0 ? 'none' : 'flex',
      opacity: fraction,
      maxHeight: fraction === 1 ? UNLIMITED_HEIGHT : fraction * contentHeight.get()
    }
  })

  function handleLayout ({ nativeEvent: { layout } }) {
    contentHeight.set(Math.max(contentHeight.get(), layout.height))
  }

  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <View onLayout={handleLayout}>{children}</View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' }
})
