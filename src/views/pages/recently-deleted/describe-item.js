import { formatDuration } from '@takesheet/common/time.js'

import { formatLocation } from '#views/components/text/text-parts.js'

function describeLocation (t, { type, albumTitle, trackTitle }) {
  if (type === 'album' || !albumTitle) return t(`chooseTrack.${type}`)
  if (type === 'track') return t('trash.trackIn', { albumTitle })
  return formatLocation(albumTitle, trackTitle)
}

function describeSize (t, { type, takeCount, durationMs }) {
  if (type === 'take') return durationMs > 0 ? formatDuration(durationMs) : null
  return t('common.takeCount', { count: takeCount })
}

/** Returns the location and the size, such as `['Track in Spring EP', '5 takes']`. */
export function describeItem (t, item) {
  return [describeLocation(t, item), describeSize(t, item)]
}
