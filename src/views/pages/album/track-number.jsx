import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { playAlbum, selectIsPlaying, togglePlayback } from '#core/player/index.js'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { Icon, Text, Touchable } from '#views/components/index.js'
import { joinSpokenParts } from '#views/components/text/text-parts.js'

// On iOS, touches in the page margin belong to the back swipe.
const COLUMN_WIDTH = PAGE_MARGIN + SIZES.touchTarget

/** Plays the album from this track. On the current track it shows and toggles the play state. */
export function TrackNumber ({ summary: { track, takeCount }, number, isCurrent }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isPlaying = useSelector(state => isCurrent && selectIsPlaying(state))
  const paddedNumber = String(number).padStart(2, '0')
  const numberText = <Text variant='detail' colour='textMuted'>{paddedNumber}</Text>
  const actionLabel = t(isPlaying ? 'album.pauseTrack' : 'album.playTrack', { title: track.title })
  if (takeCount === 0) return <View style={styles.column}>{numberText}</View>

  function handlePress () {
    if (isCurrent) dispatch(togglePlayback())
    else dispatch(playAlbum({ albumId: track.albumId, trackId: track.id }))
  }

  return (
    <Touchable
      aria-label={joinSpokenParts([paddedNumber, actionLabel])}
      feedback='highlight'
      onPress={handlePress}
      style={styles.column}
    >
      {isCurrent
        ? <Icon name={isPlaying ? 'equalizer' : 'play'} size={20} colour='accentText' />
        : numberText}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minWidth: COLUMN_WIDTH,
    paddingLeft: PAGE_MARGIN,
    paddingRight: SPACING.sm
  }
})
