// The dev entry point of the app: what index.js is on a phone, with browser stand-ins.
import { launchPhone } from './launch-phone.jsx'
import { reserveHeldTouches } from './touch-behaviour.js'
import './phone.css'

const { device: deviceId, signIn: email, link } =
  Object.fromEntries(new URLSearchParams(location.search))

reserveHeldTouches()
// Browser tests load the page without a device, and launch one phone after another in it.
window.launchPhone = launchPhone
if (deviceId) await launchPhone({ deviceId, email, link })
