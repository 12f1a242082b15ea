import { useEffect, useState } from 'react'

import { readDeviceSettings } from '../device-settings.js'
import { DeviceSwitches } from './device-switches.jsx'
import { IncomingContent } from './incoming-content.jsx'
import { StoreControls } from './store-controls.jsx'

export function PhoneColumn ({ deviceId, controls }) {
  const [settings, setSettings] = useState(() => readDeviceSettings(deviceId))

  // The phone changes settings too, such as when its screen is unlocked.
  useEffect(() => {
    const handleStorage = () => setSettings(readDeviceSettings(deviceId))
    window.addEventListener('storage', handleStorage)
    return () => window.removeEventListener('storage', handleStorage)
  }, [deviceId])

  function handleChange (changes) {
    setSettings({ ...settings, ...changes })
    controls.updateSettings(changes)
  }

  return (
    <div className='column'>
      <DeviceSwitches settings={settings} onChange={handleChange} />
      <IncomingContent controls={controls} />
      <StoreControls
        outcome={settings.purchaseOutcome}
        onChange={handleChange}
        onApprove={() => controls.approvePendingPurchases()}
      />
    </div>
  )
}
