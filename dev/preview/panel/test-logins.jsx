import { getAvatarColour } from '@takesheet/common/cover-art.js'

import { TEST_LOGINS } from '#dev/seed/test-logins.js'

function LoginRow ({ login: { id, email, displayName, description }, deviceId }) {
  const [loginDeviceId] = email.split('@')
  const href = `/?${new URLSearchParams({ device: loginDeviceId, signIn: email })}`

  return (
    <li className='login' aria-current={loginDeviceId === deviceId}>
      <a href={href}>
        <span className='avatar' aria-hidden style={{ background: getAvatarColour(id) }}>
          {displayName[0]}
        </span>
        <span><b>{displayName}</b><small>{description}</small></span>
      </a>
      <a
        href={href}
        target='_blank'
        rel='noreferrer'
        title='Open in a new window'
        aria-label={`Open ${email} in a new window`}
      >
        ↗
      </a>
    </li>
  )
}

/** Each login has a phone of its own. */
export function TestLogins ({ deviceId }) {
  return (
    <section>
      <h2>Test logins</h2>
      <ul>
        {TEST_LOGINS.map(login => <LoginRow key={login.email} login={login} deviceId={deviceId} />)}
      </ul>
      <p className='note'>
        Click a name to sign in. ↗ opens a bandmate’s phone in another window.
      </p>
    </section>
  )
}
