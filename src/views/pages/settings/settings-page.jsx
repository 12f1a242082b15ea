import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUser } from '#core/profile/index.js'
import { SPACING } from '#styles/index.js'
import { Fieldset, Icon, MenuRow, PageHeading } from '#views/components/index.js'
import { useWebPage } from '#views/components/links/use-web-page.js'
import { PageHeader, PageLayout } from '#views/layouts/index.js'

import { AccountSection } from './account-section.jsx'
import { GeneralSection } from './general-section.jsx'
import { NotificationSection } from './notification-section.jsx'
import { PlanSection } from './plan-section.jsx'
import { ProfileSection } from './profile-section.jsx'

function WebPageRow ({ label, path }) {
  const openWebPage = useWebPage()
  return (
    <MenuRow
      role='link'
      label={label}
      trailing={<Icon name='open-in-new' size={18} colour='textMuted' />}
      onPress={() => openWebPage(path)}
    />
  )
}

export function SettingsPage () {
  const { t } = useTranslation()
  const user = useSelector(selectUser)

  return (
    <PageLayout isScrollable header={<PageHeader backLabel={t('library.title')} />}>
      <PageHeading>{t('settings.title')}</PageHeading>
      <View style={styles.sections}>
        <ProfileSection user={user} />
        <PlanSection user={user} />
        <NotificationSection user={user} />
        <GeneralSection user={user} />
        <AccountSection />
        <Fieldset legend={t('settings.about')}>
          <WebPageRow label={t('legal.privacy.title')} path='/privacy' />
          <WebPageRow label={t('legal.terms.title')} path='/terms' />
        </Fieldset>
      </View>
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg, marginTop: SPACING.lg }
})
