import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { BORDER_WIDTH, getHitSlop, SIZES, useTheme } from '#styles/index.js'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'
import { Icon } from '../text/icon.jsx'
import { Touchable } from './touchable.jsx'

const ICON_SIZE_RATIO = 0.56

const TOKENS_BY_VARIANT = {
  accent: { icon: 'textOnAccent', fill: 'accent', border: 'accent' },
  solid: { icon: 'background', fill: 'textPrimary', border: 'textPrimary' },
  outline: { icon: 'textPrimary', border: 'textPrimary' }
}

/** `variant` is a key of TOKENS_BY_VARIANT. `label` replaces the spoken "Play" or "Pause". */
export function PlayButton ({
  isPlaying,
  isBusy = false,
  variant = 'outline',
  size = SIZES.smallControl,
  label,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation()
  const { colours } = useTheme()
  const hasSpinner = useDelayedFlag(isBusy)
  const tokens = TOKENS_BY_VARIANT[variant]
  const iconSize = Math.round(size * ICON_SIZE_RATIO)
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderColor: colours[tokens.border],
    backgroundColor: colours[tokens.fill]
  }

  return (
    <Touchable
      isRepeatable
      aria-label={label ?? (isPlaying ? t('common.pause') : t('common.play'))}
      aria-busy={isBusy}
      feedback={tokens.fill ? 'fade' : 'highlight'}
      hitSlop={getHitSlop(size)}
      style={[styles.button, circleStyle, style]}
      {...touchableProps}
    >
      {hasSpinner
        ? <ActivityIndicator aria-hidden color={colours[tokens.icon]} />
        : <Icon name={isPlaying ? 'pause' : 'play'} size={iconSize} colour={tokens.icon} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderWidth: BORDER_WIDTH }
})
