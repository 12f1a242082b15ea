import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { Text } from './text.jsx'

/** Shows and announces `message` beside the control that failed. Renders nothing without one. */
export function ErrorText ({ message, ...textProps }) {
  useAnnouncement(message)
  if (!message) return null
  return <Text role='alert' variant='detail' colour='danger' {...textProps}>{message}</Text>
}
