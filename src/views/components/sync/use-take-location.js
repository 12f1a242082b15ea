import { useSelector } from 'react-redux'

import { selectAlbum } from '#core/library/index.js'

/** Returns "Spring EP / Night Bus". A take outside the library can carry the two titles itself. */
export function useTakeLocation ({ albumId, trackId, albumTitle, trackTitle }) {
  return useSelector(state => {
    const album = selectAlbum(state, albumId)
    const titles = [album?.title ?? albumTitle, album?.tracksById[trackId]?.title ?? trackTitle]
    return titles.filter(Boolean).join(' / ')
  })
}
