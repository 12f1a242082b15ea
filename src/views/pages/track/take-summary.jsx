import { formatDuration } from '@takesheet/common/time.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { selectHasLocalAudio } from '#core/downloads/index.js'
import { isTakeNew, selectAlbum } from '#core/library/index.js'
import { selectUserId } from '#core/session/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Badge, ColourMark, Icon, Text, Touchable } from '#views/components/index.js'
import { CommentCount } from '#views/components/library/comment-count.jsx'
import { MemberAvatar } from '#views/components/library/member-avatar.jsx'
import { joinSpokenParts } from '#views/components/text/text-parts.js'
import { useFormatters } from '#views/hooks/use-formatters.js'

import { TakeTimeline } from './take-timeline.jsx'

const MENU_BUTTON_INSET = 42

function selectTakeMarks (state, take) {
  return {
    isNew: isTakeNew(take, selectUserId(state)),
    isDownloaded: take.status === 'ready' && selectHasLocalAudio(state, take.id),
    uploader: selectAlbum(state, take.albumId)?.members.find(({ id }) => id === take.uploaderId)
  }
}

/** The part of a take's row that opens the Player. Other props go to Touchable. */
export function TakeSummary ({ take, status, isMain, isCurrent, ...touchableProps }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const { isNew, isDownloaded, uploader } =
    useSelector(state => selectTakeMarks(state, take), shallowEqual)
  const formerMember = { id: take.uploaderId, displayName: take.uploaderName }
  const date = formatDateTime(take.recordedAt)
  const detail = status.label && !status.isLabelInTimeline ? `${date} · ${status.label}` : date
  const restingColour = status.blocker || status.state === 'waiting' ? 'textMuted' : 'textPrimary'
  const spokenParts = [
    take.name,
    isMain && t('track.mainTake'),
    take.colour !== 'none' && t(`common.colours.${take.colour}`),
    isNew && t('track.new'),
    date,
    status.label,
    take.openCommentCount > 0 && t('common.openCommentCount', { count: take.openCommentCount }),
    take.durationMs > 0 && formatDuration(take.durationMs),
    t('track.addedBy', { name: take.uploaderName }),
    isDownloaded && t('track.downloaded')
  ]

  return (
    <Touchable
      aria-label={joinSpokenParts(spokenParts)}
      feedback='highlight'
      style={styles.summary}
      {...touchableProps}
    >
      <View style={styles.heading}>
        <View style={styles.text}>
          <View style={styles.line}>
            <Text
              variant='bodyBold'
              colour={isCurrent ? 'accentText' : restingColour}
              numberOfLines={1}
              style={styles.shrinking}
            >
              {take.name}
            </Text>
            {isMain && <Icon name='star' size={16} />}
            <ColourMark colour={take.colour} />
            {isNew && <Badge label={t('track.new')} />}
          </View>
          <Text variant='detail' colour='textMuted'>
            {detail}{' '}
            {isDownloaded && <Icon name='arrow-down-circle' size={13} colour='textMuted' />}
          </Text>
        </View>
        <View style={styles.marks}>
          <CommentCount count={take.openCommentCount} />
          <MemberAvatar member={uploader ?? formerMember} size={20} />
        </View>
      </View>
      <TakeTimeline take={take} status={status} isCurrent={isCurrent} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingVertical: SPACING.md, paddingHorizontal: PAGE_MARGIN },
  heading: { flexDirection: 'row', gap: SPACING.sm, marginRight: MENU_BUTTON_INSET },
  // The fixed height keeps these level with the menu button when the text grows.
  marks: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, height: 38 },
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 }
})
