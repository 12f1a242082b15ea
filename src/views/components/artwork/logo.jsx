import { View } from 'react-native'
import { LOGO_SHAPES } from '@takesheet/common/logo-art.js'
import { useTheme } from '#styles/index.js'
import { ShapeArt } from './shape-art.jsx'

const SIZE = 36

export function Logo () {
  const { colours } = useTheme()
  return (
    <View aria-hidden style={{ width: SIZE, height: SIZE, backgroundColor: colours.accent }}>
      <ShapeArt shapes={LOGO_SHAPES} />
    </View>
  )
}
