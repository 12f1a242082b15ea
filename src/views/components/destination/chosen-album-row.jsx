import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { IconTile } from '#views/components/artwork/icon-tile.jsx'
import { Text, TextLink } from '#views/components/index.js'
import { AlbumCover } from '#views/components/library/album-cover.jsx'

import { useAudienceText } from './use-audience-text.js'

/** Shows `album`, or a new one, and who can hear it. Without `onChange` the album is fixed. */
export function ChosenAlbumRow ({ album, onChange }) {
  const { t } = useTranslation()
  const audienceText = useAudienceText(album)

  return (
    <View style={styles.row}>
      {album
        ? <AlbumCover album={album} size={SIZES.smallControl} />
        : <IconTile icon='plus' size={SIZES.smallControl} />}
      <View accessible style={styles.text}>
        <Text variant='bodyBold' numberOfLines={1}>
          {album?.title ?? t('library.newAlbum')}
        </Text>
        <Text variant='detail' colour='textMuted'>{audienceText}</Text>
      </View>
      {onChange && (
        <TextLink
          label={t('chooseTrack.change')}
          aria-label={t('chooseTrack.changeAlbum')}
          trailingIcon='chevron-down'
          onPress={onChange}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN
  },
  text: { flex: 1 }
})
