import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
  BORDER_WIDTH, FADE_DURATION_MS, PAGE_MARGIN, SIZES, SPACING, useStyles
} from '#styles/index.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useIsKeyboardVisible } from '#views/hooks/use-is-keyboard-visible.js'
import { useServices } from '#views/hooks/use-services.js'
import { useBottomInset } from '#views/layouts/bottom-inset.jsx'
import { TextLink } from '../buttons/text-link.jsx'
import { joinSpokenParts } from '../text/text-parts.js'
import { Text } from '../text/text.jsx'

const MESSAGE_DURATION_MS = 4000
const ACTION_DURATION_MS = 8000
const CLOSE_BUTTON_INSET = SIZES.touchTarget + SPACING.sm
const ENTERING_ANIMATION = FadeIn.duration(FADE_DURATION_MS)

/** Calls `onTimeout` after `durationMs`, or later where the accessibility settings require it. */
function useAccessibleTimeout (durationMs, onTimeout) {
  const { screenReader } = useServices()
  const [timeoutMs, setTimeoutMs] = useState(durationMs)
  const handleTimeout = useEffectEvent(() => onTimeout?.())

  useEffect(() => {
    screenReader.getRecommendedTimeoutMs(durationMs).then(setTimeoutMs)
  }, [durationMs, screenReader])

  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), timeoutMs)
    return () => clearTimeout(timeoutId)
  }, [timeoutMs])
}

/**
 * A message above the mini player, and above the record button with `hasRecordButton`; or with
 * `isAtTop` or an open keyboard, over the page's title. It calls `onDismiss` after `durationMs` or
 * after its action. Give each toast its own `key`.
 */
export function Toast ({
  message,
  actionLabel,
  durationMs = actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  hasRecordButton,
  isAtTop,
  onAction,
  onDismiss
}) {
  const styles = useStyles(createStyles)
  const bottom = useBottomInset({ hasRecordButton })
  const topPosition = { top: useSafeAreaInsets().top, left: CLOSE_BUTTON_INSET }
  const position = useIsKeyboardVisible() || isAtTop ? topPosition : { bottom }
  useAnnouncement(joinSpokenParts([message, actionLabel]))
  useAccessibleTimeout(durationMs, onDismiss)

  function handleAction () {
    onAction()
    onDismiss?.()
  }

  return (
    <Animated.View
      testID='toast'
      role='status'
      entering={ENTERING_ANIMATION}
      style={[styles.toast, !actionLabel && styles.passive, position]}
    >
      <Text variant='detail' colour='background' style={styles.message}>{message}</Text>
      {Boolean(actionLabel) && (
        <TextLink label={actionLabel} variant='button' colour='background' onPress={handleAction} />
      )}
    </Animated.View>
  )
}

const createStyles = ({ colours, floatingShadow }) => StyleSheet.create({
  toast: {
    position: 'absolute',
    right: PAGE_MARGIN,
    left: PAGE_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    // A solid button under the toast has the same fill.
    borderWidth: BORDER_WIDTH,
    borderColor: colours.background,
    backgroundColor: colours.textPrimary,
    boxShadow: floatingShadow
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md }
})
