import { MINUTE_MS } from '@takesheet/common/time.js'

import { joinDetails, preventLineBreaks } from '#views/components/text/text-parts.js'

export function getStudentName (t, { displayName }) {
  return displayName ?? t('seats.unnamedStudent')
}

/** "17 takes · 38 min". Any audio counts as at least one minute. */
export function describeUsage (t, { albumId, takeCount, durationMs }) {
  if (!albumId) return t('seats.noAlbum')
  if (takeCount === 0) return t('track.emptyTitle')
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS))
  return joinDetails([
    t('common.takeCount', { count: takeCount }),
    preventLineBreaks(t('common.minutes', { value: minuteCount }))
  ])
}
