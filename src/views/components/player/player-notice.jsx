import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  selectClickStatus, selectCurrentBlocker, selectIsCurrentTakeReady, selectIsPlaying, setBeatError
} from '#core/player/index.js'
import { Banner } from '#views/components/index.js'
import { StatusBanner } from '#views/components/sync/status-banner.jsx'

const BANNER_PROPS_BY_BLOCKER = {
  offline: { icon: 'cloud-off-outline' },
  needsUpload: { icon: 'cloud-upload-outline', tone: 'neutral' },
  notReady: { icon: 'timer-sand', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' }
}

const BANNER_PROPS_BY_CLICK_STATUS = {
  detecting: { icon: 'timer-sand', tone: 'neutral' },
  offline: { icon: 'cloud-off-outline' },
  noBeat: { icon: 'metronome', tone: 'neutral' }
}

/** One banner: why the take cannot play, else the state of the click, else the app's status. */
export function PlayerNotice () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const blocker = useSelector(state => selectIsPlaying(state) ? null : selectCurrentBlocker(state))
  const clickStatus = useSelector(selectClickStatus)
  const isReady = useSelector(selectIsCurrentTakeReady)

  if (blocker === 'overQuota') return <StatusBanner />
  if (blocker) {
    const message = t(`player.blockers.${blocker}`)
    return <Banner {...BANNER_PROPS_BY_BLOCKER[blocker]} message={message} />
  }
  if (clickStatus === 'failed') {
    return (
      <Banner
        {...BANNER_PROPS_BY_BLOCKER.failed}
        message={t('errors.beat_detection_failed')}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(setBeatError(null))}
      />
    )
  }
  if (clickStatus in BANNER_PROPS_BY_CLICK_STATUS) {
    const message = t(`player.clickStatuses.${clickStatus}`)
    return <Banner {...BANNER_PROPS_BY_CLICK_STATUS[clickStatus]} message={message} />
  }
  if (!isReady) {
    const message = t('player.practiceAfterUpload')
    return <Banner {...BANNER_PROPS_BY_BLOCKER.needsUpload} message={message} />
  }
  return <StatusBanner />
}
