import { NativeModules } from 'react-native'

/** The server of release builds. It must equal that server's PUBLIC_URL. */
export const RELEASE_SERVER_URL = 'https://takesheet.example'

/** The PORT of `npm run dev`. */
const DEVELOPMENT_SERVER_PORT = 3000

/** A debug build uses the machine that Metro serves its bundle from. */
export function getServerUrl () {
  if (!__DEV__) return RELEASE_SERVER_URL
  const { scriptURL } = NativeModules.SourceCode.getConstants()
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_SERVER_PORT}`
}
