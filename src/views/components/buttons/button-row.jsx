import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { sumNumbers } from '@takesheet/common/numbers.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { useLayoutWidth } from '#views/hooks/use-layout-width.js'
import { getButtonWidth } from './button.jsx'

/** Returns whether `buttons`, a list of Button props, fit on one line between the page margins. */
export function canFitButtons (buttons, { width, fontScale }) {
  const buttonsWidth = sumNumbers(buttons.map(button => getButtonWidth(button, fontScale)))
  return buttonsWidth + (buttons.length - 1) * SPACING.sm <= width - 2 * PAGE_MARGIN
}

/** Gives Buttons equal widths if every label fits; otherwise they keep their own and wrap. */
export function ButtonRow ({ style, children }) {
  const { fontScale } = useWindowDimensions()
  const [width, handleLayout] = useLayoutWidth()
  const buttons = Children.toArray(children)
  const equalWidth = width / buttons.length - SPACING.sm
  const isEqual = buttons.every(({ props }) => getButtonWidth(props, fontScale) <= equalWidth)

  return (
    <View onLayout={handleLayout} style={[styles.row, style]}>
      {buttons.map(button => (
        <View key={button.key} style={isEqual ? styles.equalCell : styles.cell}>{button}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: SPACING.sm },
  equalCell: { flex: 1 },
  cell: { flexGrow: 1, maxWidth: '100%' }
})
