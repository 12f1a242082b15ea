import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { retryRequests } from '#core/device/index.js'
import { setPreferences } from '#core/preferences/index.js'
import { selectTakeLoadErrorCode, setOpenTake } from '#core/take-data/index.js'
import { getErrorMessageKeys } from '#core/toasts/index.js'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { IconTile } from '#views/components/artwork/icon-tile.jsx'
import { Skeleton, SkeletonRows, Text, TextLink } from '#views/components/index.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'

import { selectCommentCounts } from './comment-items.js'
import { useRecordButtonInset } from './use-record-button-inset.js'

/**
 * A horizontal empty state, because a centred one does not fit under the panel. A short screen has
 * only a few lines beside the record button, so it omits `icon`, and `message` above an action.
 */
function Placeholder ({ icon, title, message, actionLabel, onAction }) {
  const isCompact = useIsCompact()
  const insetStyle = useRecordButtonInset()
  const hasMessage = Boolean(message) && !(isCompact && actionLabel)

  return (
    <View style={[styles.placeholder, isCompact && [styles.compact, insetStyle]]}>
      {!isCompact && <IconTile icon={icon} size={SIZES.control} />}
      <View style={styles.text}>
        <Text variant='bodyBold'>{title}</Text>
        {hasMessage && <Text variant='detail' colour='textMuted'>{message}</Text>}
        {actionLabel && (
          <TextLink
            variant='detailBold'
            colour='accentText'
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  )
}

/** What the list shows without comments: all done, loading, a failed load, or none yet. */
export function CommentsPlaceholder ({ take }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const errorCode = useSelector(selectTakeLoadErrorCode)
  const { doneCount } = useSelector(state => selectCommentCounts(state, take.id))

  function handleRetry () {
    dispatch(retryRequests())
    dispatch(setOpenTake(take.id))
  }

  if (doneCount > 0) {
    return (
      <Placeholder
        icon='check'
        title={t('comments.allDoneTitle')}
        actionLabel={t('comments.showAll')}
        onAction={() => dispatch(setPreferences({ areDoneCommentsHidden: false }))}
      />
    )
  }
  if (take.openCommentCount === 0) {
    return (
      <Placeholder
        icon='gesture-double-tap'
        title={t('comments.emptyTitle')}
        message={t('comments.emptyMessage')}
      />
    )
  }
  if (!errorCode) return <Skeleton><SkeletonRows rowCount={3} leadingSize={28} /></Skeleton>
  return (
    <Placeholder
      icon={errorCode === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('comments.loadFailedTitle')}
      message={t(getErrorMessageKeys(errorCode))}
      actionLabel={t('common.retry')}
      onAction={handleRetry}
    />
  )
}

const styles = StyleSheet.create({
  placeholder: { flexDirection: 'row', gap: SPACING.md, padding: PAGE_MARGIN },
  compact: { paddingTop: SPACING.md },
  action: { justifyContent: 'flex-start' },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 }
})
