import { useEffect, useState } from 'react'

import { SECOND_MS } from '@takesheet/common/time.js'

import { requestDevServer } from '../request-dev-server.js'

const POLL_INTERVAL_MS = SECOND_MS
const SIGN_IN_URL_PATTERN = /https?:\/\/\S+\/sign-in\/\S+/

function useInbox () {
  const [inbox, setInbox] = useState({ emails: [] })

  useEffect(() => {
    function refreshInbox () {
      requestDevServer('GET', '/emails').then(setInbox, error => setInbox({ emails: [], error }))
    }

    refreshInbox()
    const timer = setInterval(refreshInbox, POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])

  return inbox
}

function EmailRow ({ email: { recipients, subject, text }, onOpenLink }) {
  const signInUrl = text.match(SIGN_IN_URL_PATTERN)?.[0]

  return (
    <li className='email'>
      <details>
        <summary><b>{subject}</b><small>{recipients.join(', ')}</small></summary>
        <pre>{text}</pre>
      </details>
      {signInUrl && <button onClick={() => onOpenLink(signInUrl)}>Open link</button>}
    </li>
  )
}

export function Inbox ({ onOpenLink }) {
  const { emails, error } = useInbox()
  const emptyText = error
    ? 'The dev server is not responding. Run npm run dev again.'
    : 'No email yet. Sign in on the phone with any address, and its link arrives here.'

  return (
    <section>
      <h2>Inbox</h2>
      {emails.length === 0 && <p className='note'>{emptyText}</p>}
      <ul>
        {emails
          .map((email, index) => <EmailRow key={index} email={email} onOpenLink={onOpenLink} />)
          .reverse()}
      </ul>
    </section>
  )
}
