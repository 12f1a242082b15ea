import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { ThemeProvider, useStyles } from '#styles/index.js'
import { SheetQueueProvider } from '#views/components/sheets/sheet-queue.jsx'
import { BottomInsetProvider } from './bottom-inset.jsx'
import { CrashScreen } from './crash-screen.jsx'

/** Retry remounts the views; the store and sagas keep running. */
function renderCrashScreen ({ resetErrorBoundary }) {
  return <CrashScreen onRetry={resetErrorBoundary} />
}

function RootView ({ children }) {
  const styles = useStyles(createStyles)
  return <GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>
}

/** Provides what every view needs, apart from services and translations, which go around it. */
export function RootLayout ({ children }) {
  return (
    <ThemeProvider>
      <RootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary fallbackRender={renderCrashScreen}>
            <BottomInsetProvider>
              <SheetQueueProvider>{children}</SheetQueueProvider>
            </BottomInsetProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </RootView>
    </ThemeProvider>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  root: { flex: 1, backgroundColor: colours.background }
})
