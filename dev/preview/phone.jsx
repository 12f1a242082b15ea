// The dev entry point of the app: what index.js is on a phone, with browser stand-ins.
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
import { reserveHeldTouches } from './touch-behaviour.js'
import './phone.css'

const parameters = new URLSearchParams(location.search)
const device = createDevice(parameters.get('device'))
const systemUi = createSystemUi()
const { services, controls } = createPreviewServices({ device, systemUi, captureProcessorUrl })

if (parameters.has('signIn')) {
  const session = await requestDevServer('POST', '/sessions', { email: parameters.get('signIn') })
  await services.keychain.writeSecret(SESSION_SECRET_NAME, encodeStoredValue(session))
}
if (parameters.has('link')) controls.openLink(parameters.get('link'))
// A reload keeps the device, and repeats neither the sign-in nor the link.
history.replaceState(null, '', `?device=${device.id}`)

// The preview server may have restarted since it last received this device's settings.
await device.updateSettings({ isLocked: false })

if (device.getSettings().hasLargeText) applyLargeText()
reserveHeldTouches()
createRoot(document.getElementById('system'))
  .render(<SystemOverlay device={device} systemUi={systemUi} />)
createRoot(document.getElementById('app')).render(<App services={services} />)

// Browser tests read `window.phone`, and the panel receives the event.
window.phone = { services, controls }
window.parent.dispatchEvent(new CustomEvent('phonelaunch', { detail: controls }))
