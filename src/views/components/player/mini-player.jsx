import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { formatDuration } from '@takesheet/common/time.js'

import { selectAlbum, selectTrack } from '#core/library/index.js'
import { PLAYER_PATH } from '#core/navigation/index.js'
import {
  selectCurrentTake, selectDraftId, selectDurationMs, selectIsBuffering, selectIsPlaying,
  togglePlayback
} from '#core/player/index.js'
import {
  PAGE_MARGIN, SIZES, SPACING, TEXT_STYLES, ThemeProvider, countColumns, useStyles, useTheme
} from '#styles/index.js'
import { Icon, Text, Touchable } from '#views/components/index.js'
import { AlbumCover } from '#views/components/library/album-cover.jsx'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'
import { useLayoutWidth } from '#views/hooks/use-layout-width.js'
import {
  usePlaybackPosition, usePlaybackProgress, useWholeSecondsMs
} from '#views/hooks/use-playback-progress.js'
import { BottomBar } from '#views/layouts/index.js'
import { useNavigation } from '#views/navigation/index.js'

import { NextTrackButton } from './transport-controls.jsx'

const COVER_SIZE = 42
const MIN_NAME_COLUMN_COUNT = 7
const PLAY_ICON_SIZE = 30

function ProgressLine ({ takeId }) {
  const styles = useStyles(createStyles)
  const progress = usePlaybackProgress(takeId)
  const playedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }))
  return <View style={styles.line}><Animated.View style={[styles.played, playedStyle]} /></View>
}

/** "Take 4 · 1:23 / 3:42". The duration is left out where it would crowd out the name. */
function TakeLine ({ take }) {
  const styles = useStyles(createStyles)
  const { fontScale } = useWindowDimensions()
  const [width, handleLayout] = useLayoutWidth()
  const elapsed = ` · ${formatDuration(useWholeSecondsMs(usePlaybackPosition(take.id)))}`
  const times = `${elapsed} / ${formatDuration(useSelector(selectDurationMs))}`
  const nameColumnCount = countColumns(width, TEXT_STYLES.detail, fontScale) - times.length

  return (
    <View onLayout={handleLayout} style={styles.detail}>
      <Text variant='detail' colour='textMuted' numberOfLines={1} style={styles.takeName}>
        {take.name}
      </Text>
      <Text variant='detail' colour='textMuted' style={styles.times}>
        {nameColumnCount >= MIN_NAME_COLUMN_COUNT ? times : elapsed}
      </Text>
    </View>
  )
}

function ToggleButton () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colours } = useTheme()
  const dispatch = useDispatch()
  const isPlaying = useSelector(selectIsPlaying)
  const hasSpinner = useDelayedFlag(useSelector(selectIsBuffering))

  return (
    <Touchable
      isRepeatable
      aria-label={isPlaying ? t('common.pause') : t('common.play')}
      aria-busy={hasSpinner}
      feedback='highlight'
      onPress={() => dispatch(togglePlayback())}
      style={styles.toggle}
    >
      {hasSpinner
        ? <ActivityIndicator aria-hidden color={colours.accent} />
        : <Icon name={isPlaying ? 'pause' : 'play'} size={PLAY_ICON_SIZE} colour='accent' />}
    </Touchable>
  )
}

function MiniPlayerBar ({ take, isRaised }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { pushPage } = useNavigation()
  const album = useSelector(state => selectAlbum(state, take.albumId))
  const track = useSelector(state => selectTrack(state, take.trackId))

  return (
    <BottomBar style={isRaised ? styles.raisedBar : styles.bar}>
      <ProgressLine takeId={take.id} />
      <View testID='mini-player' style={styles.row}>
        <Touchable
          accessibilityHint={t('player.openPlayer')}
          onPress={() => pushPage(PLAYER_PATH)}
          style={styles.summary}
        >
          <AlbumCover album={album} size={COVER_SIZE} />
          <View style={styles.text}>
            <Text variant='bodyBold' numberOfLines={1}>{track.title}</Text>
            <TakeLine take={take} />
          </View>
        </Touchable>
        <ToggleButton />
        <NextTrackButton />
      </View>
    </BottomBar>
  )
}

export function MiniPlayer () {
  const { isDark } = useTheme()
  const take = useSelector(selectCurrentTake)
  const isDraftOpen = useSelector(state => Boolean(selectDraftId(state)))
  if (!take || isDraftOpen) return null

  return (
    <ThemeProvider scheme='dark'>
      <MiniPlayerBar take={take} isRaised={isDark} />
    </ThemeProvider>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  bar: { backgroundColor: colours.background },
  raisedBar: { backgroundColor: colours.surfaceRaised },
  line: { height: 2, backgroundColor: colours.border },
  played: { flex: 1, backgroundColor: colours.accent, transformOrigin: 'left' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: 6 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingLeft: PAGE_MARGIN
  },
  text: { flex: 1 },
  detail: { flexDirection: 'row', overflow: 'hidden' },
  takeName: { flexShrink: 1 },
  times: { flexShrink: 0 },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget
  }
})
