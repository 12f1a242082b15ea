import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { pushPage, STORAGE_PATH } from '#core/navigation/index.js'
import { deleteTakeWithUndo } from '#core/takes/index.js'
import { getErrorMessageKeys } from '#core/toasts/index.js'
import { retryUpload, setUploadPromptDismissed } from '#core/uploads/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Button, Text } from '#views/components/index.js'

// The file itself is at fault, so a retry would fail in the same way.
const PERMANENT_ERROR_CODES = ['unsupported_file', 'take_too_long']

function getNotice ({ id, albumId, name, sourceType }, { state, errorCode }) {
  if (state === 'waitingForSpace') {
    const action = pushPage(STORAGE_PATH)
    return { messageKey: 'track.spaceNotice', labelKey: 'track.freeSpace', action }
  }
  if (state === 'needsDestination') {
    const action = setUploadPromptDismissed({ id, isPromptDismissed: false })
    return { messageKey: 'track.destinationNotice', labelKey: 'track.chooseTrack', action }
  }
  if (!errorCode || errorCode === 'offline') return null

  const messageKey = getErrorMessageKeys(errorCode)
  if (sourceType === 'import' && PERMANENT_ERROR_CODES.includes(errorCode)) {
    const action = deleteTakeWithUndo({ albumId, takeId: id, title: name })
    return { messageKey, labelKey: 'common.delete', action }
  }
  return { messageKey, labelKey: 'common.retry', action: retryUpload(id) }
}

/** Tells a take's uploader what stops it, and offers the next step. */
export function TakeNotice ({ take, status }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const notice = getNotice(take, status)
  if (!notice) return null

  const colour = status.state === 'failed' ? 'danger' : 'warningText'
  return (
    <View style={styles.notice}>
      <Text variant='detail' colour={colour} style={styles.message}>{t(notice.messageKey)}</Text>
      <Button isSmall label={t(notice.labelKey)} onPress={() => dispatch(notice.action)} />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: PAGE_MARGIN
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' }
})
