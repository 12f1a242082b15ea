import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { PENDING_PATH, STORAGE_PATH, pushPage } from '#core/navigation/index.js'
import { selectBannerStatus } from '#core/pending/index.js'
import { SPACING } from '#styles/index.js'
import { Banner } from '#views/components/index.js'

const OFFLINE_BANNER = { icon: 'cloud-off-outline', path: PENDING_PATH }
const FAILURE_BANNER = { icon: 'alert-circle-outline', path: PENDING_PATH }

const BANNER_BY_KIND = {
  offline: OFFLINE_BANNER,
  offlineWithEdits: OFFLINE_BANNER,
  offlineWithTakes: OFFLINE_BANNER,
  overQuota: { icon: 'pause-circle-outline', path: STORAGE_PATH, actionKey: 'offline.fix' },
  failingEdits: FAILURE_BANNER,
  failingTakes: FAILURE_BANNER,
  takesNeedSpace: { icon: 'pause-circle-outline', path: PENDING_PATH }
}

/** Shows `selectBannerStatus`, and links to the page that resolves it. */
export function StatusBanner () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectBannerStatus, shallowEqual)
  if (!status) return null

  const { icon, path, actionKey } = BANNER_BY_KIND[status.kind]
  return (
    <Banner
      icon={icon}
      message={t(`offline.banner.${status.kind}`, { count: status.count })}
      actionLabel={actionKey && t(actionKey)}
      onAction={() => dispatch(pushPage(path))}
      style={styles.banner}
    />
  )
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.sm }
})
