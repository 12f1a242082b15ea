import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { OPACITY, SPACING } from '#styles/index.js'
import { Badge, Text, Touchable } from '#views/components/index.js'
import { AlbumCover } from '#views/components/library/album-cover.jsx'
import { DetailLine } from '#views/components/library/detail-line.jsx'
import { MemberAvatarRow } from '#views/components/library/member-avatar.jsx'
import { ShareAlbumButton } from '#views/components/library/share-album-button.jsx'
import { useAlbumItem } from '#views/components/library/use-album-item.js'

export const AlbumCell = memo(function AlbumCell ({ albumId, moveActions }) {
  const item = useAlbumItem(albumId)
  if (!item) return null

  const { album, trackText, takeText, durationText, newText, pendingText } = item
  return (
    <View>
      <Touchable
        testID='album-item'
        aria-label={item.spokenLabel}
        screenReaderActions={moveActions}
        onPress={item.handlePress}
      >
        <AlbumCover album={album} style={pendingText && styles.pending} />
        <Text
          variant='bodyBold'
          colour={pendingText ? 'textMuted' : 'textPrimary'}
          numberOfLines={1}
          style={styles.title}
        >
          {album.title}
        </Text>
        {newText && <Badge label={newText} style={styles.badge} />}
        <DetailLine parts={[trackText, takeText]} />
        {pendingText && <Text variant='detail' colour='textMuted'>{pendingText}</Text>}
      </Touchable>
      <View aria-hidden style={styles.lastLine}>
        <Text variant='detail' colour='textMuted'>{durationText}</Text>
        {item.isShared && <MemberAvatarRow members={album.members} />}
      </View>
      <View style={styles.coverOverlay}>
        {/* The key keeps a recycled cell from showing another album's spinner. */}
        <ShareAlbumButton key={albumId} isOnCover album={album} />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  pending: { opacity: OPACITY.pending },
  title: { marginTop: SPACING.sm },
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    marginTop: 2
  },
  badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  coverOverlay: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    width: '100%',
    aspectRatio: 1,
    padding: 2,
    pointerEvents: 'box-none'
  }
})
