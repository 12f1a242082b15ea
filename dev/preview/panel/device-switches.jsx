const LABEL_BY_SETTING = {
  isOffline: 'Offline',
  isStalled: 'Connected, but no traffic',
  isCellular: 'Cellular',
  hasHeadphones: 'Headphones',
  isInCall: 'Phone call',
  isLocked: 'Screen locked',
  isDiskFull: 'Storage full',
  hasLargeText: 'Large text, after restart',
  deniesMicrophone: 'Microphone denied',
  deniesNotifications: 'Notifications denied'
}

export function DeviceSwitches ({ settings, onChange }) {
  return (
    <section>
      <h2>This phone</h2>
      {Object.entries(LABEL_BY_SETTING).map(([name, label]) => (
        <label key={name} className='setting'>
          {label}
          <input
            type='checkbox'
            role='switch'
            checked={settings[name]}
            onChange={event => onChange({ [name]: event.target.checked })}
          />
        </label>
      ))}
    </section>
  )
}
