import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING, TEXT_STYLES, getGlyphWidth } from '#styles/index.js'
import { DarkSurface, Logo, Text } from '#views/components/index.js'
import { PageLayout, useBottomInset } from '#views/layouts/index.js'

import { HeroArtwork } from './hero-artwork.jsx'

const MARGIN = SPACING.xl
const TAGLINE_LINE_HEIGHT = 36
const TAGLINE_HEIGHT = 2 * TAGLINE_LINE_HEIGHT + MARGIN
const MIN_ARTWORK_HEIGHT = 84
const MAX_ARTWORK_HEIGHT = 200
// With the top margin, the field's label and one line of error text.
const FIELD_AND_BUTTON_HEIGHT = 184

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

/** Fills the height that the form leaves. The artwork goes first, then the tagline. */
function HeroBody () {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })
  const artworkHeight = Math.min(height - TAGLINE_HEIGHT - SPACING.xxl, MAX_ARTWORK_HEIGHT)

  return (
    <View onLayout={event => setLayout(event.nativeEvent.layout)} style={styles.grow}>
      <View style={StyleSheet.absoluteFill}>
        <View style={styles.artwork}>
          {artworkHeight >= MIN_ARTWORK_HEIGHT && <HeroArtwork height={artworkHeight} />}
        </View>
        {height >= TAGLINE_HEIGHT && <Tagline width={width - 2 * MARGIN} />}
      </View>
    </View>
  )
}

/**
 * Puts a form (`children`) that starts with a field under the dark hero. To keep the field and its
 * button above the keyboard, the hero shrinks to its logo and `introduction` scrolls away.
 */
export function SignInLayout ({ notice, introduction, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const paddingBottom = useBottomInset()
  const scrollViewRef = useRef(null)
  const [introductionHeight, setIntroductionHeight] = useState(0)

  function revealField ({ nativeEvent }) {
    const hiddenHeight = introductionHeight + FIELD_AND_BUTTON_HEIGHT - nativeEvent.layout.height
    if (hiddenHeight <= 0) return
    scrollViewRef.current?.scrollTo({ y: Math.min(hiddenHeight, introductionHeight + SPACING.lg) })
  }

  return (
    <PageLayout hasDarkTop>
      <DarkSurface style={[styles.grow, { paddingTop: insets.top }]}>
        <View style={styles.brand}>
          <Logo />
          <Text role='heading' variant='title' allowFontScaling={false}>{t('common.appName')}</Text>
        </View>
        <HeroBody />
      </DarkSurface>
      {notice}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps='handled'
        alwaysBounceVertical={false}
        onLayout={revealField}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {introduction && (
          <View
            onLayout={event => setIntroductionHeight(event.nativeEvent.layout.height)}
            style={styles.introduction}
          >
            {introduction}
          </View>
        )}
        <View style={styles.form}>{children}</View>
      </ScrollView>
    </PageLayout>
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
  tagline: { marginHorizontal: MARGIN, marginBottom: MARGIN, lineHeight: TAGLINE_LINE_HEIGHT },
  scrollView: { flexGrow: 0 },
  content: { padding: MARGIN },
  introduction: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  form: { gap: SPACING.sm }
})
