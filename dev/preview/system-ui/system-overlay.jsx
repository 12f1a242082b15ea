import { useSyncExternalStore } from 'react'

import './system-overlay.css'

const CLOCK_TEXT = '9:41'

function StatusBar ({ isOffline }) {
  return (
    <div className='status-bar' data-time={CLOCK_TEXT} aria-hidden>
      <svg width='62' height='14' viewBox='0 0 62 14' fill='currentColor'>
        <g opacity={isOffline ? 0.25 : 1}>
          <path d='M0 9h3v4H0zM5 5h3v8H5zM10 1h3v12h-3z' />
          <path d='m28 13.5-2.6-3.2a4.2 4.2 0 0 1 5.2 0z' />
          <path
            d='M21 4.5a11 11 0 0 1 14 0M23.6 7.9a7 7 0 0 1 8.8 0'
            fill='none' stroke='currentColor' strokeWidth='2'
          />
        </g>
        <rect x='42' y='2' width='17' height='10' rx='2.5' />
        <path d='M60 5h2v4h-2z' />
      </svg>
    </div>
  )
}

function LockScreen ({ onUnlock }) {
  return (
    <div className='lock-screen'>
      <time>{CLOCK_TEXT}</time>
      <button onClick={onUnlock}>Unlock</button>
    </div>
  )
}

function NotificationBanner ({ notification, onDismiss }) {
  function handleOpen () {
    onDismiss()
    notification.onOpen()
  }

  return (
    <div className='notification'>
      <button className='notification-content' onClick={handleOpen}>
        <small>Takesheet</small>
        <strong>{notification.title}</strong>
        <span>{notification.body}</span>
      </button>
      <button className='notification-close' aria-label='Clear' onClick={onDismiss}>×</button>
    </div>
  )
}

function SystemSheet ({ title, text, itemName, actionLabel, onClose }) {
  return (
    <>
      <div className='system-backdrop' onClick={() => onClose(false)} />
      <section className='system-sheet' role='dialog' aria-label={title}>
        <h2>{title}</h2>
        {text && <p>{text}</p>}
        {itemName && <output>{itemName}</output>}
        {actionLabel && (
          <button className='system-action' onClick={() => onClose(true)}>{actionLabel}</button>
        )}
        <button onClick={() => onClose(false)}>Close</button>
      </section>
    </>
  )
}

/** Draws the parts of the screen that belong to the phone's system, over the app. */
export function SystemOverlay ({ device, systemUi }) {
  const { subscribeToSettings, getSettings } = device
  const { sheet, notifications } = useSyncExternalStore(systemUi.subscribe, systemUi.getState)
  const isLocked = useSyncExternalStore(subscribeToSettings, () => getSettings().isLocked)
  const isOffline = useSyncExternalStore(subscribeToSettings, () => getSettings().isOffline)

  return (
    <>
      <div className='system-overlay'>
        {sheet && <SystemSheet {...sheet} />}
        {isLocked && <LockScreen onUnlock={() => device.updateSettings({ isLocked: false })} />}
        <div className='notifications'>
          {notifications.map(notification => (
            <NotificationBanner
              key={notification.id}
              notification={notification}
              onDismiss={() => systemUi.dismissNotification(notification.id)}
            />
          ))}
        </div>
      </div>
      <StatusBar isOffline={isOffline} />
      <div className='home-indicator' />
    </>
  )
}
