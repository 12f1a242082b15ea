import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { buildNextName } from '#core/destination/index.js'
import { selectTrackSummary } from '#core/library/index.js'

/** Returns "Take N" for the next take of `trackId`, and "Take 1" where no such track exists. */
export function useDefaultTakeName (trackId) {
  const { t } = useTranslation()
  const takes = useSelector(state => selectTrackSummary(state, trackId)?.takes)
  return useMemo(
    () => buildNextName(t('chooseTrack.take'), takes?.map(take => take.name) ?? []),
    [t, takes]
  )
}
