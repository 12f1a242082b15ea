import { formatDuration } from '@takesheet/common/time.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { selectHasLocalAudio } from '#core/downloads/index.js'
import { isTakeNew } from '#core/library/index.js'
import { selectUserId } from '#core/session/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { ColourMark, getColourName, Icon, Text, Touchable } from '#views/components/index.js'
import { DetailLine } from '#views/components/library/detail-line.jsx'
import { RowTitle } from '#views/components/rows/row-title.jsx'
import { joinSpokenParts } from '#views/components/text/text-parts.js'
import { useFormatters } from '#views/hooks/use-formatters.js'

import { getActivityInset } from './take-activity.jsx'
import { TakeTimeline } from './take-timeline.jsx'

function selectTakeMarks (state, take) {
  return {
    isNew: isTakeNew(take, selectUserId(state)),
    isDownloaded: take.status === 'ready' && selectHasLocalAudio(state, take.id)
  }
}

/** The part of a take's row that opens the Player. Other props go to Touchable. */
export function TakeSummary ({ take, status, isMain, isCurrent, ...touchableProps }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const { isNew, isDownloaded } = useSelector(state => selectTakeMarks(state, take), shallowEqual)
  const date = formatDateTime(take.recordedAt)
  const newText = isNew && t('track.new')
  const inactiveColour = status.blocker || status.state === 'waiting' ? 'textMuted' : 'textPrimary'
  const spokenParts = [
    take.name,
    newText,
    date,
    status.label,
    take.durationMs > 0 && formatDuration(take.durationMs),
    isMain && t('track.mainTake'),
    getColourName(t, take.colour),
    take.openCommentCount > 0 && t('common.openCommentCount', { count: take.openCommentCount }),
    t('track.addedBy', { name: take.uploaderName }),
    isDownloaded && t('track.downloaded')
  ]
  const marks = (
    <>
      {isMain && <Icon name='star' size={16} />}
      <ColourMark colour={take.colour} />
    </>
  )

  return (
    <Touchable
      aria-label={joinSpokenParts(spokenParts)}
      feedback='highlight'
      style={styles.summary}
      {...touchableProps}
    >
      <View style={{ marginRight: getActivityInset(take) }}>
        <RowTitle
          colour={isCurrent ? 'accentText' : inactiveColour}
          numberOfLines={2}
          marks={marks}
          badgeLabel={newText}
        >
          {take.name}
        </RowTitle>
        <View style={styles.detailRow}>
          {status.label && !status.isLabelInTimeline
            ? <DetailLine parts={[date, status.label]} style={styles.detail} />
            : <Text variant='detail' colour='textMuted' style={styles.detail}>{date}</Text>}
          {isDownloaded && <Icon name='arrow-down-circle' size={14} colour='textMuted' />}
        </View>
      </View>
      <TakeTimeline take={take} status={status} isCurrent={isCurrent} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingVertical: SPACING.md, paddingHorizontal: PAGE_MARGIN },
  detailRow: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm
  },
  detail: { flexShrink: 1 }
})
