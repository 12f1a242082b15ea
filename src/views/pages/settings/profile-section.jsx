import { MAX_DISPLAY_NAME_LENGTH } from '@takesheet/common/limits.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { pickAvatar, removeAvatar, updateProfile } from '#core/profile/index.js'
import { SPACING } from '#styles/index.js'
import { ActionSheet, Button, PromptSheet, Text } from '#views/components/index.js'
import { MemberAvatar } from '#views/components/library/member-avatar.jsx'

const AVATAR_SIZE = 56
const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false }

export function ProfileSection ({ user }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isMenuVisible, setIsMenuVisible] = useState(false)
  const [isRenaming, setIsRenaming] = useState(false)

  const actions = [
    { icon: 'pencil-outline', label: t('settings.changeName'), onPress: () => setIsRenaming(true) },
    {
      icon: 'image-outline',
      label: t('settings.choosePhoto'),
      onPress: () => dispatch(pickAvatar())
    },
    user.avatarUrl && {
      icon: 'image-remove-outline',
      label: t('settings.removePhoto'),
      onPress: () => dispatch(removeAvatar())
    }
  ]

  function saveName (displayName) {
    dispatch(updateProfile({ changes: { displayName } }))
    setIsRenaming(false)
  }

  return (
    <View>
      <View style={styles.row}>
        <MemberAvatar member={user} size={AVATAR_SIZE} />
        <View style={styles.text}>
          <Text variant='bodyBold' numberOfLines={2}>{user.displayName}</Text>
          <Text variant='detail' colour='textMuted' numberOfLines={1} ellipsizeMode='middle'>
            {user.email ?? t('settings.noEmail')}
          </Text>
        </View>
        <Button
          isSmall
          label={t('common.edit')}
          aria-label={t('settings.editProfile')}
          onPress={() => setIsMenuVisible(true)}
        />
      </View>
      <ActionSheet
        isVisible={isMenuVisible}
        title={t('settings.editProfile')}
        detail={t('settings.profileDetail')}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
      <PromptSheet
        isVisible={isRenaming}
        title={t('settings.changeName')}
        label={t('settings.name')}
        initialValue={user.displayName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        inputProps={NAME_INPUT_PROPS}
        onSubmit={saveName}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 }
})
