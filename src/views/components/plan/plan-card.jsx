import { StyleSheet } from 'react-native'

import { BORDER_WIDTH, SPACING, useStyles, useTheme } from '#styles/index.js'
import { DarkSurface } from '#views/components/index.js'

/** A dark panel, outlined where the page behind it is dark too. */
export function PlanCard ({ style, children }) {
  const styles = useStyles(createStyles)
  const { isDark } = useTheme()

  return (
    <DarkSurface style={[styles.card, isDark && styles.outline, style]}>{children}</DarkSurface>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  card: { padding: SPACING.lg },
  outline: { borderWidth: BORDER_WIDTH, borderColor: colours.border }
})
