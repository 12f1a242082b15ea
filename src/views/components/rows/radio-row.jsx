import { StyleSheet } from 'react-native'
import { BORDER_WIDTH, useStyles } from '#styles/index.js'
import { MenuRow } from './menu-row.jsx'

/** A MenuRow that is one of several exclusive choices. An `icon` replaces the radio mark. */
export function RadioRow ({ isSelected = false, ...rowProps }) {
  const styles = useStyles(createStyles)
  return (
    <MenuRow
      role='radio'
      aria-checked={isSelected}
      icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      iconColour={isSelected ? 'accentText' : 'textMuted'}
      labelVariant={isSelected ? 'bodyBold' : 'body'}
      labelLineCount={2}
      style={[styles.row, isSelected && styles.selected]}
      {...rowProps}
    />
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  row: { borderTopWidth: BORDER_WIDTH, borderColor: colours.divider },
  selected: { backgroundColor: colours.accentBackground }
})
