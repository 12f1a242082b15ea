import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { MAX_COMMENT_LENGTH } from '@takesheet/common/limits.js'
import { clampCommentTime } from '@takesheet/common/takes.js'
import { SECOND_MS, formatDuration } from '@takesheet/common/time.js'

import { selectCommentsById } from '#core/comments/index.js'
import {
  changeCommentDraft, closeComposer, getDraftKey, selectOpenCommentDraft, submitComposer
} from '#core/composer/index.js'
import {
  pausePlayback, resumePlayback, seekToComment, selectDurationMs, selectIsPlaying
} from '#core/player/index.js'
import { BORDER_WIDTH, PAGE_MARGIN, SPACING, useStyles } from '#styles/index.js'
import { getLengthError } from '#views/components/fields/text-validation.js'
import {
  Button, ErrorText, IconButton, Text, TextField, TimeBadge
} from '#views/components/index.js'
import { useServices } from '#views/hooks/use-services.js'
import { useBackInterceptor } from '#views/navigation/index.js'

const MAX_LINE_COUNT = 5
// In points at the default text size. In less, the time stepper leaves no room for the title.
const MIN_WINDOW_WIDTH_FOR_TITLE = 360
const TIME_STEP_MS = SECOND_MS

function TimeStepButton ({ atMs, distanceMs, ...buttonProps }) {
  const dispatch = useDispatch()
  const { screenReader } = useServices()
  const steppedAtMs = clampCommentTime(atMs + distanceMs, useSelector(selectDurationMs))

  function handlePress () {
    dispatch(changeCommentDraft({ atMs: steppedAtMs }))
    screenReader.announceMessage(formatDuration(steppedAtMs))
  }

  return (
    <IconButton
      isRepeatable
      isDisabled={steppedAtMs === atMs}
      onPress={handlePress}
      {...buttonProps}
    />
  )
}

function TimeStepper ({ atMs }) {
  const { t } = useTranslation()
  return (
    <>
      <TimeStepButton
        icon='chevron-left'
        label={t('comments.earlier')}
        atMs={atMs}
        distanceMs={-TIME_STEP_MS}
      />
      <TimeBadge atMs={atMs} variant='bodyBold' />
      <TimeStepButton
        icon='chevron-right'
        label={t('comments.later')}
        atMs={atMs}
        distanceMs={TIME_STEP_MS}
      />
    </>
  )
}

/** Plays from the comment's time, so that the user can check it. */
function PreviewButton ({ atMs }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isPlaying = useSelector(selectIsPlaying)

  function handlePress () {
    if (isPlaying) return dispatch(pausePlayback())
    dispatch(seekToComment(atMs))
    dispatch(resumePlayback())
  }

  return (
    <IconButton
      isRepeatable
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? t('common.pause') : t('comments.playFrom', { time: formatDuration(atMs) })}
      onPress={handlePress}
    />
  )
}

function useComposerTitle ({ takeId, parentId, commentId }) {
  const { t } = useTranslation()
  const parent = useSelector(state => selectCommentsById(state, takeId)[parentId])
  if (commentId) return t('comments.editComment')
  if (!parentId) return t('comments.commentAt')
  const name = !parent?.isDeleted && parent?.authorName
  return name ? t('comments.replyTo', { name }) : t('comments.reply')
}

/** Writes a comment, a reply or an edit. Render it only while the composer is open. */
export function CommentComposer () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const { screenReader } = useServices()
  const { width, fontScale } = useWindowDimensions()
  const draft = useSelector(selectOpenCommentDraft)
  const title = useComposerTitle(draft)
  const { atMs, body, parentId, commentId } = draft
  const isTimeFixed = Boolean(parentId || commentId)
  const hasTitle = isTimeFixed || width / fontScale >= MIN_WINDOW_WIDTH_FOR_TITLE
  const trimmedBody = body.trim()
  const lengthError = getLengthError(t, trimmedBody, MAX_COMMENT_LENGTH)
  const handleClose = () => dispatch(closeComposer())
  useBackInterceptor(handleClose)

  function handleSubmit () {
    dispatch(submitComposer())
    screenReader.announceMessage(t('comments.saved'))
  }

  return (
    <View testID='composer' style={styles.composer}>
      <View style={styles.header}>
        {hasTitle && (
          <Text variant='label' colour='textMuted' numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        )}
        {isTimeFixed
          ? <TimeBadge atMs={atMs} style={styles.fixedTime} />
          : <TimeStepper atMs={atMs} />}
        <View style={styles.buttons}>
          <PreviewButton atMs={atMs} />
          <IconButton icon='close' label={t('comments.closeComposer')} onPress={handleClose} />
        </View>
      </View>
      <View style={styles.form}>
        <TextField
          key={getDraftKey(draft)}
          autoFocus
          isLabelHidden
          label={t('comments.ownTitle')}
          accessibilityHint={`${title} ${formatDuration(atMs)}`}
          placeholder={parentId ? t('comments.replyPlaceholder') : t('comments.placeholder')}
          value={body}
          minLineCount={2}
          maxLineCount={MAX_LINE_COUNT}
          onChangeText={text => dispatch(changeCommentDraft({ body: text }))}
          style={styles.field}
        />
        <Button
          variant='accent'
          label={commentId ? t('common.save') : t('comments.post')}
          isDisabled={trimmedBody === '' || Boolean(lengthError)}
          onPress={handleSubmit}
          style={styles.submit}
        />
      </View>
      <ErrorText message={lengthError} style={styles.error} />
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  // The margins undo the padding of PageLayout's footer, so that the border spans the page.
  composer: {
    marginTop: -SPACING.sm,
    marginHorizontal: -PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colours.border
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  title: { flexShrink: 1 },
  fixedTime: { marginHorizontal: SPACING.sm },
  buttons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -SPACING.md },
  form: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  submit: { minWidth: 66 },
  error: { marginTop: SPACING.sm }
})
