import { formatDuration } from '@takesheet/common/time.js'

/** "Spring EP / Night Bus" for a take, "Track in Spring EP" or "Album". */
export function describeItemLocation (t, { type, albumTitle, trackTitle }) {
  if (type === 'album' || !albumTitle) return t(`chooseTrack.${type}`)
  if (type === 'track') return t('trash.trackIn', { albumTitle })
  return [albumTitle, trackTitle].filter(Boolean).join(' / ')
}

/** A take's duration, which is empty while unknown, or the number of takes in another item. */
export function describeItemSize (t, { type, takeCount, durationMs }) {
  if (type !== 'take') return t('common.takeCount', { count: takeCount })
  return durationMs > 0 ? formatDuration(durationMs) : ''
}
