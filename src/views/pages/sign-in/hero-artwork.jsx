import { formatDuration } from '@takesheet/common/time.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'

import { SPACING, ThemeProvider, useStyles } from '#styles/index.js'
import { Avatar, Text, Waveform } from '#views/components/index.js'

const COMMENT = { authorId: 'artwork', authorName: 'Javi', atMs: 83_000 }
const PLAYED_FRACTION = 0.4
const PIN_SIZE = 28
const MIN_HEIGHT_FOR_PIN = 96
const PLAYHEAD_WIDTH = 2
const PEAK_COUNT = 130
const PHRASE_COUNT = 4

/** A sine envelope for each phrase, modulated by an aperiodic ripple. */
const PEAKS = Array.from({ length: PEAK_COUNT }, (_, index) => {
  const envelope = Math.abs(Math.sin(Math.PI * PHRASE_COUNT * index / PEAK_COUNT))
  const ripple = Math.sin(index ** 2)
  return (0.2 + 0.8 * envelope) * (0.82 + 0.18 * ripple)
})

function CommentPin () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View style={styles.pin}>
      <Avatar userId={COMMENT.authorId} name={COMMENT.authorName} size={PIN_SIZE} />
      <Text variant='detailBold' colour='accentText' allowFontScaling={false}>
        {formatDuration(COMMENT.atMs)}
      </Text>
      <Text variant='detail' allowFontScaling={false}>{t('signIn.artworkComment')}</Text>
    </View>
  )
}

/** A drawing of a take with one pinned comment, or only its waveform at a small `height`. */
export function HeroArtwork ({ height }) {
  const styles = useStyles(createStyles)
  const progress = useSharedValue(PLAYED_FRACTION)

  if (height < MIN_HEIGHT_FOR_PIN) {
    return <Waveform peaks={PEAKS} height={height} progress={progress} />
  }

  return (
    <View aria-hidden style={[styles.artwork, { height }]}>
      <Waveform peaks={PEAKS} height={height - PIN_SIZE - SPACING.xl} progress={progress} />
      <View style={styles.playhead} />
      <ThemeProvider scheme='light'><CommentPin /></ThemeProvider>
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  artwork: { justifyContent: 'flex-end' },
  playhead: {
    position: 'absolute',
    top: PIN_SIZE,
    bottom: 0,
    left: `${PLAYED_FRACTION * 100}%`,
    width: PLAYHEAD_WIDTH,
    backgroundColor: colours.textPrimary
  },
  pin: {
    position: 'absolute',
    top: 0,
    left: `${PLAYED_FRACTION * 100}%`,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginLeft: (PLAYHEAD_WIDTH - PIN_SIZE) / 2,
    paddingRight: SPACING.sm,
    backgroundColor: colours.surfaceRaised
  }
})
