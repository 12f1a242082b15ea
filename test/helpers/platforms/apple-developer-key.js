import { generateEcKeys, writeCredentialFile } from './keys.js'

/** Returns the server `config` for a new key, and the `publicKey` that Apple would keep. */
export function generateAppleDeveloperKey () {
  const { publicKey, privateKeyPem } = generateEcKeys()
  const config = {
    iosBundleId: 'app.takesheet',
    appleTeamId: 'TEAM123456',
    appleKeyId: 'KEY1234567',
    appleKeyPath: writeCredentialFile(privateKeyPem)
  }
  return { config, publicKey }
}
