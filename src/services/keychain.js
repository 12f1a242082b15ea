import {
  ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword
} from 'react-native-keychain'

const SERVICE_PREFIX = 'app.takesheet.'

export function createKeychain () {
  return {
    async readSecret (name) {
      const credentials = await getGenericPassword({ service: SERVICE_PREFIX + name })
      return credentials ? credentials.password : null
    },

    async writeSecret (name, text) {
      const isStored = await setGenericPassword(name, text, {
        service: SERVICE_PREFIX + name,
        // Uploads continue on a locked phone, and a backup must not carry the session.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
      })
      if (!isStored) throw new Error(`setGenericPassword failed for secret ${name}`)
    },

    async removeSecret (name) {
      await resetGenericPassword({ service: SERVICE_PREFIX + name })
    }
  }
}
