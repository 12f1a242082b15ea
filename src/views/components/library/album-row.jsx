import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { countColumns, SPACING, TEXT_STYLES } from '#styles/index.js'
import { Badge, ListRow } from '#views/components/index.js'

import { AlbumCover } from './album-cover.jsx'
import { DetailLine } from './detail-line.jsx'
import { MemberAvatarRow } from './member-avatar.jsx'
import { ShareAlbumButton } from './share-album-button.jsx'
import { useAlbumItem } from './use-album-item.js'

export const ALBUM_ROW_COVER_SIZE = 60
const MAX_BADGE_TEXT_WIDTH = ALBUM_ROW_COVER_SIZE - SPACING.md

/** The badge shows only `newCount` where `newText` is wider than the cover. */
function RowCover ({ item: { album, newText, newCount } }) {
  const { fontScale } = useWindowDimensions()
  const columnCount = countColumns(MAX_BADGE_TEXT_WIDTH, TEXT_STYLES.labelBold, fontScale)

  return (
    <View>
      <AlbumCover album={album} size={ALBUM_ROW_COVER_SIZE} />
      {newText && (
        <Badge label={newText.length <= columnCount ? newText : newCount} style={styles.badge} />
      )}
    </View>
  )
}

export const AlbumRow = memo(function AlbumRow ({ albumId, moveActions }) {
  const item = useAlbumItem(albumId)
  if (!item) return null

  const { album, trackText, takeText, durationText, pendingText } = item
  const avatars = <MemberAvatarRow members={album.members} style={styles.members} />

  return (
    <ListRow
      testID='album-item'
      aria-label={item.spokenLabel}
      title={album.title}
      titleLineCount={2}
      titleAccessory={item.isShared && avatars}
      leading={<RowCover item={item} />}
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
  badge: { position: 'absolute', top: 0, left: 0 },
  members: { marginLeft: 'auto' },
  detail: { marginTop: 3 }
})
