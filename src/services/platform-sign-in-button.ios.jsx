import { AppleButton } from '@invertase/react-native-apple-authentication'
import { StyleSheet } from 'react-native'

/** Apple's own button. The system draws its title, so `label` only reaches screen readers. */
export function PlatformSignInButton ({ onPress, label, isDark }) {
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={0}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { height: 48, alignSelf: 'stretch' }
})
