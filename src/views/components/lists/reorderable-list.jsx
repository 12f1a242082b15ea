import { useCallback, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, GestureStateManager, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { BORDER_WIDTH, LONG_PRESS_DURATION_MS, PAGE_MARGIN, useStyles } from '#styles/index.js'
import { useServices } from '#views/hooks/use-services.js'
import { useBottomInset } from '#views/layouts/bottom-inset.jsx'
import { PressLock } from '../buttons/touchable.jsx'
import { List } from './list.jsx'
import { moveItem } from './reorder-geometry.js'
import { ReorderableCell, ReorderContext } from './reorderable-cell.jsx'
import { useDragReorder } from './use-drag-reorder.js'

// The list and each cell add half a margin, so the outer margins equal the gaps.
const GRID_PADDING = PAGE_MARGIN / 2

function renderCell ({ item }) {
  return <ReorderableCell item={item} />
}

function DragOverlay ({ translationX, translationY, style, children }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translationX.get() }, { translateY: translationY.get() }]
  }))
  return <Animated.View aria-hidden style={[style, positionStyle]}>{children}</Animated.View>
}

/**
 * A List, or a grid of `columnCount` columns, reordered by holding and dragging a cell.
 * `renderItem({ item, index, moveActions })` passes `moveActions` to its Touchable as
 * `screenReaderActions`. `onReorder` gets every id in the new order. `header` scrolls with the
 * cells. Other props go to List.
 */
export function ReorderableList ({
  data,
  renderItem,
  columnCount = 1,
  header,
  onReorder,
  ...listProps
}) {
  const { t } = useTranslation()
  const { screenReader } = useServices()
  const styles = useStyles(createStyles)
  const bottomInset = useBottomInset()
  const listRef = useRef(null)
  const headerHeight = useSharedValue(0)
  const scrollOffset = useSharedValue(0)
  const horizontalPadding = columnCount > 1 ? GRID_PADDING : 0
  const cellStyle = columnCount > 1 && styles.gridCell

  const handleMove = useCallback((items, fromIndex, toIndex) => {
    onReorder(moveItem(items, fromIndex, toIndex).map(item => item.id))
    screenReader.announceMessage(
      t('common.movedTo', { position: toIndex + 1, total: items.length })
    )
  }, [onReorder, screenReader, t])

  const { drag, translationX, translationY, startDrag, releaseDrag } =
    useDragReorder({ listRef, items: data, horizontalPadding, bottomInset, onMove: handleMove })
  const items = drag?.items ?? data

  const gesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    enabled: items.length > 1,
    maxPointers: 1,
    onTouchesDown: event => {
      // A long press in the header belongs to its own controls, such as a field's paste menu.
      const isInHeader = event.allTouches[0].y + scrollOffset.get() < headerHeight.get()
      if (isInHeader) GestureStateManager.fail(event.handlerTag)
    },
    onActivate: event => {
      translationX.set(0)
      translationY.set(0)
      scheduleOnRN(startDrag, { x: event.x, y: event.y })
    },
    onUpdate: event => {
      translationX.set(columnCount > 1 ? event.translationX : 0)
      translationY.set(event.translationY)
    },
    onDeactivate: event => {
      scheduleOnRN(releaseDrag, event.canceled)
    }
  })

  const reorderState = useMemo(
    () => ({ items, drag, columnCount, cellStyle, renderItem, onMove: handleMove }),
    [items, drag, columnCount, cellStyle, renderItem, handleMove]
  )

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.container}>
        <PressLock isLocked={drag !== null}>
          <ReorderContext value={reorderState}>
            <List
              {...listProps}
              ref={listRef}
              data={items}
              numColumns={columnCount}
              renderItem={renderCell}
              scrollEnabled={drag === null}
              onScroll={event => scrollOffset.set(event.nativeEvent.contentOffset.y)}
              contentContainerStyle={{ paddingHorizontal: horizontalPadding }}
              ListHeaderComponent={
                <View
                  onLayout={event => headerHeight.set(event.nativeEvent.layout.height)}
                  style={{ marginHorizontal: -horizontalPadding }}
                >
                  {header}
                </View>
              }
            />
          </ReorderContext>
        </PressLock>
        {drag && (
          <DragOverlay
            translationX={translationX}
            translationY={translationY}
            style={[styles.overlay, cellStyle, drag.overlayFrame]}
          >
            {renderItem({ item: items[drag.fromIndex], index: drag.toIndex, moveActions: [] })}
          </DragOverlay>
        )}
      </View>
    </GestureDetector>
  )
}

const createStyles = ({ colours, floatingShadow }) => StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  gridCell: { padding: GRID_PADDING },
  overlay: {
    position: 'absolute',
    backgroundColor: colours.surfaceRaised,
    boxShadow: floatingShadow,
    // A shadow alone is invisible in the dark theme.
    outlineColor: colours.border,
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH,
    pointerEvents: 'none'
  }
})
