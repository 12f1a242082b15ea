import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { countLoopBars, getLocalTempo } from '#audio/index.js'
import { selectAlbum } from '#core/library/index.js'
import { selectBeatGrid, selectLoop } from '#core/player/index.js'
import { Text } from '#views/components/index.js'
import { joinDetails } from '#views/components/text/text-parts.js'
import { useFormatters } from '#views/hooks/use-formatters.js'
import { useWholeSecondsMs } from '#views/hooks/use-playback-progress.js'

import { formatPosition } from './format-position.js'

// Two lines must fit beside the time readout, whose size is fixed.
const MAX_DETAIL_FONT_SCALE = 1.15

function describeLoop (t, loop) {
  if (loop.isFull) return t('player.fullLoop')
  const range = { start: formatPosition(loop.startMs), end: formatPosition(loop.endMs) }
  return t('player.loopRange', range)
}

function describeBeat (t, { grid, loop, positionMs }) {
  const barCount = loop && countLoopBars(grid, loop)
  const tempoBpm = getLocalTempo(grid, positionMs)
  return joinDetails([
    barCount && t('player.barCount', { count: barCount }),
    tempoBpm && t('player.tempo', { tempoBpm })
  ])
}

/** Two lines beside the time: who recorded the take and its album, or the loop and the tempo. */
export const TakeDetails = memo(function TakeDetails ({ take, positionMs, isCompact }) {
  const { t } = useTranslation()
  const { formatDateTime, formatDay } = useFormatters()
  const albumTitle = useSelector(state => selectAlbum(state, take.albumId)?.title)
  const loop = useSelector(selectLoop)
  const grid = useSelector(selectBeatGrid)
  const elapsedMs = useWholeSecondsMs(positionMs)

  const date = isCompact ? formatDay(take.recordedAt) : formatDateTime(take.recordedAt)
  const beatDetails = grid && describeBeat(t, { grid, loop, positionMs: elapsedMs })
  const lines = [
    loop ? describeLoop(t, loop) : date,
    beatDetails || joinDetails([take.uploaderName, albumTitle])
  ]

  return (
    <View accessible style={styles.details}>
      {lines.map((line, index) => (
        <Text
          key={index}
          variant='detail'
          colour='textMuted'
          align='right'
          numberOfLines={1}
          maxFontSizeMultiplier={isCompact ? 1 : MAX_DETAIL_FONT_SCALE}
        >
          {line}
        </Text>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  details: { flex: 1 }
})
