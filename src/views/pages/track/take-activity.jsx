import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectMember } from '#core/library/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Decoration } from '#views/components/index.js'
import { CommentCount } from '#views/components/library/comment-count.jsx'
import { MemberAvatar } from '#views/components/library/member-avatar.jsx'

const AVATAR_SIZE = 20
const COMMENT_COUNT_WIDTH = 44
const MENU_BUTTON_INSET = 38

/** Returns the width that the row's heading leaves for TakeActivity and the menu button. */
export function getActivityInset ({ openCommentCount }) {
  const countWidth = openCommentCount > 0 ? COMMENT_COUNT_WIDTH : 0
  return MENU_BUTTON_INSET + AVATAR_SIZE + SPACING.sm + countWidth
}

/** A take's open comments and uploader, beside the menu button of its row. */
export function TakeActivity ({ take }) {
  const uploader = useSelector(state => selectMember(state, take.albumId, take.uploaderId))
  const formerMember = { id: take.uploaderId, displayName: take.uploaderName }

  return (
    <Decoration style={styles.activity}>
      <CommentCount count={take.openCommentCount} />
      <MemberAvatar member={uploader ?? formerMember} size={AVATAR_SIZE} />
    </Decoration>
  )
}

const styles = StyleSheet.create({
  activity: {
    top: SPACING.md,
    right: PAGE_MARGIN + MENU_BUTTON_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    // The fixed height keeps these level with the menu button when the text grows.
    height: 38
  }
})
