import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PAGE_MARGIN, SPACING, useTheme } from '#styles/index.js'
import { FormScrollView } from '#views/components/fields/form-scroll-view.jsx'
import { OverflowDivider } from '#views/components/rows/divider.jsx'
import { useScrollOverflow } from '#views/hooks/use-scroll-overflow.js'
import { useIsFocused } from '#views/navigation/navigation-context.js'
import { useBottomInset } from './bottom-inset.jsx'

/**
 * Frames a page between a pinned `header` and `footer`, clear of safe areas and the keyboard.
 * With `isScrollable`, the children scroll inside the page margins; otherwise they fill the page.
 * With `hasDarkTop`, they draw a dark panel under the status bar and apply the top inset.
 */
export function PageLayout ({ header, footer, isScrollable, hasDarkTop, contentStyle, children }) {
  const { isDark } = useTheme()
  const isFocused = useIsFocused()
  const insets = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const { hasOverflow, measureProps } = useScrollOverflow()
  const scrollPadding = { paddingBottom: footer ? SPACING.sm : bottomInset }

  return (
    <KeyboardAvoidingView
      behavior='padding'
      enabled={isFocused}
      // The keyboard covers the home bar and the mini player, so their inset is not needed.
      keyboardVerticalOffset={footer ? PAGE_MARGIN - bottomInset : 0}
      style={[styles.fill, !hasDarkTop && { paddingTop: insets.top }]}
    >
      {isFocused && (
        <StatusBar barStyle={isDark || hasDarkTop ? 'light-content' : 'dark-content'} />
      )}
      {header}
      {isScrollable && (
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.scrollContent, scrollPadding, contentStyle]}
          {...measureProps}
        >
          {children}
        </FormScrollView>
      )}
      {!isScrollable && <View style={[styles.fill, contentStyle]}>{children}</View>}
      {footer && isScrollable && hasOverflow && <OverflowDivider />}
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: PAGE_MARGIN }
})
