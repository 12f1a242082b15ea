import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectAlbum, selectAlbumSummary } from '#core/library/index.js'
import { getAlbumPath } from '#core/navigation/index.js'
import { joinSpokenParts } from '#views/components/text/text-parts.js'
import { useNavigation } from '#views/navigation/index.js'

import { formatAlbumTotals } from './album-texts.js'
import { usePendingText } from './use-pending-text.js'

/** Returns what an album's row and grid cell show, or null once the album is gone. */
export function useAlbumItem (albumId) {
  const { t } = useTranslation()
  const { pushPage } = useNavigation()
  const album = useSelector(state => selectAlbum(state, albumId))
  const summary = useSelector(state => selectAlbumSummary(state, albumId))
  const pendingText = usePendingText(albumId)
  if (!album) return null

  const totals = formatAlbumTotals(t, summary)
  const isShared = album.members.length > 1
  const memberText = isShared && t('common.memberCount', { count: album.members.length })
  const { newText, trackText, takeText, durationText } = totals
  const spokenParts = [
    album.title, newText, trackText, takeText, pendingText, durationText, memberText
  ]

  return {
    ...totals,
    album,
    isShared,
    pendingText,
    spokenLabel: joinSpokenParts(spokenParts),
    handlePress: () => pushPage(getAlbumPath(albumId))
  }
}
