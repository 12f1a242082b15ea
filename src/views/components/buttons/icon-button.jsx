import { StyleSheet } from 'react-native'
import { SIZES } from '#styles/index.js'
import { Icon } from '../text/icon.jsx'
import { Touchable } from './touchable.jsx'

/** A 44 pt button whose required `label` is only spoken. Other props go to Touchable. */
export function IconButton ({ icon, label, iconSize, colour, style, ...touchableProps }) {
  if (!label) throw new Error(`IconButton with icon ${icon} requires a label`)

  return (
    <Touchable
      aria-label={label}
      feedback='highlight'
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} colour={colour} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget
  }
})
