import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACING, useStyles } from '#styles/index.js'
import { Button, Icon, Sheet, Text } from '#views/components/index.js'

function RejectedFile ({ fileName, reason }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View accessible style={styles.file}>
      <Icon name='file-cancel-outline' colour='danger' />
      <View style={styles.text}>
        <Text variant='bodyBold' numberOfLines={1} ellipsizeMode='middle'>
          {fileName || t('imports.unnamedFile')}
        </Text>
        <Text variant='detail' colour='textMuted'>{t(`imports.reasons.${reason}`)}</Text>
      </View>
    </View>
  )
}

/** Names the `files` that cannot be imported. `acceptedCount` others go on to choose a track. */
export function RejectedFilesSheet ({ isVisible, files, acceptedCount, onClose }) {
  const { t } = useTranslation()
  const areAllUnsupported = files.every(file => file.reason === 'unsupported')
  const areAllUnreadable = files.every(file => file.reason === 'unreadable')
  const titleKey = areAllUnsupported ? 'imports.unsupportedTitle' : 'imports.rejectedTitle'
  const button = acceptedCount > 0
    ? { variant: 'accent', label: t('imports.continue', { count: acceptedCount }) }
    : { variant: 'solid', label: t('common.close') }

  return (
    <Sheet
      isPadded
      isVisible={isVisible}
      title={t(titleKey, { count: files.length })}
      footer={<Button {...button} onPress={onClose} />}
      onClose={onClose}
    >
      {!areAllUnreadable && <Text variant='paragraph'>{t('imports.acceptedFormats')}</Text>}
      {files.map((file, index) => <RejectedFile key={index} {...file} />)}
    </Sheet>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: colours.surfaceSunken
  },
  text: { flex: 1 }
})
