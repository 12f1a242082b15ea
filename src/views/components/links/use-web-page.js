import { useTranslation } from 'react-i18next'

import { useServices } from '#views/hooks/use-services.js'

/** Returns a function that opens the server's page at `path` in the app's language. */
export function useWebPage () {
  const { i18n } = useTranslation()
  const { links, serverUrl } = useServices()
  return path => links.openUrl(`${serverUrl}${path}?language=${i18n.language}`)
}
