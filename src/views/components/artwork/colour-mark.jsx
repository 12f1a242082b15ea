import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MARK_COLOURS } from '@takesheet/common/palette.js'

/** A track's or take's `colour` as a square with a spoken name. It renders nothing for 'none'. */
export function ColourMark ({ colour, size = 10, style }) {
  const { t } = useTranslation()
  const backgroundColor = MARK_COLOURS[colour]

  if (!backgroundColor) return null
  return (
    <View
      accessible
      role='img'
      aria-label={t(`common.colours.${colour}`)}
      style={[{ width: size, height: size, backgroundColor }, style]}
    />
  )
}
