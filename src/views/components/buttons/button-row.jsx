import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '#styles/index.js'

/** Stretches buttons across a row, and wraps them before a label would be cut. */
export function ButtonRow ({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' }
})
