import { setTimeout as waitForRealTimeout } from 'node:timers/promises'
import { act, render } from '@testing-library/react-native'
import { createInstance } from 'i18next'
import { I18nextProvider } from 'react-i18next'
import { Platform, View } from 'react-native'
import { I18N_OPTIONS } from '@takesheet/common/i18n.js'
import { createFakeServices } from '#test/helpers/services/index.js'
import { ServicesProvider } from '#views/hooks/use-services.js'
import { RootLayout } from '#views/layouts/index.js'

const TIME_STEP_MS = 50
const SETTLE_DURATION_MS = 1000

// On import, Reanimated prepares its frame callbacks on a real timer, which fake timers never run.
beforeAll(() => waitForRealTimeout(0))

/** Renders a presentational `element` in English, with fake services and no store. */
export function renderView (element) {
  const services = createFakeServices({ platform: Platform.OS })
  services.components = { ...services.components, LinearGradient: View }
  const i18n = createInstance({ ...I18N_OPTIONS, lng: 'en' })
  i18n.init()

  function Providers ({ children }) {
    return (
      <ServicesProvider services={services}>
        <I18nextProvider i18n={i18n}><RootLayout>{children}</RootLayout></I18nextProvider>
      </ServicesProvider>
    )
  }

  return render(element, { wrapper: Providers })
}

/** Advances Jest's fake timers in steps, so that React renders between them. */
export async function advanceTime (durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(async () => jest.advanceTimersByTime(TIME_STEP_MS))
  }
}

export function finishAnimations () {
  return advanceTime(SETTLE_DURATION_MS)
}
