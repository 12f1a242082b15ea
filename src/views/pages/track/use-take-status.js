import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectIsOnline } from '#core/device/index.js'
import { selectPlaybackBlocker } from '#core/player/index.js'
import { selectIsEntityPending } from '#core/queue/index.js'
import { selectUserId } from '#core/session/index.js'
import { selectTakeProgress } from '#core/takes/index.js'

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
    isUploader: take.uploaderId === selectUserId(state),
    // Online, an edit is confirmed too soon for a label to be read.
    hasWaitingEdit: !selectIsOnline(state) && selectIsEntityPending(state, take.id)
  }
}

function describeStatus (t, { state, fraction = 0, blocker, isUploader, hasWaitingEdit }, take) {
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
  return hasWaitingEdit ? { icon: ICON_BY_STATE.waiting, label: t('track.pendingEdit') } : {}
}

/**
 * Returns `selectTakeProgress` with the playback `blocker` and, unless the take is at rest, a
 * `label`. That follows the date, or with `isLabelInTimeline` replaces the waveform beside `icon`.
 */
export function useTakeStatus (take, isCurrent) {
  const { t } = useTranslation()
  const status = useSelector(state => selectTakeStatus(state, take), shallowEqual)
  const { icon, label } = describeStatus(t, status, take)
  const hasPlayhead = isCurrent && !status.blocker
  return { ...status, icon, label, isLabelInTimeline: Boolean(icon) && !hasPlayhead }
}
