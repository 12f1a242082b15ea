import { formatDuration } from '@takesheet/common/time.js'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectIsOnline } from '#core/device/index.js'
import { selectTakeProgress } from '#core/takes/index.js'
import { IconButton } from '#views/components/index.js'
import { useTakeLocation } from '#views/components/sync/use-take-location.js'
import { joinDetails } from '#views/components/text/text-parts.js'
import { TakeNotice } from '#views/components/takes/take-notice.jsx'

import { WaitingRow } from './waiting-row.jsx'

function describeProgress (t, { state, fraction = 0 }, isOnline) {
  if (state === 'waiting' && !isOnline) return t('offline.states.offline')
  return t(`track.progress.${state}`, { percentage: Math.round(100 * fraction) })
}

export const WaitingTakeRow = memo(function WaitingTakeRow ({ take, onOpenMenu }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  const progress = useSelector(state => selectTakeProgress(state, take), shallowEqual)
  const location = useTakeLocation(take)
  const statusParts = [
    take.durationMs > 0 && formatDuration(take.durationMs),
    describeProgress(t, progress, isOnline)
  ]
  const menuButton = (
    <IconButton
      icon='dots-horizontal'
      colour='textMuted'
      label={t('track.takeActions', { name: take.name })}
      onPress={() => onOpenMenu(take.id)}
    />
  )

  return (
    <WaitingRow
      icon='waveform'
      title={take.name}
      detail={location}
      statusText={joinDetails(statusParts)}
      fraction={progress.fraction}
      action={menuButton}
    >
      <TakeNotice take={take} status={progress} />
    </WaitingRow>
  )
})
