import { useEffect } from 'react'
import { useIsFocused } from '#views/navigation/navigation-context.js'
import { useServices } from './use-services.js'

/** Has the screen reader speak each non-empty `message`, once the caller's page is on top. */
export function useAnnouncement (message) {
  const { screenReader } = useServices()
  const isFocused = useIsFocused()

  useEffect(() => {
    if (message && isFocused) screenReader.announceMessage(message)
  }, [isFocused, message, screenReader])
}
