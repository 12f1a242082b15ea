import { useEffect, useState } from 'react'

import { requestDevServer } from '../request-dev-server.js'
import { Inbox } from './inbox.jsx'
import { PhoneColumn } from './phone-column.jsx'
import { TestLogins } from './test-logins.jsx'

async function signInIfSignedOut (controls, email) {
  if (await controls.hasSession()) return
  const { url } = await requestDevServer('POST', '/sign-in-links', { email })
  controls.openLink(url)
}

/** Returns the controls of the app in the frame, which are new after each launch. */
function usePhoneControls (signInEmail) {
  const [controls, setControls] = useState(null)

  useEffect(() => {
    const listeners = new AbortController()
    const { signal } = listeners
    window.addEventListener('phonelaunch', event => setControls(event.detail), { signal })
    if (signInEmail) {
      const handleFirstLaunch = event => signInIfSignedOut(event.detail, signInEmail)
      window.addEventListener('phonelaunch', handleFirstLaunch, { signal, once: true })
    }
    return () => listeners.abort()
  }, [signInEmail])

  return controls
}

export function Preview ({ deviceId, signInEmail }) {
  const controls = usePhoneControls(signInEmail)
  const [isPanelOpen, setPanelOpen] = useState(false)

  return (
    <main data-panel-open={isPanelOpen}>
      <iframe title='Phone' src={`/phone.html?device=${deviceId}`} />
      <button
        className='panel-toggle'
        aria-expanded={isPanelOpen}
        onClick={() => setPanelOpen(!isPanelOpen)}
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
