import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectAlbumPermissions } from '#core/albums/index.js'
import { selectUserId } from '#core/session/index.js'
import { Divider, ListRow, Sheet, TextLink } from '#views/components/index.js'
import { MemberAvatar } from '#views/components/library/member-avatar.jsx'
import { joinDetails } from '#views/components/text/text-parts.js'

import { RemoveMemberSheet } from './operation-sheets.jsx'

const AVATAR_SIZE = 36

function MemberAction (linkProps) {
  return (
    <TextLink
      variant='detailBold'
      colour='danger'
      isUnderlined={false}
      style={styles.action}
      {...linkProps}
    />
  )
}

function MemberRow ({ album, member, onLeave, onRemove }) {
  const { t } = useTranslation()
  const isUser = useSelector(selectUserId) === member.id
  const { canLeave, canRemoveMembers } = useSelector(state => selectAlbumPermissions(state, album))
  const name = member.displayName ?? t('album.unnamedMember')
  const details = [isUser && t('album.you'), member.id === album.createdBy && t('album.creator')]

  const leaveAction = canLeave && (
    <MemberAction label={t('album.leave')} aria-label={t('album.leaveAlbum')} onPress={onLeave} />
  )
  const removeAction = canRemoveMembers && (
    <MemberAction
      label={t('album.remove')}
      aria-label={t('album.removeMember', { name })}
      onPress={() => onRemove(member)}
    />
  )

  return (
    <ListRow
      title={name}
      titleLineCount={2}
      detail={joinDetails(details)}
      leading={<MemberAvatar member={member} size={AVATAR_SIZE} />}
      trailingAction={isUser ? leaveAction : removeAction}
    />
  )
}

export function MembersSheet ({ album, isVisible, onOpenSheet, onClose }) {
  const { t } = useTranslation()
  const [memberToRemove, setMemberToRemove] = useState(null)

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={t('album.members')}
        detail={t('album.membersDetail')}
        onClose={onClose}
      >
        <Divider />
        {album.members.map(member => (
          <MemberRow
            key={member.id}
            album={album}
            member={member}
            onLeave={() => onOpenSheet('leave')}
            onRemove={setMemberToRemove}
          />
        ))}
      </Sheet>
      <RemoveMemberSheet
        albumId={album.id}
        member={memberToRemove}
        onClose={() => setMemberToRemove(null)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: 10 }
})
