import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectPlaybackBlocker } from '#core/player/index.js'
import { selectUserId } from '#core/session/index.js'
import { selectTakeProgress } from '#core/takes/index.js'
import { usePendingText } from '#views/components/library/use-pending-text.js'

const ICON_BY_STATE = {
  waiting: 'clock-outline',
  uploadingElsewhere: 'cloud-upload-outline',
  waitingForSpace: 'pause-circle-outline',
  needsDestination: 'help-circle-outline',
  failed: 'alert-circle-outline'
}

function selectTakeStatus (state, take) {
  return {
    ...selectTakeProgress(state, take),
    blocker: selectPlaybackBlocker(state, take),
    isUploader: take.uploaderId === selectUserId(state)
  }
}

function describeStatus (t, { state, fraction = 0, blocker, isUploader }, take) {
  const icon = ICON_BY_STATE[state]
  if (state === 'uploadingElsewhere' && isUploader) {
    return { icon, label: t('track.uploadingOnOtherPhone') }
  }
  if (state !== 'ready') {
    const percentage = Math.round(100 * fraction)
    return { icon, label: t(`track.progress.${state}`, { percentage, name: take.uploaderName }) }
  }
  if (blocker === 'offline') {
    return { icon: 'cloud-off-outline', label: t('player.blockers.offline') }
  }
  return {}
}

/**
 * Returns `selectTakeProgress` with the playback `blocker` and, unless the take is at rest, a
 * `label`. That follows the date, or with `isLabelInTimeline` replaces the waveform beside `icon`.
 */
export function useTakeStatus (take, isCurrent) {
  const { t } = useTranslation()
  const status = useSelector(state => selectTakeStatus(state, take), shallowEqual)
  const pendingText = usePendingText(take.id)
  const { icon, label = pendingText } = describeStatus(t, status, take)
  const hasPlayhead = isCurrent && !status.blocker
  return { ...status, icon, label, isLabelInTimeline: Boolean(icon) && !hasPlayhead }
}
