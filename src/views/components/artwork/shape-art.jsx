import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'
import { ART_SIZE, getPathAttributes } from '@takesheet/common/shapes.js'

/** Draws `shapes` scaled to fill a square parent. */
export const ShapeArt = memo(function ShapeArt ({ shapes }) {
  return (
    <Svg width='100%' height='100%' viewBox={`0 0 ${ART_SIZE} ${ART_SIZE}`}>
      {shapes.map((shape, index) => <Path key={index} {...getPathAttributes(shape)} />)}
    </Svg>
  )
})
