import { createContext, useContext } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { OPACITY, useStyles } from '#styles/index.js'
import { useDoublePressGuard } from '#views/hooks/use-double-press-guard.js'
import { useAutoFocus, useFocusScope } from '#views/navigation/focus-scope.jsx'

const DISABLED_STYLE = { opacity: OPACITY.disabled }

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
 * `{ label, onPress }` that offers gestures to VoiceOver and TalkBack. With `hasAutoFocus`, it
 * takes their focus when it mounts.
 */
export function Touchable ({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  hasAutoFocus = false,
  feedback = 'fade',
  screenReaderActions,
  style,
  disabledStyle = DISABLED_STYLE,
  ...pressableProps
}) {
  const styles = useStyles(createStyles)
  const isLocked = useContext(PressLockContext)
  const focusScope = useFocusScope()
  const viewRef = useAutoFocus(hasAutoFocus)
  const pressOnce = useDoublePressGuard(onPress)

  function handlePress () {
    if (!onPress || isDisabled || isLocked) return
    focusScope?.setPressedTarget(viewRef)
    if (isRepeatable) onPress()
    else pressOnce()
  }

  return (
    <Pressable
      ref={viewRef}
      role='button'
      disabled={isDisabled}
      onPress={handlePress}
      // VoiceOver would otherwise tap the centre, which a floating element may cover.
      onAccessibilityTap={handlePress}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && disabledStyle]}
      {...getActionProps(screenReaderActions)}
      {...pressableProps}
    />
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  fade: { opacity: OPACITY.pressed },
  highlight: { backgroundColor: colours.pressed }
})
