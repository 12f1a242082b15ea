import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  playTake, selectCurrentTakeId, selectIsBuffering, selectIsPlaying, showTake
} from '#core/player/index.js'
import { deleteTakeWithUndo } from '#core/takes/index.js'
import { BORDER_WIDTH, OPACITY, PAGE_MARGIN, SPACING, useStyles } from '#styles/index.js'
import { IconButton, PlayButton, SwipeableRow } from '#views/components/index.js'
import { TakeNotice } from '#views/components/takes/take-notice.jsx'

import { TakeActivity } from './take-activity.jsx'
import { TakeSummary } from './take-summary.jsx'
import { useTakeStatus } from './use-take-status.js'

// On iOS, touches in the page margin belong to the back swipe.
const PLAY_HIT_SLOP = { top: SPACING.xs, right: SPACING.sm, bottom: SPACING.xs }

/** `sheetsRef` refers to the page's TakeActionSheets. */
export const TakeRow = memo(function TakeRow ({ take, isMain, sheetsRef }) {
  const { id: takeId, albumId, name } = take
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const isCurrent = useSelector(state => selectCurrentTakeId(state) === takeId)
  const isPlaying = useSelector(state => isCurrent && selectIsPlaying(state))
  const isBuffering = useSelector(state => isCurrent && selectIsBuffering(state))
  const status = useTakeStatus(take, isCurrent)
  const swipeActions = [
    {
      label: t('common.rename'),
      icon: 'pencil-outline',
      onPress: () => sheetsRef.current.openRename(takeId)
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDanger: true,
      onPress: () => dispatch(deleteTakeWithUndo({ albumId, takeId, title: name }))
    }
  ]

  // The two buttons lie over the summary and not inside it, where a screen reader would miss them.
  return (
    <SwipeableRow itemId={takeId} actions={swipeActions}>
      <View style={[styles.row, isCurrent && styles.current]}>
        <View>
          <TakeSummary
            take={take}
            status={status}
            isMain={isMain}
            isCurrent={isCurrent}
            screenReaderActions={swipeActions}
            onPress={() => dispatch(showTake({ takeId }))}
          />
          <TakeActivity take={take} />
          <PlayButton
            variant={isCurrent ? 'accent' : 'outline'}
            label={isPlaying ? t('track.pauseTake', { name }) : t('track.playTake', { name })}
            isPlaying={isPlaying}
            isBusy={isBuffering}
            hitSlop={PLAY_HIT_SLOP}
            onPress={() => dispatch(playTake({ takeId }))}
            style={[styles.playButton, Boolean(status.blocker) && styles.blocked]}
          />
          <IconButton
            icon='dots-horizontal'
            colour='textMuted'
            label={t('track.takeActions', { name })}
            onPress={() => sheetsRef.current.openMenu(takeId)}
            style={styles.menuButton}
          />
        </View>
        {status.isUploader && <TakeNotice take={take} status={status} />}
      </View>
    </SwipeableRow>
  )
})

const createStyles = ({ colours }) => StyleSheet.create({
  row: { borderBottomWidth: BORDER_WIDTH, borderColor: colours.divider },
  current: { backgroundColor: colours.accentBackground },
  playButton: { position: 'absolute', bottom: SPACING.md, left: PAGE_MARGIN },
  blocked: { opacity: OPACITY.disabled },
  menuButton: { position: 'absolute', top: 9, right: 6 }
})
