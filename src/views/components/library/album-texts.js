import { formatDuration } from '@takesheet/common/time.js'

/** Returns the texts of an album summary's totals. `newText` is null while nothing is new. */
export function formatAlbumTotals (t, { trackCount, takeCount, durationMs, newCount }) {
  return {
    trackText: t('common.trackCount', { count: trackCount }),
    takeText: t('common.takeCount', { count: takeCount }),
    durationText: formatDuration(durationMs),
    newText: newCount > 0 ? t('library.newCount', { count: newCount }) : null
  }
}
