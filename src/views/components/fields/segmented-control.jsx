import { StyleSheet, View } from 'react-native'
import { BORDER_WIDTH, SIZES, SPACING, useStyles } from '#styles/index.js'
import { Touchable } from '../buttons/touchable.jsx'
import { Text } from '../text/text.jsx'

/** `options` is a list of `{ value, label }`. The group's own `label` is only spoken. */
export function SegmentedControl ({ label, options, value, onChange }) {
  const styles = useStyles(createStyles)

  function renderOption (option) {
    const isSelected = option.value === value
    return (
      <Touchable
        key={option.value}
        isRepeatable
        role='radio'
        aria-checked={isSelected}
        // VoiceOver does not speak the label of a group.
        accessibilityHint={label}
        feedback={isSelected ? 'fade' : 'highlight'}
        onPress={() => onChange(option.value)}
        style={[styles.segment, isSelected && styles.selected]}
      >
        <Text
          variant={isSelected ? 'detailBold' : 'detail'}
          colour={isSelected ? 'background' : 'textMuted'}
          align='center'
        >
          {option.label}
        </Text>
      </Touchable>
    )
  }

  return (
    <View role='radiogroup' aria-label={label} style={styles.group}>
      {options.map(renderOption)}
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: BORDER_WIDTH, borderColor: colours.border },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs
  },
  selected: { backgroundColor: colours.textPrimary }
})
