import { useAutoFocus } from '#views/navigation/focus-scope.jsx'
import { Text } from './text.jsx'

/** The Text that names a page or sheet. A screen reader starts there. */
export function MainHeading (textProps) {
  return <Text ref={useAutoFocus()} accessible role='heading' {...textProps} />
}
