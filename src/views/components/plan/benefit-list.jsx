import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/index.js'
import { Icon, Text } from '#views/components/index.js'

const ICON_BY_BENEFIT = { storage: 'waveform', album: 'album', visibility: 'eye-outline' }

/** What a seat gives. `audience` is `teacher` or `student`. */
export function BenefitList ({ audience }) {
  const { t } = useTranslation()

  return (
    <View style={styles.list}>
      {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
        <View key={benefit} style={styles.row}>
          <Icon name={icon} size={20} colour='accentText' />
          <Text variant='paragraph' style={styles.text}>
            {t(`seats.benefits.${audience}.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 }
})
