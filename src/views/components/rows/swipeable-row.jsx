import { useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { BORDER_WIDTH, SPACING, useStyles } from '#styles/index.js'
import { PressLock, Touchable } from '../buttons/touchable.jsx'
import { Icon } from '../text/icon.jsx'
import { Text } from '../text/text.jsx'

// At most one row is open in the whole app.
let openRowRef = null

function SwipeAction ({ label, icon, isDanger, isRevealed, onPress }) {
  const styles = useStyles(createStyles)
  const colour = isDanger ? 'background' : 'textPrimary'

  return (
    <Touchable
      aria-label={label}
      tabIndex={isRevealed ? 0 : -1}
      onPress={onPress}
      style={[styles.action, isDanger && styles.dangerAction]}
    >
      <Icon name={icon} size={20} colour={colour} />
      <Text variant='label' colour={colour} allowFontScaling={false}>{label}</Text>
    </Touchable>
  )
}

/**
 * Reveals `actions`, a list of `{ label, icon, isDanger, onPress }`, on a swipe to the left. Pass
 * the same list to the row as `screenReaderActions`. It closes when a list recycles it for
 * another `itemId`.
 */
export function SwipeableRow ({ itemId, actions, children }) {
  const styles = useStyles(createStyles)
  const rowRef = useRef(null)
  const [isRevealed, setIsRevealed] = useState(false)

  useEffect(() => {
    rowRef.current.reset()
    setIsRevealed(false)
  }, [itemId])

  const handleOpenStart = useCallback(() => {
    if (openRowRef !== rowRef) openRowRef?.current?.close()
    openRowRef = rowRef
    setIsRevealed(true)
  }, [])

  const handleClose = useCallback(() => setIsRevealed(false), [])

  function runAction (action) {
    rowRef.current.close()
    action.onPress()
  }

  function renderActions () {
    return (
      <View aria-hidden={!isRevealed} style={[styles.actions, !isRevealed && styles.invisible]}>
        {actions.map(action => (
          <SwipeAction
            key={action.label}
            {...action}
            isRevealed={isRevealed}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    )
  }

  return (
    <ReanimatedSwipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableClose={handleClose}
      childrenContainerStyle={styles.content}
    >
      <PressLock isLocked={isRevealed}>{children}</PressLock>
    </ReanimatedSwipeable>
  )
}

const createStyles = ({ colours, isDark }) => StyleSheet.create({
  content: { backgroundColor: colours.background },
  actions: { flexDirection: 'row', gap: BORDER_WIDTH },
  invisible: { opacity: 0 },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 72,
    paddingHorizontal: SPACING.sm,
    // In the dark theme, `divider` is almost the colour of a playing row.
    backgroundColor: isDark ? colours.border : colours.divider
  },
  dangerAction: { backgroundColor: colours.danger }
})
