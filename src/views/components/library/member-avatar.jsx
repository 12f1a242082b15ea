import { shallowEqual, useSelector } from 'react-redux'

import { selectImageUri } from '#core/images/index.js'
import { Avatar, AvatarRow } from '#views/components/index.js'

/** `member` is any person, as `{ id, displayName, avatarUrl }`. */
export function MemberAvatar ({ member, ...avatarProps }) {
  const uri = useSelector(state => selectImageUri(state, member.avatarUrl))
  return (
    <Avatar userId={member.id} name={member.displayName} source={uri && { uri }} {...avatarProps} />
  )
}

export function MemberAvatarRow ({ members, ...rowProps }) {
  const uris = useSelector(
    state => members.map(member => selectImageUri(state, member.avatarUrl)),
    shallowEqual
  )
  const membersWithSources = members
    .map((member, index) => ({ ...member, source: uris[index] && { uri: uris[index] } }))
  return <AvatarRow members={membersWithSources} {...rowProps} />
}
