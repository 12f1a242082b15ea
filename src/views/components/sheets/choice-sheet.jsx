import { View } from 'react-native'
import { RadioRow } from '../rows/radio-row.jsx'
import { Sheet } from './sheet.jsx'

/** A Sheet that picks one of `options`, a list of `{ value, label, detail }`, and then closes. */
export function ChoiceSheet ({ title, options, value, onChange, onClose, ...sheetProps }) {
  function chooseOption (option) {
    onClose()
    onChange(option.value)
  }

  return (
    <Sheet title={title} onClose={onClose} {...sheetProps}>
      <View role='radiogroup' aria-label={title}>
        {options.map(option => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            isSelected={option.value === value}
            onPress={() => chooseOption(option)}
          />
        ))}
      </View>
    </Sheet>
  )
}
