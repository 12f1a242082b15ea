import { useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { Provider, useDispatch, useSelector } from 'react-redux'

import { retryRequests, selectIsStorageUnreadable } from '#core/device/index.js'
import { selectUser } from '#core/profile/index.js'
import { selectSessionStatus } from '#core/session/index.js'
import { createAppStore } from '#core/store.js'

import { AppOverlay } from './components/app/app-overlay.jsx'
import { ToastHost } from './components/app/toast-host.jsx'
import { ServicesProvider } from './hooks/use-services.js'
import { CrashScreen, RootLayout } from './layouts/index.js'
import { StackNavigator } from './navigation/index.js'
import { displayNameRoutes, routes, signInRoutes } from './routes.js'

function renderAppOverlay ({ route, params }) {
  return <AppOverlay route={route} params={params} />
}

function renderToastHost () {
  return <ToastHost />
}

/** The keys remount the pages when the account changes. */
function SessionPages () {
  const dispatch = useDispatch()
  const isStorageUnreadable = useSelector(selectIsStorageUnreadable)
  const sessionStatus = useSelector(selectSessionStatus)
  const hasDisplayName = useSelector(state => Boolean(selectUser(state)?.displayName))

  if (isStorageUnreadable) return <CrashScreen onRetry={() => dispatch(retryRequests())} />
  if (sessionStatus === 'loading') return null
  if (sessionStatus === 'signedOut') {
    return <StackNavigator key='signIn' routes={signInRoutes} renderOverlay={renderToastHost} />
  }
  if (!hasDisplayName) {
    return <StackNavigator key='name' routes={displayNameRoutes} renderOverlay={renderToastHost} />
  }
  return <StackNavigator key='account' routes={routes} renderOverlay={renderAppOverlay} />
}

/** `services` holds everything that needs a phone; see src/services/index.js. */
export function App ({ services }) {
  const [{ store, i18n, startSagas }] = useState(() => createAppStore(services))
  const { StreamPlayerHost } = services.components

  useEffect(() => startSagas(), [startSagas])

  return (
    <Provider store={store}>
      <ServicesProvider services={services}>
        <I18nextProvider i18n={i18n}>
          <RootLayout><SessionPages /></RootLayout>
          <StreamPlayerHost />
        </I18nextProvider>
      </ServicesProvider>
    </Provider>
  )
}
