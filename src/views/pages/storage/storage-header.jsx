import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { manageSubscriptions } from '#core/billing/index.js'
import { selectIsOnline } from '#core/device/index.js'
import { PENDING_PATH, pushPage } from '#core/navigation/index.js'
import { refreshExternalTakes } from '#core/quota/index.js'
import { selectConfirmedUser } from '#core/session/index.js'
import { selectUnsentRecords } from '#core/uploads/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Banner, Button, PageHeading, SectionHeader } from '#views/components/index.js'
import { ProOffer } from '#views/components/plan/pro-offer.jsx'
import { RestoreLink } from '#views/components/plan/restore-link.jsx'
import { useQuery } from '#views/hooks/use-query.js'

import { UsageMeter } from './usage-meter.jsx'

function SubscriptionControls () {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <View>
      <Button
        icon='open-in-new'
        label={t('plan.manage')}
        onPress={() => dispatch(manageSubscriptions())}
      />
      <RestoreLink />
    </View>
  )
}

/** Says why the list or the meter can be incomplete. */
function ListBanner () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOnline = useSelector(selectIsOnline)
  const unsentCount = useSelector(selectUnsentRecords).length
  const { errorMessage, refetchResult } = useQuery(refreshExternalTakes)
  const openPendingPage = () => dispatch(pushPage(PENDING_PATH))

  if (!isOnline) {
    const message = t('plan.offline')
    return <Banner icon='cloud-off-outline' message={message} onAction={openPendingPage} />
  }
  if (errorMessage) {
    const actionLabel = t('common.retry')
    return <Banner message={errorMessage} actionLabel={actionLabel} onAction={refetchResult} />
  }
  if (unsentCount === 0) return null
  const message = t('plan.unsent', { count: unsentCount })
  return <Banner icon='cloud-upload-outline' message={message} onAction={openPendingPage} />
}

export function StorageHeader () {
  const { t } = useTranslation()
  const user = useSelector(selectConfirmedUser)

  return (
    <View>
      <View style={styles.plan}>
        <PageHeading>{t('settings.storage')}</PageHeading>
        <UsageMeter user={user} />
        {user.plan === 'free' ? <ProOffer /> : <SubscriptionControls />}
      </View>
      <SectionHeader title={t('plan.largestTakes')} />
      <ListBanner />
    </View>
  )
}

const styles = StyleSheet.create({
  plan: { gap: SPACING.lg, paddingHorizontal: PAGE_MARGIN }
})
