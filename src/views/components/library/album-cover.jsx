import { useSelector } from 'react-redux'

import { selectImageUri } from '#core/images/index.js'
import { Cover } from '#views/components/index.js'

export function AlbumCover ({ album, ...coverProps }) {
  const uri = useSelector(state => selectImageUri(state, album.coverUrl))
  return <Cover albumId={album.id} source={uri && { uri }} {...coverProps} />
}
