import { useDispatch } from 'react-redux'

import { updateProfile } from '#core/profile/index.js'
import { SwitchRow } from '#views/components/index.js'

/** A SwitchRow for the boolean `field` of `user`. */
export function ProfileSwitch ({ user, field, label }) {
  const dispatch = useDispatch()
  return (
    <SwitchRow
      label={label}
      isOn={user[field]}
      onChange={isOn => dispatch(updateProfile({ changes: { [field]: isOn } }))}
    />
  )
}
