import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react'
import { ScrollView } from 'react-native'
import { SPACING } from '#styles/index.js'
import { ScrollEdgeDivider } from '../rows/divider.jsx'

const RevealFieldContext = createContext(null)

/**
 * A ScrollView that keeps its focused TextField, and that field's error, in view when the keyboard
 * shortens it. Its props go to ScrollView.
 */
export function FormScrollView ({ onLayout, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null)
  const offsetRef = useRef(0)
  const [viewportHeight, setViewportHeight] = useState(Infinity)
  const [isScrolled, setIsScrolled] = useState(false)

  const revealField = useCallback(field => {
    const scrollView = scrollViewRef.current
    field.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
      const minOffset = top + height + SPACING.xs - viewportHeight
      if (offsetRef.current < minOffset) scrollView.scrollTo({ y: minOffset })
    })
  }, [viewportHeight])

  function handleLayout (event) {
    setViewportHeight(event.nativeEvent.layout.height)
    // Content that is cut off between two rows has no other sign that it scrolls.
    scrollViewRef.current?.flashScrollIndicators()
    onLayout?.(event)
  }

  function handleScroll ({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y
    setIsScrolled(offsetRef.current > 0)
  }

  return (
    <>
      {isScrolled && <ScrollEdgeDivider />}
      <ScrollView
        ref={scrollViewRef}
        // A hardware keyboard must be able to scroll content that has no control.
        tabIndex={0}
        keyboardShouldPersistTaps='handled'
        onLayout={handleLayout}
        onScroll={handleScroll}
        {...scrollViewProps}
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </ScrollView>
    </>
  )
}

/** Returns the ref for a field's outer view. It has no effect outside a FormScrollView. */
export function useRevealedFieldRef ({ isFocused, error }) {
  const revealField = useContext(RevealFieldContext)
  const fieldRef = useRef(null)

  // `error` changes the field's height.
  useEffect(() => {
    if (isFocused) revealField?.(fieldRef.current)
  }, [error, isFocused, revealField])

  return fieldRef
}
