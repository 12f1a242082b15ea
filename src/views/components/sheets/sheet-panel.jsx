import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
  BORDER_WIDTH, MOVE_DURATION_MS, MOVE_TIMING, PAGE_MARGIN, SPACING, useStyles
} from '#styles/index.js'
import { useDismissGesture } from '#views/hooks/use-dismiss-gesture.js'
import { useScrollOverflow } from '#views/hooks/use-scroll-overflow.js'
import { FormScrollView } from '../fields/form-scroll-view.jsx'
import { OverflowDivider } from '../rows/divider.jsx'
import { MainHeading } from '../text/main-heading.jsx'
import { Text } from '../text/text.jsx'

const DISMISS_DISTANCE = 100
// While the content scrolls, only the handle and the title start a swipe.
const HEADER_HIT_SLOP = { top: 0, height: 60 }

export function SheetPanel ({ title, detail, footer, isPadded, onClose, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { hasOverflow, measureProps } = useScrollOverflow()
  const offset = useSharedValue(0)
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  function handleRelease (isDismissed) {
    // The panel returns after a dismissal too, because `onClose` may keep the sheet open.
    offset.set(withDelay(isDismissed ? MOVE_DURATION_MS : 0, withTiming(0, MOVE_TIMING)))
    if (isDismissed) onClose()
  }

  const gesture = useDismissGesture({
    direction: 'down',
    offset,
    dismissDistance: DISMISS_DISTANCE,
    hitSlop: hasOverflow ? HEADER_HIT_SLOP : 0,
    onRelease: handleRelease
  })

  return (
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.gestureRoot}>
        <GestureDetector gesture={gesture}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }, swipeStyle]}
          >
            <View style={styles.handle} />
            <View style={styles.header}>
              {/* The key moves a screen reader's focus to the title of each step. */}
              <MainHeading key={title} variant='title' numberOfLines={3}>{title}</MainHeading>
              {Boolean(detail) && <Text variant='detail' colour='textMuted'>{detail}</Text>}
            </View>
            <FormScrollView
              scrollEnabled={hasOverflow}
              contentContainerStyle={isPadded && styles.paddedContent}
              {...measureProps}
            >
              {children}
            </FormScrollView>
            {footer && hasOverflow && <OverflowDivider />}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  )
}

const createStyles = ({ colours, isDark }) => StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  gestureRoot: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    // In the dark theme, the dimmed page is almost the colour of the panel.
    borderTopWidth: isDark ? BORDER_WIDTH : 0,
    borderColor: colours.border,
    backgroundColor: colours.surfaceRaised
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: SPACING.xs,
    marginTop: SPACING.sm,
    backgroundColor: colours.border
  },
  header: { padding: PAGE_MARGIN, paddingBottom: SPACING.md },
  paddedContent: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: PAGE_MARGIN }
})
