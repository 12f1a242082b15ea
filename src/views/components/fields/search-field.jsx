import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SPACING } from '#styles/index.js'
import { IconButton } from '../buttons/icon-button.jsx'
import { Icon } from '../text/icon.jsx'
import { TextField } from './text-field.jsx'

const ICON_SIZE = 22

/** A TextField with a magnifier and a clear button. `label` is only spoken. */
export function SearchField ({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation()
  const iconColour = value ? 'textPrimary' : 'textMuted'

  return (
    <TextField
      role='searchbox'
      label={label ?? t('common.search')}
      isLabelHidden
      value={value}
      onChangeText={onChangeText}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='search'
      leading={<Icon name='magnify' size={ICON_SIZE} colour={iconColour} style={styles.icon} />}
      trailing={value !== '' && (
        <IconButton
          icon='close'
          iconSize={ICON_SIZE}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {...fieldProps}
    />
  )
}

const styles = StyleSheet.create({
  icon: { marginLeft: SPACING.md }
})
