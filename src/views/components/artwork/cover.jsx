import { Image, StyleSheet, View } from 'react-native'
import { getCoverArt } from '@takesheet/common/cover-art.js'
import { useServices } from '#views/hooks/use-services.js'
import { ShapeArt } from './shape-art.jsx'

const TOP_LEFT = { x: 0, y: 0 }
const BOTTOM_RIGHT = { x: 1, y: 1 }

/**
 * An album's square cover, as wide as its parent unless given a `size`. `source` is the Image
 * source of its photo; the generated artwork shows until that has loaded, or if it cannot.
 */
export function Cover ({ albumId, source, size = '100%', style }) {
  const { LinearGradient } = useServices().components
  const { gradient, shapes } = getCoverArt(albumId)

  return (
    <View aria-hidden style={[styles.cover, { width: size }, style]}>
      <LinearGradient
        colors={gradient}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}><ShapeArt shapes={shapes} /></View>
      {/* The key keeps a recycled cell from showing the previous album's photo. */}
      {source && <Image key={source.uri} source={source} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1, overflow: 'hidden', pointerEvents: 'none' }
})
