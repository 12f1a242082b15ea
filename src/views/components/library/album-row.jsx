import { memo } from 'react'
import { StyleSheet } from 'react-native'

import { Badge, ListRow } from '#views/components/index.js'

import { AlbumCover } from './album-cover.jsx'
import { DetailLine } from './detail-line.jsx'
import { MemberAvatarRow } from './member-avatar.jsx'
import { ShareAlbumButton } from './share-album-button.jsx'
import { useAlbumItem } from './use-album-item.js'

export const ALBUM_ROW_COVER_SIZE = 60

export const AlbumRow = memo(function AlbumRow ({ albumId, moveActions }) {
  const item = useAlbumItem(albumId)
  if (!item) return null

  const { album, trackText, takeText, durationText, newText, pendingText } = item
  const titleAccessory = (
    <>
      {newText && <Badge label={newText} />}
      {item.isShared && <MemberAvatarRow members={album.members} style={styles.members} />}
    </>
  )

  return (
    <ListRow
      testID='album-item'
      aria-label={item.spokenLabel}
      title={album.title}
      titleAccessory={titleAccessory}
      leading={<AlbumCover album={album} size={ALBUM_ROW_COVER_SIZE} />}
      // The key keeps a recycled row from showing another album's spinner.
      trailingAction={<ShareAlbumButton key={albumId} album={album} />}
      isPending={Boolean(pendingText)}
      screenReaderActions={moveActions}
      onPress={item.handlePress}
    >
      <DetailLine parts={[trackText, takeText, durationText, pendingText]} style={styles.detail} />
    </ListRow>
  )
})

const styles = StyleSheet.create({
  members: { marginLeft: 'auto' },
  detail: { marginTop: 3 }
})
