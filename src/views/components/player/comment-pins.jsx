import { memo, useCallback, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatDuration } from '@takesheet/common/time.js'

import { selectOpenCommentDraft } from '#core/composer/index.js'
import {
  BORDER_WIDTH, OPACITY, SPACING, TEXT_STYLES, getGlyphWidth, getHitSlop, useStyles
} from '#styles/index.js'
import { selectPinnedComments } from '#views/components/comments/comment-items.js'
import { useCommentAuthor } from '#views/components/comments/use-comment-author.js'
import { Icon, Text, Touchable } from '#views/components/index.js'
import { MemberAvatar } from '#views/components/library/member-avatar.jsx'
import { usePositionSteps } from '#views/hooks/use-playback-progress.js'

import {
  PIN_SIZE, findActiveComment, findTappedComment, groupPins, isPinCovered, layOutCaption
} from './pin-groups.js'

const ROW_GAP = 6
const STEM_HEIGHT = 12
const PIN_SLOP = getHitSlop(PIN_SIZE)
// The waveform is directly below, so the target extends mostly upward.
const PIN_HIT_SLOP = {
  top: 2 * PIN_SLOP - ROW_GAP, bottom: ROW_GAP, left: PIN_SLOP, right: PIN_SLOP
}
const MAX_SHOWN_COUNT = 99
const ACTIVE_CHECK_INTERVAL_MS = 200

function CountTile ({ count }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.tile}>
      <Text variant='labelBold' colour='background' allowFontScaling={false} style={styles.count}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  )
}

function Pin ({ albumId, group, isCovered, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [firstComment] = group.comments
  const author = useCommentAuthor(albumId, firstComment)
  const count = group.comments.length
  const time = formatDuration(firstComment.atMs)
  const isDone = group.comments.every(comment => comment.done)
  const label = count > 1
    ? t('comments.pinGroup', { count, time })
    : t('comments.pin', { time, name: author.label, body: firstComment.body })

  return (
    <Touchable
      isRepeatable
      aria-label={label}
      hitSlop={PIN_HIT_SLOP}
      onPress={onPress}
      style={[styles.pin, { left: group.left }, isCovered && styles.covered]}
    >
      <View style={[StyleSheet.absoluteFill, isDone && styles.done]}>
        <View style={[styles.stem, { left: group.x - group.left }]} />
        {count > 1 ? <CountTile count={count} /> : <MemberAvatar member={author} size={PIN_SIZE} />}
      </View>
    </Touchable>
  )
}

function measureCaption (text) {
  // One extra glyph allows for an emoji, which is wider than its two columns.
  return (text.length + 1) * getGlyphWidth(TEXT_STYLES.detail) + SPACING.sm
}

function Caption ({ text, layout }) {
  const styles = useStyles(createStyles)
  return (
    <View aria-hidden testID='pin-caption' style={[styles.caption, layout]}>
      <Text variant='detail' colour='textOnPaper' numberOfLines={1} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  )
}

function selectNewCommentTime (state) {
  const draft = selectOpenCommentDraft(state)
  return draft && !draft.parentId && !draft.commentId ? draft.atMs : undefined
}

/** Marks where the comment in the composer will go. */
function DraftPin ({ scale }) {
  const styles = useStyles(createStyles)
  const [group] = groupPins([{ atMs: useSelector(selectNewCommentTime) }], scale)
  if (!group) return null
  return (
    <View style={[styles.pin, { left: group.left }]}>
      <View style={[styles.stem, styles.draft, { left: group.x - group.left }]} />
      <View style={[styles.tile, styles.draft]}>
        <Icon name='plus' size={16} colour='textOnAccent' />
      </View>
    </View>
  )
}

/** The row above the waveform. It writes the comment at the playhead to `activeCommentId`. */
export const CommentPins = memo(function CommentPins ({
  take, scale, positionMs, activeCommentId, onPinPress
}) {
  const styles = useStyles(createStyles)
  const comments = useSelector(state => selectPinnedComments(state, take.id))
  const groups = useMemo(() => groupPins(comments, scale), [comments, scale])
  const [activeComment, setActiveComment] = useState()
  const activeGroup = groups.find(group => group.comments.includes(activeComment))
  const caption = activeGroup && !activeComment.isDeleted &&
    layOutCaption(activeGroup, measureCaption(activeComment.body), scale.width)

  usePositionSteps(positionMs, ACTIVE_CHECK_INTERVAL_MS, useCallback(
    timeMs => setActiveComment(findActiveComment(comments, timeMs)),
    [comments]
  ))
  useEffect(() => activeCommentId.set(activeComment?.id), [activeComment, activeCommentId])

  return (
    <View style={styles.row}>
      {groups.map(group => (
        <Pin
          key={group.comments[0].id}
          albumId={take.albumId}
          group={group}
          isCovered={caption && group !== activeGroup && isPinCovered(group, caption)}
          onPress={() => onPinPress(findTappedComment(group, activeComment))}
        />
      ))}
      {caption && <Caption text={activeComment.body} layout={caption} />}
      <DraftPin scale={scale} />
    </View>
  )
})

const createStyles = ({ colours }) => StyleSheet.create({
  row: { height: PIN_SIZE + ROW_GAP },
  pin: { position: 'absolute', width: PIN_SIZE, height: PIN_SIZE },
  done: { opacity: OPACITY.pending },
  covered: { opacity: 0 },
  stem: {
    position: 'absolute',
    top: PIN_SIZE,
    width: BORDER_WIDTH,
    height: STEM_HEIGHT,
    marginLeft: -BORDER_WIDTH / 2,
    backgroundColor: colours.textMuted
  },
  tile: {
    flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.textPrimary
  },
  count: { letterSpacing: -0.4 },
  draft: { backgroundColor: colours.accent },
  caption: {
    position: 'absolute',
    justifyContent: 'center',
    height: PIN_SIZE,
    paddingLeft: SPACING.sm,
    backgroundColor: colours.paper,
    pointerEvents: 'none'
  }
})
