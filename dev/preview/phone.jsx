// The dev entry point of the app: what index.js is on a phone, with browser stand-ins.
import { createRoot } from 'react-dom/client'

import { App } from '#views/app.jsx'

import { createDevice } from './device.js'
import captureProcessorUrl from './services/capture-processor.js?url'
import { createPreviewServices } from './services/index.js'
import { createSystemUi } from './system-ui/store.js'
import { SystemOverlay } from './system-ui/system-overlay.jsx'
import { reserveHeldTouches } from './touch-behaviour.js'
import './phone.css'

const device = createDevice(new URLSearchParams(location.search).get('device'))
const systemUi = createSystemUi()
const { services, controls } = createPreviewServices({ device, systemUi, captureProcessorUrl })

// `link` launches the app once, so a reload must not repeat it.
const launchUrl = new URLSearchParams(location.search).get('link')
if (launchUrl) controls.openLink(launchUrl)
history.replaceState(null, '', `?device=${device.id}`)

// The preview server may have restarted since it last heard this device's settings.
await device.updateSettings({ isLocked: false })

reserveHeldTouches()
createRoot(document.getElementById('system'))
  .render(<SystemOverlay device={device} systemUi={systemUi} />)
createRoot(document.getElementById('app')).render(<App services={services} />)

// Browser tests read `window.phone`, and the panel receives the event.
window.phone = { services, controls }
window.parent.dispatchEvent(new CustomEvent('phonelaunch', { detail: controls }))
