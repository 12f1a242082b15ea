import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { LIBRARY_PATH } from '#core/navigation/index.js'
import { SIZES, SPACING } from '#styles/index.js'
import { Icon, IconButton, Text, Touchable } from '#views/components/index.js'
import { useNavigation, useParentPath } from '#views/navigation/index.js'

// Aligns the 24 pt icon of a 44 pt button with the page margin.
const EDGE_PADDING = 6

function BackButton ({ parentLabel, onPress }) {
  const { t } = useTranslation()
  return (
    <Touchable
      aria-label={parentLabel ? t('common.backTo', { page: parentLabel }) : t('common.back')}
      onPress={onPress}
      style={styles.backButton}
    >
      <View style={styles.backIcon}><Icon name='chevron-left' /></View>
      <Text variant='label' colour='textMuted' numberOfLines={1} style={styles.backLabel}>
        {parentLabel}
      </Text>
    </Touchable>
  )
}

/**
 * Leads with Back and the parent page's `backLabel`, or with Close when given a `closeIcon`
 * ('close' or 'chevron-down'). `onBack` replaces going back. `children` fill the middle.
 * A page with several parents passes `backPath`, the path of the one that `backLabel` names.
 */
export function PageHeader ({ backLabel, backPath, closeIcon, onBack, actions, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const parentPath = useParentPath()
  const otherLabel = parentPath === LIBRARY_PATH ? t('library.title') : null
  const parentLabel = !backPath || backPath === parentPath ? backLabel : otherLabel
  const handleBack = onBack ?? navigation.goBack

  return (
    <View style={styles.header}>
      {closeIcon
        ? <IconButton icon={closeIcon} label={t('common.close')} onPress={handleBack} />
        : <BackButton parentLabel={parentLabel} onPress={handleBack} />}
      <View style={styles.middle}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    paddingHorizontal: EDGE_PADDING
  },
  backButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: SIZES.touchTarget
  },
  backIcon: { alignItems: 'center', width: SIZES.touchTarget },
  backLabel: { flexShrink: 1, paddingRight: SPACING.sm },
  middle: { flex: 1 },
  // As wide as the close button when empty, so that the middle is centred on the page.
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: SIZES.touchTarget }
})
