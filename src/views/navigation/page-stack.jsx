import { useMemo, useReducer, useRef } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { matchRoutes } from 'react-router-native'
import { NavigationContext, ParentPathContext } from './navigation-context.js'
import { StackPage } from './stack-page.jsx'
import { createStack, getActiveEntries, reduceStack } from './stack-reducer.js'

function matchRoute (routes, path) {
  const matches = matchRoutes(routes, path)
  if (!matches) throw new Error(`No route matches path ${path}`)
  const { route, params } = matches[0]
  return { route, params, path }
}

/** Keys increase upward, so this also holds for an `entry` that is sliding out. */
function getParentPath (activeEntries, entry) {
  return activeEntries.findLast(({ key }) => key < entry.key)?.path
}

function createNavigation (dispatch) {
  function changeStack (action) {
    Keyboard.dismiss()
    dispatch(action)
  }

  return {
    pushPage: path => changeStack({ type: 'push', path }),
    replacePage: path => changeStack({ type: 'replace', path }),
    goBack: () => changeStack({ type: 'pop' }),
    resetStack: paths => changeStack({ type: 'reset', paths })
  }
}

/**
 * Shows a stack of pages from `routes`, a flat table of `{ path, Component, presentation }` whose
 * presentation is 'page' (the default) or 'modal'. Covered pages stay mounted.
 * `renderOverlay({ route, params, path })` describes the top page, and draws above every page.
 */
export function StackNavigator ({ routes, initialPaths = ['/'], renderOverlay }) {
  const [stack, dispatch] = useReducer(reduceStack, initialPaths, createStack)
  const navigation = useMemo(() => createNavigation(dispatch), [])
  const topPageRef = useRef(null)
  const activeEntries = getActiveEntries(stack)
  const topEntry = activeEntries.at(-1)
  const firstVisibleIndex = stack.entries.findLastIndex(entry => entry.status === 'open')

  return (
    <NavigationContext value={navigation}>
      <View onAccessibilityEscape={() => topPageRef.current.requestBack()} style={styles.stack}>
        {stack.entries.map((entry, index) => (
          <ParentPathContext key={entry.key} value={getParentPath(activeEntries, entry)}>
            <StackPage
              ref={entry === topEntry ? topPageRef : null}
              entry={entry}
              routes={routes}
              isModal={matchRoute(routes, entry.path).route.presentation === 'modal'}
              isRoot={entry === activeEntries[0]}
              isFocused={entry === topEntry}
              isHidden={index < firstVisibleIndex}
              dispatch={dispatch}
            />
          </ParentPathContext>
        ))}
        {renderOverlay?.(matchRoute(routes, topEntry.path))}
      </View>
    </NavigationContext>
  )
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' }
})
