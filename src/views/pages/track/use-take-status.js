import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectIsOnline } from '#core/device/index.js'
import { selectPlaybackBlocker } from '#core/player/index.js'
import { selectIsEntityPending } from '#core/queue/index.js'
import { selectUserId } from '#core/session/index.js'
import { selectTakeProgress } from '#core/takes/index.js'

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
  if (state === 'uploadingElsewhere' && isUploader) return t('track.uploadingOnOtherPhone')
  if (state !== 'ready') {
    const percentage = Math.round(100 * fraction)
    return t(`track.progress.${state}`, { percentage, name: take.uploaderName })
  }
  if (blocker === 'offline') return t('player.blockers.offline')
  return hasWaitingEdit ? t('track.pendingEdit') : null
}

/** Returns `selectTakeProgress` with the playback `blocker` and a `label`, null when at rest. */
export function useTakeStatus (take) {
  const { t } = useTranslation()
  const status = useSelector(state => selectTakeStatus(state, take), shallowEqual)
  return { ...status, label: describeStatus(t, status, take) }
}
