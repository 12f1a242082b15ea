import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { retryRequests } from '#core/device/index.js'
import { selectAlbum } from '#core/library/index.js'
import { getEditKind, getEditSubject, selectEditProgress } from '#core/pending/index.js'
import { discardMutation, getDefinition } from '#core/queue/index.js'
import { getErrorMessageKeys } from '#core/toasts/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Button, ButtonRow, ConfirmSheet, Text } from '#views/components/index.js'
import { joinDetails, shortenTitle } from '#views/components/text/text-parts.js'

import { WaitingRow } from './waiting-row.jsx'

function getEditIcon ({ commentId, takeId, trackId, albumId, albumIds }) {
  if (commentId) return 'message-outline'
  if (takeId) return 'pencil-outline'
  if (trackId) return 'music-note-outline'
  return albumId || albumIds ? 'album' : 'account-outline'
}

function describeEdit (t, mutation) {
  return t(`offline.edits.${getEditKind(mutation)}`)
}

function selectEditSubject (state, mutation) {
  return getEditSubject(mutation, selectAlbum(state, mutation.payload.albumId))
}

export const WaitingEditRow = memo(function WaitingEditRow ({ mutation, onDiscard }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const progress = useSelector(state => selectEditProgress(state, mutation), shallowEqual)
  const subject = useSelector(state => selectEditSubject(state, mutation))

  return (
    <WaitingRow
      icon={getEditIcon(mutation.payload)}
      title={describeEdit(t, mutation)}
      detail={subject}
      statusText={t(`offline.states.${progress.state}`)}
    >
      {progress.hasFailed && (
        <View style={styles.failure}>
          {progress.state === 'failing' && (
            <Text variant='detail' colour='danger'>
              {t(getErrorMessageKeys(progress.errorCode))}
            </Text>
          )}
          <ButtonRow>
            <Button isSmall label={t('common.retry')} onPress={() => dispatch(retryRequests())} />
            <Button isSmall label={t('common.discard')} onPress={() => onDiscard(mutation.id)} />
          </ButtonRow>
        </View>
      )}
    </WaitingRow>
  )
})

/** Shows while `mutation` is given, so it closes by itself if a retry succeeds meanwhile. */
export function DiscardEditSheet ({ mutation, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const subject = useSelector(state => mutation && selectEditSubject(state, mutation))
  const hasDependents = mutation && getDefinition(mutation).createsDestination

  return (
    <ConfirmSheet
      isDanger
      isVisible={Boolean(mutation)}
      title={t('offline.discardTitle')}
      detail={mutation && joinDetails([describeEdit(t, mutation), shortenTitle(subject)])}
      message={t(hasDependents ? 'offline.discardDestinationMessage' : 'offline.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={() => dispatch(discardMutation({ mutation }))}
      onClose={onClose}
    />
  )
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md }
})
