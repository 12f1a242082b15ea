import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { SPACING } from '#styles/index.js'
import { PageLayout, useBottomInset } from '#views/layouts/index.js'

import { Hero } from './hero.jsx'

const MIN_PAGE_HEIGHT_FOR_LOGO = 400
// With the top margin, the field's label and one line of error text.
const FIELD_AND_BUTTON_HEIGHT = 184

/**
 * Puts a form (`children`) that starts with a field under the dark hero. To keep the field and its
 * button above the keyboard, the hero shrinks and `introduction` scrolls away.
 */
export function SignInLayout ({ notice, introduction, children }) {
  const paddingBottom = useBottomInset()
  const isMotionReduced = useReducedMotion()
  const scrollViewRef = useRef(null)
  const [pageHeight, setPageHeight] = useState(Infinity)
  const [introductionHeight, setIntroductionHeight] = useState(0)

  function revealField ({ nativeEvent }) {
    const hiddenHeight = introductionHeight + FIELD_AND_BUTTON_HEIGHT - nativeEvent.layout.height
    const y = introductionHeight + SPACING.sm
    if (hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced })
  }

  return (
    <PageLayout hasDarkTop>
      <View onLayout={event => setPageHeight(event.nativeEvent.layout.height)} style={styles.page}>
        <Hero hasLogo={pageHeight >= MIN_PAGE_HEIGHT_FOR_LOGO} />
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
      </View>
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { padding: SPACING.xl },
  introduction: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  form: { gap: SPACING.sm }
})
