import { memo, useImperativeHandle, useMemo } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { createPath, Router, useRoutes } from 'react-router-native'
import { useStyles } from '#styles/index.js'
import { EdgeSwipeRegion } from './edge-swipe-region.jsx'
import { FocusScope } from './focus-scope.jsx'
import {
  BackInterceptorContext,
  FocusContext,
  PageSwipeContext,
  useNavigation
} from './navigation-context.js'
import { useBackRequest } from './use-back-request.js'
import { usePageTransition } from './use-page-transition.js'

function MatchedRoute ({ routes }) {
  return useRoutes(routes)
}

// Each page has its own router, so that a covered page keeps its location and params.
const PageRouter = memo(function PageRouter ({ routes, path }) {
  const { pushPage, replacePage, goBack } = useNavigation()
  const routerNavigator = useMemo(() => ({
    createHref: createPath,
    push: location => pushPage(createPath(location)),
    replace: location => replacePage(createPath(location)),
    go: goBack
  }), [pushPage, replacePage, goBack])

  return (
    <Router location={path} navigator={routerNavigator}>
      <MatchedRoute routes={routes} />
    </Router>
  )
})

/** `ref` receives `requestBack()`, for VoiceOver's escape gesture. */
export function StackPage ({ ref, entry, routes, isModal, isRoot, isFocused, isHidden, dispatch }) {
  const styles = useStyles(createStyles)
  const { goBack } = useNavigation()
  const { offset, pageStyle, scrimStyle } = usePageTransition({ entry, isModal, dispatch })
  const { addInterceptor, requestBack, isIntercepted } = useBackRequest({ isFocused, isRoot })
  const { key, path, status } = entry
  // Ignoring touches during a transition keeps a double press from reaching the next page.
  const isInteractive = isFocused && status !== 'opening'
  const canSwipe = isInteractive && !isRoot && !isIntercepted

  useImperativeHandle(ref, () => ({ requestBack }), [requestBack])

  const pageSwipe = useMemo(() => ({
    offset,
    isEnabled: canSwipe,
    onStart: () => dispatch({ type: 'startSwipe', key }),
    onRelease: isDismissed => isDismissed ? goBack() : dispatch({ type: 'cancelSwipe', key })
  }), [canSwipe, dispatch, goBack, key, offset])

  return (
    <View
      testID={isHidden ? 'hidden-page' : 'page'}
      // In a flattened view, a change of `aria-hidden` would reattach the children.
      collapsable={false}
      aria-hidden={!isFocused}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <Animated.View
        testID={isFocused ? 'focused-page' : undefined}
        style={[styles.page, pageStyle]}
      >
        <FocusContext value={isFocused}>
          <BackInterceptorContext value={addInterceptor}>
            <PageSwipeContext value={pageSwipe}>
              <FocusScope isActive={isInteractive}>
                <PageRouter routes={routes} path={path} />
              </FocusScope>
              {/* Android's own edge swipe arrives as a back button press. */}
              {Platform.OS !== 'android' && !isModal && !isRoot && <EdgeSwipeRegion />}
            </PageSwipeContext>
          </BackInterceptorContext>
        </FocusContext>
      </Animated.View>
      {!isInteractive && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  // `display: 'none'` would collapse the layout, and lists would lose their scroll position.
  hidden: { opacity: 0, pointerEvents: 'none' },
  scrim: { backgroundColor: colours.scrim },
  page: { flex: 1, backgroundColor: colours.background }
})
