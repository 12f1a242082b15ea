import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsPushDenied } from '#core/notifications/index.js'
import { SPACING } from '#styles/index.js'
import { Banner, Button, Fieldset } from '#views/components/index.js'
import { useServices } from '#views/hooks/use-services.js'

import { ProfileSwitch } from './profile-switch.jsx'

function DeniedNotice () {
  const { t } = useTranslation()
  const { links } = useServices()

  return (
    <View style={styles.notice}>
      <Banner icon='bell-off-outline' message={t('settings.notificationsDenied')} />
      <Button isSmall label={t('common.openSettings')} onPress={() => links.openSystemSettings()} />
    </View>
  )
}

export function NotificationSection ({ user }) {
  const { t } = useTranslation()
  const isDenied = useSelector(selectIsPushDenied)

  return (
    <Fieldset legend={t('settings.notifications')}>
      {isDenied && <DeniedNotice />}
      <ProfileSwitch user={user} field='notifiesOnTake' label={t('settings.newTakes')} />
      <ProfileSwitch user={user} field='notifiesOnComment' label={t('settings.newComments')} />
    </Fieldset>
  )
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.lg }
})
