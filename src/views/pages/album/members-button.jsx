import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getHitSlop, SPACING } from '#styles/index.js'
import { Touchable } from '#views/components/index.js'
import { MemberAvatarRow } from '#views/components/library/member-avatar.jsx'

const AVATAR_SIZE = 28
const MAX_AVATAR_COUNT = 5
const TARGET_PADDING = getHitSlop(AVATAR_SIZE)

/** The button lies over the avatars, so that their initials are not part of its text. */
export function MembersButton ({ members, onPress }) {
  const { t } = useTranslation()

  return (
    <View style={styles.frame}>
      <View aria-hidden>
        <MemberAvatarRow members={members} size={AVATAR_SIZE} maxTileCount={MAX_AVATAR_COUNT} />
      </View>
      <Touchable
        aria-label={t('common.memberCount', { count: members.length })}
        feedback='highlight'
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'flex-start',
    margin: -TARGET_PADDING,
    marginTop: SPACING.xs,
    padding: TARGET_PADDING
  }
})
