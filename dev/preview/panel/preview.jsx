import { useEffect, useState } from 'react'

import { Inbox } from './inbox.jsx'
import { PhoneColumn } from './phone-column.jsx'
import { TestLogins } from './test-logins.jsx'

/** Returns the controls of the app in the frame, which are new after each launch. */
function usePhoneControls () {
  const [controls, setControls] = useState(null)

  useEffect(() => {
    const handleLaunch = event => setControls(event.detail)
    window.addEventListener('phonelaunch', handleLaunch)
    return () => window.removeEventListener('phonelaunch', handleLaunch)
  }, [])

  return controls
}

export function Preview ({ deviceId, signInEmail }) {
  const controls = usePhoneControls()
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  const query = new URLSearchParams({ device: deviceId })
  if (signInEmail) query.set('signIn', signInEmail)

  return (
    <main data-panel-open={isPanelOpen}>
      <iframe title='Phone' src={`/phone.html?${query}`} />
      <button
        className='panel-toggle'
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        {isPanelOpen ? 'Close panel' : 'Dev panel'}
      </button>
      <aside>
        <header>
          <h1>Takesheet</h1>
          <p>Preview on <b>{deviceId}</b></p>
          <button disabled={!controls} onClick={() => controls.restartApp()}>Restart app</button>
        </header>
        {controls && (
          <>
            <div className='column'>
              <TestLogins deviceId={deviceId} />
              <Inbox onOpenLink={url => controls.openLink(url)} />
            </div>
            <PhoneColumn deviceId={deviceId} controls={controls} />
          </>
        )}
      </aside>
    </main>
  )
}
