import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useTheme } from '#styles/index.js'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'

/** The platform's activity indicator, shown 400 ms after it mounts. */
export function Spinner ({ colour = 'textMuted', size, style }) {
  const { t } = useTranslation()
  const { colours } = useTheme()
  const isVisible = useDelayedFlag(true)

  if (!isVisible) return null
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colours[colour]}
      size={size}
      style={style}
    />
  )
}
