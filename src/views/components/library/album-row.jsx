import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SIZES, SPACING } from '#styles/index.js'
import { Decoration, ListRow, getAvatarRowWidth } from '#views/components/index.js'

import { AlbumCover } from './album-cover.jsx'
import { DetailLine } from './detail-line.jsx'
import { MemberAvatarRow } from './member-avatar.jsx'
import { ShareAlbumButton } from './share-album-button.jsx'
import { useAlbumItem } from './use-album-item.js'

export const ALBUM_ROW_COVER_SIZE = 60

const NARROW_WINDOW_WIDTH = 360
const MAX_TILE_COUNT = 4
const NARROW_MAX_TILE_COUNT = 2

export const AlbumRow = memo(function AlbumRow ({ albumId, moveActions }) {
  const item = useAlbumItem(albumId)
  const { width } = useWindowDimensions()
  if (!item) return null

  const { album, trackText, takeText, durationText, newText, pendingText } = item
  const maxTileCount = width < NARROW_WINDOW_WIDTH ? NARROW_MAX_TILE_COUNT : MAX_TILE_COUNT
  const membersWidth = item.isShared ? getAvatarRowWidth(album.members.length, maxTileCount) : 0
  return (
    <View>
      <ListRow
        testID='album-item'
        aria-label={item.spokenLabel}
        title={album.title}
        titleLineCount={2}
        titleLineStyle={[styles.titleLine, { marginRight: membersWidth }]}
        badgeLabel={newText}
        leading={<AlbumCover album={album} size={ALBUM_ROW_COVER_SIZE} />}
        // The key keeps a recycled row from showing another album's spinner.
        trailingAction={<ShareAlbumButton key={albumId} album={album} />}
        isPending={Boolean(pendingText)}
        screenReaderActions={moveActions}
        onPress={item.handlePress}
      >
        <DetailLine
          parts={[trackText, takeText, pendingText, durationText]}
          style={styles.detail}
        />
      </ListRow>
      {item.isShared && (
        <Decoration style={styles.members}>
          <MemberAvatarRow members={album.members} maxTileCount={maxTileCount} />
        </Decoration>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  titleLine: { marginTop: SPACING.sm },
  detail: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  members: { top: SPACING.md + SPACING.sm + 2, right: SIZES.touchTarget + SPACING.sm }
})
