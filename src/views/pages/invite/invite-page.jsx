import { describeInvite } from '@takesheet/common/invite-text.js'
import { MAX_MEMBERS_PER_ALBUM } from '@takesheet/common/limits.js'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useParams } from 'react-router-native'

import { joinAlbum, loadInvite } from '#core/invites/index.js'
import { LIBRARY_PATH, getAlbumPath } from '#core/navigation/index.js'
import { BalancedText, Button, EmptyState, ErrorState, ErrorText } from '#views/components/index.js'
import { PasteLinkSheet } from '#views/components/links/paste-link-sheet.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useOperation } from '#views/hooks/use-operation.js'
import { useQuery } from '#views/hooks/use-query.js'
import { PageHeader, PageLayout } from '#views/layouts/index.js'
import { useIsFocused, useNavigation } from '#views/navigation/index.js'

import { InvitePreview, InviteSkeleton } from './invite-preview.jsx'

const ICON_BY_REFUSAL_CODE = { invite_expired: 'timer-sand-complete', invite_invalid: 'link-off' }

function InviteLayout ({ footer, children }) {
  return (
    <PageLayout isScrollable header={<PageHeader closeIcon='close' />} footer={footer}>
      {children}
    </PageLayout>
  )
}

function LibraryButton () {
  const { t } = useTranslation()
  const { resetStack } = useNavigation()
  const openLibrary = () => resetStack([LIBRARY_PATH])
  return <Button variant='accent' label={t('invite.goToLibrary')} onPress={openLibrary} />
}

function RefusedInvite ({ refusalCode }) {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const title = t(`errors.${refusalCode}`)
  useAnnouncement(title)

  const footer = (
    <>
      <LibraryButton />
      <Button label={t('invite.pasteAnother')} onPress={() => setIsSheetVisible(true)} />
    </>
  )

  return (
    <>
      <InviteLayout footer={footer}>
        <EmptyState
          icon={ICON_BY_REFUSAL_CODE[refusalCode]}
          title={title}
          message={t(`invite.refusals.${refusalCode}`)}
          style={styles.state}
        />
      </InviteLayout>
      <PasteLinkSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  )
}

function JoinFooter ({ preview, isBusy, errorMessage, onJoin }) {
  const { t } = useTranslation()
  const { termsText } = describeInvite(t, preview)

  if (preview.members.length >= MAX_MEMBERS_PER_ALBUM) {
    return (
      <>
        <ErrorText message={t('errors.too_many_members')} align='center' />
        <LibraryButton />
      </>
    )
  }

  return (
    <>
      <ErrorText message={errorMessage} align='center' />
      <Button variant='accent' label={t('invite.join')} isBusy={isBusy} onPress={onJoin} />
      <BalancedText variant='detail' colour='textMuted'>{termsText}</BalancedText>
    </>
  )
}

export function InvitePage () {
  const { t } = useTranslation()
  const { token } = useParams()
  const { resetStack } = useNavigation()
  const isFocused = useIsFocused()
  const inviteQuery = useQuery(loadInvite, token)
  const joinOperation = useOperation(joinAlbum)
  const { preview, albumId, refusalCode } = { ...inviteQuery.result, ...joinOperation.result }

  useEffect(() => {
    if (albumId && isFocused) resetStack([LIBRARY_PATH, getAlbumPath(albumId)])
  }, [albumId, isFocused, resetStack])

  if (refusalCode) return <RefusedInvite refusalCode={refusalCode} />

  if (preview) {
    const footer = (
      <JoinFooter
        preview={preview}
        isBusy={joinOperation.isPending}
        errorMessage={joinOperation.errorMessage}
        onJoin={() => joinOperation.runOperation(token)}
      />
    )
    return <InviteLayout footer={footer}><InvitePreview preview={preview} /></InviteLayout>
  }

  if (!inviteQuery.errorCode) return <InviteLayout><InviteSkeleton /></InviteLayout>

  return (
    <InviteLayout>
      <ErrorState
        icon='cloud-off-outline'
        title={t('invite.loadFailed')}
        message={inviteQuery.errorMessage}
        onRetry={() => inviteQuery.refetchResult()}
        style={styles.state}
      />
    </InviteLayout>
  )
}

const styles = StyleSheet.create({
  // The page already has margins.
  state: { paddingHorizontal: 0 }
})
