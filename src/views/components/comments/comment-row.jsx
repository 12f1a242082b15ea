import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { formatDuration } from '@takesheet/common/time.js'

import { setCommentDone } from '#core/comments/index.js'
import { openComposer } from '#core/composer/index.js'
import { seekToComment } from '#core/player/index.js'
import { selectIsEntityPending } from '#core/queue/index.js'
import {
  BORDER_WIDTH, OPACITY, PAGE_MARGIN, SPACING, getHitSlop, useStyles
} from '#styles/index.js'
import { IconButton, Text, TextLink, TimeBadge, Touchable } from '#views/components/index.js'
import { MemberAvatar } from '#views/components/library/member-avatar.jsx'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'
import { useFormatters } from '#views/hooks/use-formatters.js'

import { useCommentAuthor } from './use-comment-author.js'

const AVATAR_SIZE = 28
const LINE_HEIGHT = 20
const THREAD_INDENT = PAGE_MARGIN + AVATAR_SIZE + SPACING.md

function TimeButton ({ atMs }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <Touchable
      isRepeatable
      aria-label={t('comments.goTo', { time: formatDuration(atMs) })}
      hitSlop={getHitSlop(LINE_HEIGHT)}
      onPress={() => dispatch(seekToComment(atMs))}
    >
      <TimeBadge atMs={atMs} />
    </Touchable>
  )
}

function ThreadActions ({ parent: { id, takeId, atMs, done } }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()

  return (
    <View style={styles.actions}>
      <TextLink
        icon='reply'
        variant='detailBold'
        label={t('comments.reply')}
        onPress={() => dispatch(openComposer({ takeId, parentId: id, atMs }))}
      />
      <TextLink
        role='checkbox'
        aria-checked={done}
        icon={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
        variant='detailBold'
        colour={done ? 'success' : 'textMuted'}
        label={t('comments.done')}
        onPress={() => dispatch(setCommentDone({ takeId, commentId: id, done: !done }))}
      />
    </View>
  )
}

function AuthorLine ({ comment, author, colour, isPending }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const age = useFormatters().formatAge(comment.createdAt)
  const sentLabel = comment.editedAt ? t('comments.edited', { age }) : age

  return (
    <View style={styles.authorLine}>
      {!comment.parentId && <TimeButton atMs={comment.atMs} />}
      {!comment.isDeleted && (
        <>
          <Text variant='detailBold' colour={colour} numberOfLines={1} style={styles.name}>
            {author.label}
          </Text>
          <Text variant='detail' colour={isPending ? 'warningText' : 'textMuted'}>
            {isPending ? t('comments.pending') : sentLabel}
          </Text>
        </>
      )}
    </View>
  )
}

/**
 * One comment or reply of the thread that `parent` starts. The shared value `activeCommentId`
 * highlights the thread at the playhead without a render.
 */
export const CommentRow = memo(function CommentRow ({
  albumId, comment, parent, isThreadEnd, isOwn, activeCommentId, onOpenMenu
}) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const author = useCommentAuthor(albumId, comment.isDeleted ? {} : comment)
  const isPending = useDelayedFlag(useSelector(state => selectIsEntityPending(state, comment.id)))
  const isReply = comment !== parent
  const isDimmed = parent.done || isPending || comment.isDeleted
  // Dimming by colour, not opacity, keeps the text's contrast.
  const colour = isDimmed ? 'textMuted' : 'textPrimary'
  const threadId = parent.id
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: activeCommentId.get() === threadId ? 1 : 0
  }))

  return (
    <View testID='comment-row' style={isThreadEnd && styles.threadEnd}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />
      <View style={[styles.comment, isReply && styles.reply]}>
        <MemberAvatar
          member={author}
          size={isReply ? LINE_HEIGHT : AVATAR_SIZE}
          style={isDimmed && styles.dimmed}
        />
        <View style={styles.content}>
          <View style={styles.header}>
            <AuthorLine comment={comment} author={author} colour={colour} isPending={isPending} />
            {isOwn && !comment.isDeleted && (
              <IconButton
                icon='dots-horizontal'
                iconSize={LINE_HEIGHT}
                colour='textMuted'
                label={t('comments.ownActions')}
                onPress={() => onOpenMenu(comment)}
                style={styles.menuButton}
              />
            )}
          </View>
          <Text selectable variant={isReply ? 'paragraph' : 'body'} colour={colour}>
            {comment.isDeleted ? t('comments.deletedBody') : comment.body}
          </Text>
        </View>
      </View>
      {isThreadEnd && <ThreadActions parent={parent} />}
    </View>
  )
})

const createStyles = ({ colours }) => StyleSheet.create({
  threadEnd: { borderBottomWidth: BORDER_WIDTH, borderColor: colours.divider },
  highlight: { backgroundColor: colours.surfaceRaised },
  comment: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingRight: PAGE_MARGIN,
    paddingLeft: PAGE_MARGIN
  },
  reply: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingLeft: THREAD_INDENT },
  dimmed: { opacity: OPACITY.pending },
  content: { flex: 1, gap: 2 },
  // The touch targets of its buttons extend over the body.
  header: { flexDirection: 'row', zIndex: 1 },
  authorLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm
  },
  name: { maxWidth: '66%' },
  menuButton: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
  actions: {
    flexDirection: 'row',
    gap: SPACING.xl,
    marginTop: -SPACING.xs,
    paddingLeft: THREAD_INDENT
  }
})
