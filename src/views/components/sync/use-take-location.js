import { useSelector } from 'react-redux'

import { selectAlbum } from '#core/library/index.js'
import { formatLocation } from '#views/components/text/text-parts.js'

/** Returns "Spring EP / Night Bus", or an empty string for an album outside the library. */
export function useTakeLocation ({ albumId, trackId }) {
  return useSelector(state => {
    const album = selectAlbum(state, albumId)
    return formatLocation(album?.title, album?.tracksById[trackId]?.title)
  })
}
