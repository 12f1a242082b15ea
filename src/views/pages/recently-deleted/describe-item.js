import { formatDuration } from '@takesheet/common/time.js'

const NO_BREAK_SPACE = '\u00a0'

function describeLocation (t, { type, albumTitle, trackTitle }) {
  if (type === 'album' || !albumTitle) return t(`chooseTrack.${type}`)
  if (type === 'track') return t('trash.trackIn', { albumTitle })
  return [albumTitle, trackTitle].filter(Boolean).join(' / ')
}

function describeSize (t, { type, takeCount, durationMs }) {
  if (type === 'take') return durationMs > 0 ? formatDuration(durationMs) : null
  return t('common.takeCount', { count: takeCount }).replace(' ', NO_BREAK_SPACE)
}

/** Returns "Spring EP / Night Bus · 3:42", "Track in Spring EP · 5 takes" or "Album · 23 takes". */
export function describeItem (t, item) {
  return [describeLocation(t, item), describeSize(t, item)].filter(Boolean).join(' · ')
}
