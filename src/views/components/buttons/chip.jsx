import { StyleSheet } from 'react-native'
import { BORDER_WIDTH, getHitSlop, SIZES, SPACING, useStyles } from '#styles/index.js'
import { Icon } from '../text/icon.jsx'
import { Text } from '../text/text.jsx'
import { Touchable } from './touchable.jsx'

/** One of several exclusive choices. Give their container the role 'radiogroup'. */
export function Chip ({ label, icon, isSelected = false, ...touchableProps }) {
  const styles = useStyles(createStyles)
  const colour = isSelected ? 'accentText' : 'textMuted'

  return (
    <Touchable
      isRepeatable
      role='radio'
      aria-label={label}
      aria-checked={isSelected}
      feedback={isSelected ? 'fade' : 'highlight'}
      hitSlop={getHitSlop(SIZES.smallControl)}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <Text
        variant={isSelected ? 'detailBold' : 'detail'}
        colour={colour}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: 220,
    minHeight: SIZES.smallControl,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.border
  },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentBackground },
  label: { flexShrink: 1 }
})
