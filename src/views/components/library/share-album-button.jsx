import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { SIZES, useStyles, useTheme } from '#styles/index.js'
import { Icon, Touchable } from '#views/components/index.js'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'

import { SHARE_ICON, useAlbumSharing } from './use-album-sharing.js'

const TILE_SIZE = 32

/** With `isOnCover`, the icon is on a light tile, which shows against any picture. */
export function ShareAlbumButton ({
  album,
  isOnCover = false,
  colour = isOnCover ? 'textOnPaper' : 'textMuted',
  style
}) {
  const { t } = useTranslation()
  const { colours } = useTheme()
  const styles = useStyles(createStyles)
  const { isSharing, startSharing } = useAlbumSharing(album.id)
  const hasSpinner = useDelayedFlag(isSharing)

  return (
    <Touchable
      aria-label={t('library.shareAlbum', { title: album.title })}
      aria-busy={isSharing}
      feedback={isOnCover ? 'fade' : 'highlight'}
      onPress={startSharing}
      style={[styles.centred, styles.button, style]}
    >
      <View style={[styles.centred, isOnCover && styles.tile]}>
        {hasSpinner
          ? <ActivityIndicator aria-hidden color={colours[colour]} />
          : <Icon name={SHARE_ICON} size={isOnCover ? 18 : 20} colour={colour} />}
      </View>
    </Touchable>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  tile: { width: TILE_SIZE, height: TILE_SIZE, backgroundColor: colours.paper }
})
