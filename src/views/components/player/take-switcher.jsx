import { FlashList } from '@shopify/flash-list'
import { memo, useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { selectTrackSummary } from '#core/library/index.js'
import { selectCurrentTakeId, selectPlaybackBlocker, switchTake } from '#core/player/index.js'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { Chip } from '#views/components/index.js'
import { FLASH_LIST_DEFAULTS } from '#views/components/lists/list.jsx'

const TakeChip = memo(function TakeChip ({ take, isMain }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isSelected = useSelector(state => selectCurrentTakeId(state) === take.id)
  const isOffline = useSelector(state => selectPlaybackBlocker(state, take) === 'offline')
  const mainIcon = isMain ? 'star' : undefined

  return (
    <View style={styles.cell}>
      <Chip
        label={take.name}
        aria-label={isMain ? t('player.mainTake', { name: take.name }) : take.name}
        icon={isOffline ? 'cloud-off-outline' : mainIcon}
        isSelected={isSelected}
        onPress={() => dispatch(switchTake(take.id))}
      />
    </View>
  )
})

/** The takes of the current track, newest first. The selected one is scrolled into view. */
export const TakeSwitcher = memo(function TakeSwitcher ({ trackId, takeId }) {
  const { t } = useTranslation()
  const listRef = useRef(null)
  const isMotionReduced = useReducedMotion()
  const [isLoaded, setIsLoaded] = useState(false)
  const { takes, mainTake } = useSelector(state => selectTrackSummary(state, trackId))
  const selectedIndex = takes.findIndex(take => take.id === takeId)
  const mainTakeId = mainTake?.id

  useEffect(() => {
    if (!isLoaded) return
    listRef.current.scrollToIndex({
      index: selectedIndex, viewPosition: 0.5, animated: !isMotionReduced
    })
  }, [isLoaded, isMotionReduced, selectedIndex])

  const renderChip = useCallback(
    ({ item }) => <TakeChip take={item} isMain={item.id === mainTakeId} />,
    [mainTakeId]
  )

  return (
    <View role='radiogroup' aria-label={t('track.takes')} style={styles.row}>
      <FlashList
        {...FLASH_LIST_DEFAULTS}
        ref={listRef}
        horizontal
        data={takes}
        renderItem={renderChip}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  row: { height: SIZES.touchTarget },
  content: { paddingHorizontal: PAGE_MARGIN - SPACING.xs },
  cell: { justifyContent: 'center', height: SIZES.touchTarget, paddingHorizontal: SPACING.xs }
})
