import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { playAlbum } from '#core/player/index.js'
import { BORDER_WIDTH, SIZES, SPACING, useStyles } from '#styles/index.js'
import { canFitButtons } from '#views/components/buttons/button-row.jsx'
import { Button, ButtonRow } from '#views/components/index.js'
import { ShareAlbumButton } from '#views/components/library/share-album-button.jsx'
import { SHARE_ICON, useAlbumSharing } from '#views/components/library/use-album-sharing.js'

/** Play, Share and + Track. Share shows only its icon where the three labels would wrap. */
export function AlbumButtons ({ album, hasTakes, onNewTrack }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const windowDimensions = useWindowDimensions()
  const { isSharing, startSharing } = useAlbumSharing(album.id)
  const playProps = { icon: 'play', label: t('album.play') }
  const shareProps = { icon: SHARE_ICON, label: t('common.share') }
  const trackProps = { icon: 'plus', label: t('album.track') }
  const hasShareLabel = canFitButtons([playProps, shareProps, trackProps], windowDimensions)

  return (
    <View style={styles.row}>
      <ButtonRow style={styles.labelledButtons}>
        <Button
          {...playProps}
          variant='solid'
          aria-label={t('album.playAlbum')}
          isDisabled={!hasTakes}
          onPress={() => dispatch(playAlbum({ albumId: album.id }))}
        />
        {hasShareLabel && <Button {...shareProps} isBusy={isSharing} onPress={startSharing} />}
        <Button {...trackProps} aria-label={t('album.newTrack')} onPress={onNewTrack} />
      </ButtonRow>
      {!hasShareLabel && (
        <ShareAlbumButton album={album} colour='textPrimary' style={styles.iconButton} />
      )}
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  labelledButtons: { flex: 1 },
  iconButton: {
    width: SIZES.control,
    height: SIZES.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.border
  }
})
