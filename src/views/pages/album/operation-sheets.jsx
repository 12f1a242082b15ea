// Sheets whose action needs a connection. Each stays open until the server has accepted it.
import { MAX_COMMENT_LENGTH } from '@takesheet/common/limits.js'
import { useTranslation } from 'react-i18next'

import { leaveAlbum, removeMember, reportAlbum, revokeInvites } from '#core/albums/index.js'
import { PromptSheet } from '#views/components/index.js'
import { OfflineNotice, OperationSheet } from '#views/components/sync/operation-sheet.jsx'
import { shortenTitle } from '#views/components/text/text-parts.js'
import { useOperation } from '#views/hooks/use-operation.js'

const REASON_INPUT_PROPS = {
  minLineCount: 3, maxLineCount: 5, enterKeyHint: 'enter', onSubmitEditing: undefined
}

export function RevokeLinksSheet ({ album, isVisible, onClose }) {
  const { t } = useTranslation()
  return (
    <OperationSheet
      isVisible={isVisible}
      operation={revokeInvites}
      payload={album.id}
      title={t('album.revokeTitle')}
      message={t('album.revokeMessage')}
      confirmLabel={t('album.revokeLinks')}
      onClose={onClose}
    />
  )
}

export function LeaveSheet ({ album, isVisible, onClose }) {
  const { t } = useTranslation()
  return (
    <OperationSheet
      isVisible={isVisible}
      operation={leaveAlbum}
      payload={album.id}
      title={t('album.leaveTitle', { title: shortenTitle(album.title) })}
      message={t('album.leaveMessage')}
      confirmLabel={t('album.leaveAlbum')}
      onClose={onClose}
    />
  )
}

/** Shows while `member` is set. */
export function RemoveMemberSheet ({ albumId, member, onClose }) {
  const { t } = useTranslation()
  return (
    <OperationSheet
      isVisible={Boolean(member)}
      operation={removeMember}
      payload={{ albumId, userId: member?.id }}
      title={t('album.removeTitle', { name: member?.displayName ?? t('album.unnamedMember') })}
      message={t('album.removeMessage')}
      confirmLabel={t('album.remove')}
      onClose={onClose}
    />
  )
}

export function ReportSheet ({ album, isVisible, onClose }) {
  const { t } = useTranslation()
  const { isPending, errorMessage, runOperation } = useOperation(reportAlbum)

  async function handleSubmit (reason) {
    const { errorCode } = await runOperation({ albumId: album.id, reason })
    if (!errorCode) onClose()
  }

  return (
    <PromptSheet
      isVisible={isVisible}
      title={t('album.reportTitle')}
      message={t('album.reportMessage')}
      label={t('album.reportReason')}
      maxLength={MAX_COMMENT_LENGTH}
      inputProps={REASON_INPUT_PROPS}
      submitLabel={t('album.sendReport')}
      isBusy={isPending}
      error={errorMessage}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <OfflineNotice />
    </PromptSheet>
  )
}
