import { createContext, useContext, useRef } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { OPACITY, useStyles } from '#styles/index.js'

export const DOUBLE_PRESS_INTERVAL_MS = 500

const PressLockContext = createContext(false)

/** While `isLocked`, Touchables inside ignore presses, so that ending a drag activates nothing. */
export function PressLock ({ isLocked, children }) {
  const isParentLocked = useContext(PressLockContext)
  return <PressLockContext value={isLocked || isParentLocked}>{children}</PressLockContext>
}

function getActionProps (actions) {
  if (!actions) return {}
  return {
    // iOS identifies a custom action by its label, so the label is also the name.
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
  }
}

/**
 * The base of every control. It calls `onPress` without arguments, once for a double press unless
 * `isRepeatable`. `feedback` is 'fade' or 'highlight'. `screenReaderActions` is a list of
 * `{ label, onPress }` that offers gestures to VoiceOver and TalkBack.
 */
export function Touchable ({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  feedback = 'fade',
  screenReaderActions,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles)
  const isLocked = useContext(PressLockContext)
  const lastPressMs = useRef(-Infinity)

  function handlePress () {
    const nowMs = performance.now()
    const isDoublePress = nowMs - lastPressMs.current < DOUBLE_PRESS_INTERVAL_MS
    if (isLocked || (isDoublePress && !isRepeatable)) return
    lastPressMs.current = nowMs
    onPress?.()
  }

  return (
    <Pressable
      role='button'
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...getActionProps(screenReaderActions)}
      {...pressableProps}
    />
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  fade: { opacity: OPACITY.pressed },
  highlight: { backgroundColor: colours.pressed },
  disabled: { opacity: OPACITY.disabled }
})
