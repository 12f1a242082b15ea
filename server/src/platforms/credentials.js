// Reads the operator's Apple and Google credentials. Each function returns null when the feature
// is not configured, and throws at start-up when it is configured in part.
import { createPrivateKey } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { convertToCamelCase } from '../database/identifiers.js'

function requireVariables (config, enablingName, requiredNames) {
  const missingNames = requiredNames.filter(name => !config[convertToCamelCase(name.toLowerCase())])
  if (missingNames.length > 0) {
    throw new Error(`${enablingName} is set, so ${missingNames.join(', ')} must be set too`)
  }
}

function readPrivateKeyPem (path) {
  return createPrivateKey(readFileSync(path)).export({ type: 'pkcs8', format: 'pem' })
}

/** One developer account key serves both APNs and Sign in with Apple. */
export function readAppleCredentials (config) {
  if (!config.appleKeyPath) return null
  requireVariables(config, 'APPLE_KEY_PATH', ['APPLE_KEY_ID', 'APPLE_TEAM_ID'])
  return {
    bundleId: config.iosBundleId,
    teamId: config.appleTeamId,
    keyId: config.appleKeyId,
    privateKeyPem: readPrivateKeyPem(config.appleKeyPath)
  }
}

export function readAppStoreCredentials (config) {
  if (!config.appStoreKeyPath) return null
  requireVariables(config, 'APP_STORE_KEY_PATH', [
    'APP_STORE_KEY_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_APP_ID', 'APPLE_ROOT_CERTIFICATE_PATH'
  ])
  return {
    bundleId: config.iosBundleId,
    appId: config.appStoreAppId,
    issuerId: config.appStoreIssuerId,
    keyId: config.appStoreKeyId,
    privateKeyPem: readPrivateKeyPem(config.appStoreKeyPath),
    rootCertificate: readFileSync(config.appleRootCertificatePath)
  }
}

/** One service account serves both FCM and the Play Developer API. */
export function readGoogleServiceAccount (config) {
  if (!config.googleServiceAccountPath) return null
  const keyFile = JSON.parse(readFileSync(config.googleServiceAccountPath, 'utf8'))
  return {
    projectId: keyFile.project_id,
    email: keyFile.client_email,
    privateKey: createPrivateKey(keyFile.private_key),
    tokenUrl: keyFile.token_uri
  }
}
