import { FlashList } from '@shopify/flash-list'
import { RefreshControl } from 'react-native'
import { useTheme } from '#styles/index.js'
import { useBottomInset } from '#views/layouts/bottom-inset.jsx'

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
  contentContainerStyle,
  ...flashListProps
}) {
  const { colours } = useTheme()
  const paddingBottom = useBottomInset({ hasRecordButton })
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colours.textMuted}
      colors={[colours.accentText]}
      progressBackgroundColor={colours.surfaceRaised}
    />
  )

  return (
    <FlashList
      {...FLASH_LIST_DEFAULTS}
      keyboardDismissMode='on-drag'
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom, ...contentContainerStyle }}
      {...flashListProps}
    />
  )
}
