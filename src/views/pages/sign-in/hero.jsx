import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING, TEXT_STYLES, getGlyphWidth } from '#styles/index.js'
import { DarkSurface, Logo, Text } from '#views/components/index.js'

import { HeroArtwork } from './hero-artwork.jsx'

const MARGIN = SPACING.xl
const TAGLINE_LINE_HEIGHT = 36
const TAGLINE_HEIGHT = 2 * TAGLINE_LINE_HEIGHT + MARGIN
const MIN_ARTWORK_HEIGHT = 24
const MAX_ARTWORK_HEIGHT = 200

function Tagline ({ width }) {
  const { t } = useTranslation()
  const tagline = t('signIn.tagline')
  const { fontSize, letterSpacing } = TEXT_STYLES.pageHeading
  // One spare column keeps rounding from wrapping a line.
  const columnCount = Math.max(...tagline.split('\n').map(line => line.length)) + 1
  const scale = Math.min(1, width / (columnCount * getGlyphWidth(TEXT_STYLES.pageHeading)))
  const sizeStyle = { fontSize: Math.floor(fontSize * scale), letterSpacing: letterSpacing * scale }

  return (
    <Text variant='pageHeading' allowFontScaling={false} style={[styles.tagline, sizeStyle]}>
      {tagline}
    </Text>
  )
}

/** Fills the height that the form leaves with the tagline and the artwork, where they fit. */
function HeroBody () {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })
  const hasTagline = height >= TAGLINE_HEIGHT
  const freeHeight = hasTagline ? height - TAGLINE_HEIGHT - SPACING.xxl : height - SPACING.lg
  const artworkHeight = Math.min(freeHeight, MAX_ARTWORK_HEIGHT)

  return (
    <View onLayout={event => setLayout(event.nativeEvent.layout)} style={styles.grow}>
      <View style={StyleSheet.absoluteFill}>
        <View style={styles.artwork}>
          {artworkHeight >= MIN_ARTWORK_HEIGHT && <HeroArtwork height={artworkHeight} />}
        </View>
        {hasTagline && <Tagline width={width - 2 * MARGIN} />}
      </View>
    </View>
  )
}

export function Hero ({ hasLogo }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  return (
    <DarkSurface style={[styles.grow, { paddingTop: insets.top }]}>
      {hasLogo && (
        <View style={styles.brand}>
          <Logo />
          <Text role='heading' variant='title' allowFontScaling={false}>{t('common.appName')}</Text>
        </View>
      )}
      <HeroBody />
    </DarkSurface>
  )
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: MARGIN
  },
  artwork: { flex: 1, justifyContent: 'center', bottom: SPACING.sm },
  tagline: { marginHorizontal: MARGIN, marginBottom: MARGIN, lineHeight: TAGLINE_LINE_HEIGHT }
})
