import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  playNextTrack, playPreviousTrack, seekBy, selectHasNextTrack, selectIsBuffering, selectIsPlaying,
  togglePlayback
} from '#core/player/index.js'
import { SPACING } from '#styles/index.js'
import { IconButton, PlayButton } from '#views/components/index.js'

export const SKIP_DISTANCE_MS = 5000
const SKIP_ICON_SIZE = 28

/** A PlayButton for whatever the player has loaded. */
export function PlaybackButton ({ size }) {
  const dispatch = useDispatch()
  const isPlaying = useSelector(selectIsPlaying)
  const isBuffering = useSelector(selectIsBuffering)
  return (
    <PlayButton
      variant='solid'
      size={size}
      isPlaying={isPlaying}
      isBusy={isBuffering}
      onPress={() => dispatch(togglePlayback())}
    />
  )
}

export function NextTrackButton () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const hasNextTrack = useSelector(selectHasNextTrack)
  return (
    <IconButton
      isRepeatable
      icon='skip-next'
      label={t('player.nextTrack')}
      isDisabled={!hasNextTrack}
      onPress={() => dispatch(playNextTrack())}
    />
  )
}

export const TransportControls = memo(function TransportControls ({ playButtonSize }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <View style={styles.row}>
      <IconButton
        isRepeatable
        icon='skip-previous'
        label={t('player.previousTrack')}
        onPress={() => dispatch(playPreviousTrack())}
      />
      <IconButton
        isRepeatable
        icon='rewind-5'
        iconSize={SKIP_ICON_SIZE}
        label={t('player.skipBack')}
        onPress={() => dispatch(seekBy(-SKIP_DISTANCE_MS))}
      />
      <PlaybackButton size={playButtonSize} />
      <IconButton
        isRepeatable
        icon='fast-forward-5'
        iconSize={SKIP_ICON_SIZE}
        label={t('player.skipForward')}
        onPress={() => dispatch(seekBy(SKIP_DISTANCE_MS))}
      />
      <NextTrackButton />
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xs
  }
})
