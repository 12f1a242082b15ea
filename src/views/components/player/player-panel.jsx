import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { DarkSurface, IconButton } from '#views/components/index.js'
import { usePlaybackPosition } from '#views/hooks/use-playback-progress.js'
import { SwipeDownRegion } from '#views/navigation/index.js'

import { Collapsible } from './collapsible.jsx'
import { PlayerHeader } from './player-header.jsx'
import { PracticeControls } from './practice-controls.jsx'
import { TakeDetails } from './take-details.jsx'
import { TakeSwitcher } from './take-switcher.jsx'
import { TimeReadout } from './time-readout.jsx'
import { Timeline } from './timeline.jsx'
import { PlaybackButton, TransportControls } from './transport-controls.jsx'
import { useViewport } from './use-viewport.js'
import { MIN_SPAN_MS } from './viewport.js'

/** Below this window height, the regular panel would leave no space for a comment. */
const MIN_REGULAR_HEIGHT = 740
const REGULAR_SIZES = { readout: 44, waveform: 130, composingWaveform: 130, playButton: 60 }
const COMPACT_SIZES = { readout: 33, waveform: 72, composingWaveform: 58, playButton: 44 }

/** The dark half of the Player. Collapsed, it keeps the waveform and the play button. */
export function PlayerPanel ({ take, isCollapsed, isComposing, onExpand, ...pinProps }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_HEIGHT
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES
  const areControlsHidden = isCollapsed || isComposing
  // On a short screen, nothing else fits above the composer and the keyboard.
  const isWaveformOnly = isComposing && isCompact
  const paddingTop = insets.top + (isWaveformOnly ? SPACING.xs : 0)

  const playbackPositionMs = usePlaybackPosition(take.id)
  const scrubPositionMs = useSharedValue(null)
  const positionMs = useDerivedValue(() => scrubPositionMs.get() ?? playbackPositionMs.get())
  const zoom = useViewport(positionMs)
  const { viewport, isZoomed, zoomAtPlayhead } = zoom

  // A change of take removes the waveform, so a scrub in progress gets no end event.
  useEffect(() => scrubPositionMs.set(null), [scrubPositionMs, take.id])

  const collapsedControls = (
    <View style={styles.collapsedControls}>
      <IconButton
        icon='unfold-more-horizontal'
        label={t('player.showControls')}
        onPress={onExpand}
      />
      <PlaybackButton size={SIZES.smallControl} />
    </View>
  )

  return (
    <DarkSurface style={[styles.panel, { paddingTop }]}>
      <SwipeDownRegion style={styles.content}>
        <Collapsible isCollapsed={isWaveformOnly}>
          <PlayerHeader
            take={take}
            positionMs={positionMs}
            canZoomIn={viewport.spanMs > MIN_SPAN_MS}
            canZoomOut={isZoomed}
            onZoom={zoomAtPlayhead}
          />
          <Collapsible isCollapsed={isCollapsed}>
            <TakeSwitcher key={take.trackId} trackId={take.trackId} takeId={take.id} />
          </Collapsible>
          <View style={[styles.readoutRow, { minHeight: sizes.readout + SPACING.md }]}>
            <TimeReadout positionMs={positionMs} size={sizes.readout} />
            {isCollapsed && !isComposing
              ? collapsedControls
              : <TakeDetails take={take} positionMs={positionMs} isCompact={isCompact} />}
          </View>
        </Collapsible>
        <Timeline
          key={take.id}
          take={take}
          zoom={zoom}
          height={isComposing ? sizes.composingWaveform : sizes.waveform}
          isCollapsed={areControlsHidden}
          positionMs={positionMs}
          scrubPositionMs={scrubPositionMs}
          {...pinProps}
        />
        <Collapsible isCollapsed={areControlsHidden}>
          <TransportControls playButtonSize={sizes.playButton} />
          <PracticeControls />
        </Collapsible>
      </SwipeDownRegion>
    </DarkSurface>
  )
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingBottom: SPACING.sm },
  // Where the keyboard leaves too little space, the top is clipped and the waveform stays visible.
  content: { flexShrink: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  readoutRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN
  },
  collapsedControls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm }
})
