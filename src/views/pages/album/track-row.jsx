import { formatDuration } from '@takesheet/common/time.js'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectAlbumSummary } from '#core/library/index.js'
import { getTrackPath } from '#core/navigation/index.js'
import { selectCurrentTake } from '#core/player/index.js'
import { deleteTrackWithUndo } from '#core/tracks/index.js'
import { ColourMark, getColourName, ListRow, SwipeableRow } from '#views/components/index.js'
import { CommentCount } from '#views/components/library/comment-count.jsx'
import { DetailLine } from '#views/components/library/detail-line.jsx'
import { usePendingText } from '#views/components/library/use-pending-text.js'
import { joinSpokenParts } from '#views/components/text/text-parts.js'
import { useRetainedSelector } from '#views/hooks/use-retained-selector.js'
import { useNavigation } from '#views/navigation/index.js'

import { TrackNumber } from './track-number.jsx'

export const TrackRow = memo(function TrackRow ({
  albumId,
  trackId,
  trackNumber,
  moveActions,
  onChooseColour,
  onRename
}) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { pushPage } = useNavigation()
  const summary = useRetainedSelector(
    state => selectAlbumSummary(state, albumId)?.trackSummariesById[trackId]
  )
  const isCurrent = useSelector(state => selectCurrentTake(state)?.trackId === trackId)
  const pendingText = usePendingText(trackId)
  if (!summary) return null

  const { track, takeCount, durationMs, openCommentCount, newCount } = summary
  const newText = newCount > 0 && t('track.new')
  const details = [
    t('common.takeCount', { count: takeCount }),
    durationMs > 0 && formatDuration(durationMs),
    pendingText
  ]
  const spokenParts = [
    track.title,
    newText,
    ...details,
    openCommentCount > 0 && t('common.openCommentCount', { count: openCommentCount }),
    getColourName(t, track.colour)
  ]
  const swipeActions = [
    { icon: 'palette-outline', label: t('common.colour'), onPress: () => onChooseColour(trackId) },
    { icon: 'pencil-outline', label: t('common.rename'), onPress: () => onRename(trackId) },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDanger: true,
      onPress: () => dispatch(deleteTrackWithUndo(trackId))
    }
  ]

  return (
    <SwipeableRow itemId={trackId} actions={swipeActions}>
      <ListRow
        testID='track-row'
        hasChevron
        aria-label={joinSpokenParts(spokenParts)}
        title={track.title}
        titleLineCount={2}
        titleAccessory={<ColourMark colour={track.colour} />}
        badgeLabel={newText}
        leadingAction={<TrackNumber summary={summary} number={trackNumber} isCurrent={isCurrent} />}
        trailing={<CommentCount count={openCommentCount} />}
        isActive={isCurrent}
        isPending={Boolean(pendingText)}
        screenReaderActions={[...swipeActions, ...moveActions]}
        onPress={() => pushPage(getTrackPath(trackId))}
      >
        <DetailLine parts={details} />
      </ListRow>
    </SwipeableRow>
  )
})
