import {
  ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword
} from 'react-native-keychain'

const SERVICE_NAME = 'app.takesheet.session'
const ACCOUNT_NAME = 'session'

export function createKeychain () {
  return {
    async readSecret () {
      const credentials = await getGenericPassword({ service: SERVICE_NAME })
      return credentials ? credentials.password : null
    },

    async writeSecret (text) {
      const result = await setGenericPassword(ACCOUNT_NAME, text, {
        service: SERVICE_NAME,
        // Uploads continue on a locked phone, and a backup must not carry the session.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
      })
      if (!result) throw new Error(`The keychain refused the secret of service ${SERVICE_NAME}`)
    },

    async removeSecret () {
      await resetGenericPassword({ service: SERVICE_NAME })
    }
  }
}
