import { createContext, useContext, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PAGE_MARGIN, SIZES } from '#styles/index.js'

const BarHeightContext = createContext(0)
const SetBarHeightContext = createContext(null)

export function BottomInsetProvider ({ children }) {
  const [barHeight, setBarHeight] = useState(0)
  return (
    <SetBarHeightContext value={setBarHeight}>
      <BarHeightContext value={barHeight}>{children}</BarHeightContext>
    </SetBarHeightContext>
  )
}

/** Pins the mini player to the bottom edge, above the home bar, and sets the pages' inset. */
export function BottomBar ({ style, children }) {
  const insets = useSafeAreaInsets()
  const setBarHeight = useContext(SetBarHeightContext)

  useEffect(() => () => setBarHeight(0), [setBarHeight])

  return (
    <View
      onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }, style]}
    >
      {children}
    </View>
  )
}

/**
 * Returns the distance from the bottom edge that clears the home bar and the BottomBar by one
 * page margin. With `hasRecordButton`, it clears the floating record button too.
 */
export function useBottomInset ({ hasRecordButton = false } = {}) {
  const insets = useSafeAreaInsets()
  const barHeight = useContext(BarHeightContext)
  const recordButtonInset = hasRecordButton ? SIZES.recordButton + PAGE_MARGIN : 0
  return Math.max(insets.bottom, barHeight) + PAGE_MARGIN + recordButtonInset
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', right: 0, bottom: 0, left: 0 }
})
