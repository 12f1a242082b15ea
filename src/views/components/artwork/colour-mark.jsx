import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MARK_COLOURS } from '@takesheet/common/palette.js'

/** Returns the spoken name of a track's or take's `colour`, or null for 'none'. */
export function getColourName (t, colour) {
  return colour in MARK_COLOURS ? t(`common.colours.${colour}`) : null
}

/**
 * A track's or take's `colour` as a square, or nothing for 'none'. Inside a control, whose label
 * names the colour, `isSpoken` would make it a second stop for TalkBack.
 */
export function ColourMark ({ colour, size = 10, isSpoken = false }) {
  const { t } = useTranslation()
  const backgroundColor = MARK_COLOURS[colour]

  if (!backgroundColor) return null
  return (
    <View
      accessible={isSpoken}
      aria-hidden={!isSpoken}
      role='img'
      aria-label={getColourName(t, colour)}
      style={{ width: size, height: size, backgroundColor }}
    />
  )
}
