import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useTheme } from '#styles/index.js'
import { useBottomInset } from '#views/layouts/bottom-inset.jsx'
import { ScrollEdgeDivider } from '../rows/divider.jsx'

// FlashList would otherwise follow the first visible row, hiding one inserted or moved above it.
const CONTENT_POSITION_CONFIG = { disabled: true }

export const FLASH_LIST_DEFAULTS = {
  keyExtractor: item => item.id,
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: CONTENT_POSITION_CONFIG
}

/**
 * A FlashList of items with an `id` with bottom padding for the mini player, and for the record
 * button with `hasRecordButton`. `onRefresh` turns on pull to refresh.
 */
export function List ({
  hasRecordButton,
  isRefreshing = false,
  onRefresh,
  onScroll,
  contentContainerStyle,
  ...flashListProps
}) {
  const { colours } = useTheme()
  const paddingBottom = useBottomInset({ hasRecordButton })
  const [isScrolled, setIsScrolled] = useState(false)
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colours.textMuted}
      colors={[colours.accentText]}
      progressBackgroundColor={colours.surfaceRaised}
    />
  )

  function handleScroll (event) {
    setIsScrolled(event.nativeEvent.contentOffset.y > 0)
    onScroll?.(event)
  }

  return (
    <>
      {isScrolled && <ScrollEdgeDivider />}
      <FlashList
        {...FLASH_LIST_DEFAULTS}
        keyboardDismissMode='on-drag'
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom, ...contentContainerStyle }}
        onScroll={handleScroll}
        {...flashListProps}
      />
    </>
  )
}
