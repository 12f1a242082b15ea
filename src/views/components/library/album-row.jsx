import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SIZES, SPACING } from '#styles/index.js'
import { Decoration, ListRow, Text } from '#views/components/index.js'

import { AlbumCover } from './album-cover.jsx'
import { DetailLine } from './detail-line.jsx'
import { MemberAvatarRow } from './member-avatar.jsx'
import { ShareAlbumButton } from './share-album-button.jsx'
import { useAlbumItem } from './use-album-item.js'

export const ALBUM_ROW_COVER_SIZE = 60

const MEMBERS_WIDTH = 88

export const AlbumRow = memo(function AlbumRow ({ albumId, moveActions }) {
  const item = useAlbumItem(albumId)
  if (!item) return null

  const { album, trackText, takeText, durationText, newText, pendingText } = item
  return (
    <View>
      <ListRow
        testID='album-item'
        aria-label={item.spokenLabel}
        title={album.title}
        titleLineCount={2}
        badgeLabel={newText}
        leading={<AlbumCover album={album} size={ALBUM_ROW_COVER_SIZE} />}
        // The key keeps a recycled row from showing another album's spinner.
        trailingAction={<ShareAlbumButton key={albumId} album={album} />}
        isPending={Boolean(pendingText)}
        screenReaderActions={moveActions}
        onPress={item.handlePress}
      >
        <DetailLine parts={[trackText, takeText, pendingText]} />
        <Text variant='detail' colour='textMuted' style={styles.duration}>{durationText}</Text>
      </ListRow>
      {item.isShared && (
        <Decoration style={styles.members}>
          <MemberAvatarRow members={album.members} />
        </Decoration>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  duration: { marginTop: SPACING.xs, marginRight: MEMBERS_WIDTH },
  members: { right: SIZES.touchTarget + SPACING.md, bottom: SPACING.md + BORDER_WIDTH }
})
