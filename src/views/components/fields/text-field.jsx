import { useState } from 'react'
import { Platform, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native'
import { clampNumber } from '@takesheet/common/numbers.js'
import {
  BORDER_WIDTH,
  countColumns,
  countWrappedLines,
  MAX_FONT_SCALE,
  SIZES,
  SPACING,
  TEXT_STYLES,
  useStyles,
  useTheme
} from '#styles/index.js'
import { useLayoutWidth } from '#views/hooks/use-layout-width.js'
import { ErrorText } from '../text/error-text.jsx'
import { Text } from '../text/text.jsx'
import { useRevealedFieldRef } from './form-scroll-view.jsx'

const { fontFamily, fontSize, lineHeight } = TEXT_STYLES.body
const INPUT_HEIGHT = SIZES.control - 2 * BORDER_WIDTH
const VERTICAL_PADDING = (INPUT_HEIGHT - lineHeight) / 2
// iOS draws the cursor in this colour too, and makes the highlight translucent by itself.
const SELECTION_COLOUR = Platform.OS === 'ios' ? 'accent' : 'glow'

function getHeightRange ({ value, width, minLineCount, maxLineCount, fontScale }) {
  const textScale = Math.min(fontScale, MAX_FONT_SCALE)
  const columnCount = countColumns(width - 2 * SPACING.md, TEXT_STYLES.body, textScale)
  const textLineCount = width > 0 ? countWrappedLines(value, columnCount) : minLineCount
  const getHeight = lineCount => lineCount * lineHeight * textScale + 2 * VERTICAL_PADDING
  return {
    minHeight: getHeight(clampNumber(textLineCount, minLineCount, maxLineCount)),
    maxHeight: getHeight(maxLineCount)
  }
}

/**
 * A controlled text input. With `maxLineCount` above 1 it is multiline and grows with `value`.
 * `leading` and `trailing` sit inside the border. Other props, and `ref`, go to TextInput.
 */
export function TextField ({
  label,
  isLabelHidden = false,
  value,
  error,
  minLineCount = 1,
  maxLineCount = 1,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles)
  const { colours, isDark } = useTheme()
  const { fontScale } = useWindowDimensions()
  const [width, handleLayout] = useLayoutWidth()
  const [isFocused, setIsFocused] = useState(false)
  const fieldRef = useRevealedFieldRef({ isFocused, error })
  const isMultiline = maxLineCount > 1
  const multilineStyle = isMultiline &&
    [styles.multiline, getHeightRange({ value, width, minLineCount, maxLineCount, fontScale })]

  function handleFocus (event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      {!isLabelHidden && <Text aria-hidden variant='label' colour='textMuted'>{label}</Text>}
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          value={value}
          multiline={isMultiline}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colours.textMuted}
          cursorColor={colours.accent}
          selectionHandleColor={colours.accent}
          selectionColor={colours[SELECTION_COLOUR]}
          onLayout={handleLayout}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, leading && styles.afterLeading, multilineStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colours.border,
    backgroundColor: colours.surfaceRaised
  },
  focused: { borderColor: colours.textPrimary },
  invalid: { borderColor: colours.danger },
  // A single-line input has no lineHeight, which would shift its text downward on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    paddingVertical: 0,
    paddingHorizontal: SPACING.md,
    fontFamily,
    fontSize,
    color: colours.textPrimary
  },
  afterLeading: { paddingHorizontal: SPACING.sm, fontSize: TEXT_STYLES.paragraph.fontSize },
  multiline: { paddingVertical: VERTICAL_PADDING, lineHeight, verticalAlign: 'top' }
})
