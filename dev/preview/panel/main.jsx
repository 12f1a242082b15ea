import { createRoot } from 'react-dom/client'

import { DARK_COLOURS, LIGHT_COLOURS } from '@takesheet/common/palette.js'

import { claimDeviceId } from './device-id.js'
import { Preview } from './preview.jsx'
import './panel.css'

for (const [role, lightColour] of Object.entries(LIGHT_COLOURS)) {
  document.body.style.setProperty(`--${role}`, `light-dark(${lightColour}, ${DARK_COLOURS[role]})`)
}

const parameters = new URLSearchParams(location.search)
const deviceId = await claimDeviceId(parameters.get('device'))
// A reload keeps the device, and does not repeat the sign-in.
history.replaceState(null, '', `?device=${deviceId}`)

createRoot(document.getElementById('preview'))
  .render(<Preview deviceId={deviceId} signInEmail={parameters.get('signIn')} />)
