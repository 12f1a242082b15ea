import { createRoot } from 'react-dom/client'

import { SESSION_SECRET_NAME } from '#core/session/secrets.js'
import { encodeStoredValue } from '#core/storage/index.js'
import { App } from '#views/app.jsx'

import { createDevice } from './device.js'
import { applyLargeText } from './large-text.js'
import { requestDevServer } from './request-dev-server.js'
import captureProcessorUrl from './services/capture-processor.js?url'
import { createPreviewServices } from './services/index.js'
import { createSystemUi } from './system-ui/store.js'
import { SystemOverlay } from './system-ui/system-overlay.jsx'

/**
 * Renders the app on the phone `deviceId`, signed in as `email` and opened by `link` if they are
 * given. After `stopPhone`, the page can launch another phone.
 */
export async function launchPhone ({ deviceId, email, link }) {
  const device = createDevice(deviceId)
  const systemUi = createSystemUi()
  const { services, controls, stopServices } =
    createPreviewServices({ device, systemUi, captureProcessorUrl })

  if (email) {
    const session = await requestDevServer('POST', '/sessions', { email })
    await services.keychain.writeSecret(SESSION_SECRET_NAME, encodeStoredValue(session))
  }
  if (link) controls.openLink(link)
  // A reload keeps the device, and repeats neither the sign-in nor the link.
  history.replaceState(null, '', `?device=${deviceId}`)

  // The preview server may have restarted since it last received this device's settings.
  await device.updateSettings({ isLocked: false })

  if (device.getSettings().hasLargeText) applyLargeText()
  const systemRoot = createRoot(document.getElementById('system'))
  const appRoot = createRoot(document.getElementById('app'))
  systemRoot.render(<SystemOverlay device={device} systemUi={systemUi} />)
  appRoot.render(<App services={services} />)

  function stopPhone () {
    appRoot.unmount()
    systemRoot.unmount()
    return stopServices()
  }

  // Browser tests read `window.phone`, and the panel receives the event.
  window.phone = { services, controls, stopPhone }
  window.parent.dispatchEvent(new CustomEvent('phonelaunch', { detail: controls }))
}
