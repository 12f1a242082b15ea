import { StyleSheet, View } from 'react-native'

import { SPACING, useStyles } from '#styles/index.js'
import { Text } from '#views/components/index.js'

/** A comment's text as a block quote in a sheet. Its props go to Text. */
export function CommentQuote (textProps) {
  const styles = useStyles(createStyles)
  return <View style={styles.quote}><Text {...textProps} /></View>
}

const createStyles = ({ colours }) => StyleSheet.create({
  quote: { padding: SPACING.md, backgroundColor: colours.surfaceSunken }
})
