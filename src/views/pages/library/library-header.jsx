import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { pickImportFiles } from '#core/imports/index.js'
import { SETTINGS_PATH } from '#core/navigation/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { getButtonWidth } from '#views/components/buttons/button.jsx'
import { Button, IconButton, PageHeading } from '#views/components/index.js'
import { useNavigation } from '#views/navigation/index.js'

// A labelled button that is wider than this share of the window would crowd out the heading.
const MAX_BUTTON_WIDTH_RATIO = 0.28

function NewAlbumButton ({ onPress }) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const label = t('library.newAlbum')
  const buttonWidth = getButtonWidth({ label, isSmall: true }, fontScale)

  return buttonWidth > width * MAX_BUTTON_WIDTH_RATIO
    ? <IconButton icon='plus' label={label} onPress={onPress} />
    : <Button isSmall label={label} onPress={onPress} style={styles.newAlbum} />
}

/** Without albums, the empty state has the New album and Import buttons instead. */
export function LibraryHeader ({ hasAlbums, onNewAlbum }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { pushPage } = useNavigation()

  return (
    <View style={styles.header}>
      <PageHeading style={styles.heading}>{t('library.title')}</PageHeading>
      {hasAlbums && <NewAlbumButton onPress={onNewAlbum} />}
      {hasAlbums && (
        <IconButton
          icon='tray-arrow-down'
          label={t('library.importAudio')}
          onPress={() => dispatch(pickImportFiles({}))}
        />
      )}
      <IconButton
        icon='cog-outline'
        label={t('settings.title')}
        onPress={() => pushPage(SETTINGS_PATH)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: PAGE_MARGIN,
    paddingRight: 6
  },
  heading: { flex: 1, marginRight: SPACING.sm },
  newAlbum: { marginRight: SPACING.sm }
})
