import { View } from 'react-native'
import { LOGO_SHAPES } from '@takesheet/common/logo-art.js'
import { useTheme } from '#styles/index.js'
import { ShapeArt } from './shape-art.jsx'

export function Logo ({ size = 36 }) {
  const { colours } = useTheme()
  return (
    <View aria-hidden style={{ width: size, height: size, backgroundColor: colours.accent }}>
      <ShapeArt shapes={LOGO_SHAPES} />
    </View>
  )
}
