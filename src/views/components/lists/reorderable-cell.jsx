import { createContext, useContext, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { MOVE_DURATION_MS } from '#styles/index.js'
import { getCellShift } from './reorder-geometry.js'

// A Reanimated transition follows React's styles, so on a drop the shift is removed in the same
// commit that reorders the cells. A shared value would be reset one frame apart from it.
const SHIFT_TRANSITION = { transitionProperty: 'transform', transitionDuration: MOVE_DURATION_MS }

export const ReorderContext = createContext(null)

function buildMoveActions ({ t, items, index, onMove }) {
  return [
    { label: t('common.moveUp'), icon: 'arrow-up', toIndex: index - 1 },
    { label: t('common.moveDown'), icon: 'arrow-down', toIndex: index + 1 }
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < items.length)
    .map(({ toIndex, ...action }) => ({ ...action, onPress: () => onMove(items, index, toIndex) }))
}

export function ReorderableCell ({ item }) {
  const { t } = useTranslation()
  const isMotionReduced = useReducedMotion()
  const { items, drag, columnCount, cellStyle, renderItem, onMove } = useContext(ReorderContext)
  // FlashList does not render a cell again when only its index changes.
  const index = items.findIndex(({ id }) => id === item.id)

  const content = useMemo(
    () => renderItem({ item, index, moveActions: buildMoveActions({ t, items, index, onMove }) }),
    [index, item, items, onMove, renderItem, t]
  )

  function getDragStyle () {
    const { x, y } = getCellShift(drag, index, columnCount)
    return [
      { transform: [{ translateX: x }, { translateY: y }] },
      !isMotionReduced && SHIFT_TRANSITION,
      index === drag.fromIndex && styles.invisible
    ]
  }

  return <Animated.View style={[cellStyle, drag && getDragStyle()]}>{content}</Animated.View>
}

const styles = StyleSheet.create({
  invisible: { opacity: 0 }
})
