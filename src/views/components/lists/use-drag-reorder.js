/* global cancelAnimationFrame, requestAnimationFrame */

import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { clampNumber } from '@takesheet/common/numbers.js'
import { MOVE_DURATION_MS, MOVE_TIMING } from '#styles/index.js'
import { useServices } from '#views/hooks/use-services.js'
import { findCellIndex, findNearestCellIndex, getAutoScrollVelocity } from './reorder-geometry.js'

// Holding a cell that is already near an edge must not scroll the list.
const MIN_AUTO_SCROLL_DRAG_DISTANCE = 12

function useAnimationFrames (isActive, onFrame) {
  const handleFrame = useEffectEvent(onFrame)

  useEffect(() => {
    if (!isActive) return
    let previousTimeMs
    let frameId = requestAnimationFrame(function runFrame (timeMs) {
      handleFrame(timeMs - (previousTimeMs ?? timeMs))
      previousTimeMs = timeMs
      frameId = requestAnimationFrame(runFrame)
    })
    return () => cancelAnimationFrame(frameId)
  }, [isActive])
}

/**
 * Tracks one drag over a FlashList. `drag` is null at rest. It holds the `items` and `layouts` from
 * its start, so that a change from the server moves nothing under the finger. The gesture writes
 * the finger's travel to `translationX` and `translationY`.
 */
export function useDragReorder ({ listRef, items, horizontalPadding, bottomInset, onMove }) {
  const { haptics } = useServices()
  const [drag, setDrag] = useState(null)
  // Gesture callbacks can arrive before React has rendered the previous change.
  const dragRef = useRef(null)
  const scrollOffsetRef = useRef(0)
  const translationX = useSharedValue(0)
  const translationY = useSharedValue(0)

  function changeDrag (nextDrag) {
    dragRef.current = nextDrag
    setDrag(nextDrag)
  }

  /** `pointer` is measured from the list's top left corner on screen. */
  function startDrag (pointer) {
    if (dragRef.current) return
    const list = listRef.current
    const startScrollOffset = list.getAbsoluteLastScrollOffset()
    const firstCellY = list.getFirstItemOffset() - startScrollOffset
    const startPoint = { x: pointer.x - horizontalPadding, y: pointer.y - firstCellY }
    const layouts = items.map((_, index) => ({ ...list.getLayout(index) }))
    const fromIndex = findCellIndex(layouts, startPoint)
    if (fromIndex === -1) return

    const { x, y, width } = layouts[fromIndex]
    scrollOffsetRef.current = startScrollOffset
    haptics.triggerHaptic('impact')
    changeDrag({
      items,
      layouts,
      fromIndex,
      toIndex: fromIndex,
      startPoint,
      startPointerY: pointer.y,
      startScrollOffset,
      overlayFrame: { left: x + horizontalPadding, top: y + firstCellY, width },
      isReleased: false
    })
  }

  function scrollNearEdges (elapsedMs) {
    const distanceY = translationY.get()
    if (Math.abs(distanceY) < MIN_AUTO_SCROLL_DRAG_DISTANCE) return
    const list = listRef.current
    const visibleHeight = list.getWindowSize().height - bottomInset
    const velocity = getAutoScrollVelocity(dragRef.current.startPointerY + distanceY, visibleHeight)
    if (velocity === 0) return

    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height
    const maxOffset = Math.max(scrollOffsetRef.current, contentHeight - visibleHeight)
    const offset = clampNumber(scrollOffsetRef.current + velocity * elapsedMs, 0, maxOffset)
    scrollOffsetRef.current = offset
    list.scrollToOffset({ offset, animated: false })
  }

  function updateTargetIndex () {
    const { layouts, startPoint, startScrollOffset } = dragRef.current
    const toIndex = findNearestCellIndex(layouts, {
      x: startPoint.x + translationX.get(),
      y: startPoint.y + translationY.get() + scrollOffsetRef.current - startScrollOffset
    })
    if (toIndex === dragRef.current.toIndex) return
    haptics.triggerHaptic('selection')
    changeDrag({ ...dragRef.current, toIndex })
  }

  function isHeld () {
    return dragRef.current !== null && !dragRef.current.isReleased
  }

  function finishDrag () {
    const { items: draggedItems, fromIndex, toIndex } = dragRef.current
    changeDrag(null)
    if (toIndex !== fromIndex) onMove(draggedItems, fromIndex, toIndex)
  }

  function releaseDrag (isCancelled) {
    if (!isHeld()) return
    updateTargetIndex()
    const { layouts, fromIndex, startScrollOffset } = dragRef.current
    const toIndex = isCancelled ? fromIndex : dragRef.current.toIndex
    const scrollDistance = scrollOffsetRef.current - startScrollOffset
    const dropY = layouts[toIndex].y - layouts[fromIndex].y - scrollDistance
    changeDrag({ ...dragRef.current, toIndex, isReleased: true })
    translationX.set(withTiming(layouts[toIndex].x - layouts[fromIndex].x, MOVE_TIMING))
    translationY.set(withTiming(dropY, MOVE_TIMING))
    // The drag outlasts the touch even when nothing moves, so that the release is not a press.
    setTimeout(finishDrag, MOVE_DURATION_MS)
  }

  useAnimationFrames(drag !== null, elapsedMs => {
    if (!isHeld()) return
    scrollNearEdges(elapsedMs)
    updateTargetIndex()
  })

  return { drag, translationX, translationY, startDrag, releaseDrag }
}
