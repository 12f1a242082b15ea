import { Switch } from '../fields/switch.jsx'
import { MenuRow } from './menu-row.jsx'

/** A MenuRow that toggles a switch, and calls `onChange` with the new state. */
export function SwitchRow ({ isOn, onChange, ...rowProps }) {
  return (
    <MenuRow
      isRepeatable
      role='switch'
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<Switch isOn={isOn} />}
      {...rowProps}
    />
  )
}
