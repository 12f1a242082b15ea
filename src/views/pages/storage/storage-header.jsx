import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline } from '#core/device/index.js'
import { PENDING_PATH, pushPage } from '#core/navigation/index.js'
import { refreshExternalTakes } from '#core/quota/index.js'
import { selectConfirmedUser } from '#core/session/index.js'
import { selectUnsentRecords } from '#core/uploads/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Banner, PageHeading, SectionHeader } from '#views/components/index.js'
import { useQuery } from '#views/hooks/use-query.js'

import { UsageMeter } from './usage-meter.jsx'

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

export function StorageHeader ({ children }) {
  const { t } = useTranslation()
  const user = useSelector(selectConfirmedUser)

  return (
    <View>
      <View style={styles.usage}>
        <PageHeading>{t('settings.storage')}</PageHeading>
        <UsageMeter user={user} />
      </View>
      {children}
      <SectionHeader title={t('plan.largestTakes')} />
      <ListBanner />
    </View>
  )
}

const styles = StyleSheet.create({
  usage: { gap: SPACING.lg, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xs }
})
