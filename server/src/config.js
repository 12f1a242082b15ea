import { availableParallelism } from 'node:os'
import { resolve } from 'node:path'
import { envSchema } from 'env-schema'
import { convertToCamelCase } from './database/identifiers.js'

const MIN_SIGNING_SECRET_LENGTH = 32
const SHA256_FINGERPRINT = '[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}'

const text = { type: 'string' }
const port = { type: 'integer', minimum: 0, maximum: 65_535 }
const origin = { type: 'string', pattern: '^https?://[^/?#\\s]+/?$' }
const httpsUrl = { type: 'string', pattern: '^https://\\S+$' }

const environmentSchema = {
  type: 'object',
  required: [
    'DATABASE_URL', 'PUBLIC_URL', 'MEDIA_DIRECTORY', 'SMTP_URL', 'MAIL_FROM', 'SIGNING_SECRET'
  ],
  properties: {
    DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
    // Start-up holds a lock on one connection while it migrates on another.
    DATABASE_POOL_SIZE: { type: 'integer', minimum: 2, default: 10 },
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: { ...port, default: 3000 },
    PUBLIC_URL: origin,
    MEDIA_DIRECTORY: text,
    SMTP_URL: { type: 'string', pattern: '^smtps?://' },
    MAIL_FROM: text,
    SIGNING_SECRET: { type: 'string', minLength: MIN_SIGNING_SECRET_LENGTH },
    // Patterns, because Ajv's message for an enum does not list the allowed values.
    SERVER_ROLE: { type: 'string', pattern: '^(api|worker|all)$', default: 'all' },
    // Half of the cores, so that conversions leave the rest to the API and the database.
    CONVERSION_CONCURRENCY: {
      type: 'integer', minimum: 1, default: Math.ceil(availableParallelism() / 2)
    },
    TRUSTED_PROXIES: text,
    METRICS_HOST: { type: 'string', default: '127.0.0.1' },
    METRICS_PORT: port,
    LOG_LEVEL: { type: 'string', pattern: '^(debug|info|warn|error|silent)$', default: 'info' },

    OPERATOR_EMAIL: text,
    IOS_BUNDLE_ID: { type: 'string', default: 'app.takesheet' },
    ANDROID_PACKAGE_NAME: { type: 'string', default: 'app.takesheet' },
    APPLE_TEAM_ID: text,
    APPLE_KEY_ID: text,
    APPLE_KEY_PATH: text,
    APPLE_ROOT_CERTIFICATE_PATH: text,
    APP_STORE_ISSUER_ID: text,
    APP_STORE_KEY_ID: text,
    APP_STORE_KEY_PATH: text,
    APP_STORE_APP_ID: { type: 'integer' },
    GOOGLE_WEB_CLIENT_ID: text,
    GOOGLE_SERVICE_ACCOUNT_PATH: text,

    ALTERNATE_LINK_URL: origin,
    APP_STORE_URL: httpsUrl,
    PLAY_STORE_URL: httpsUrl,
    ANDROID_CERTIFICATE_FINGERPRINTS: {
      type: 'string', pattern: `^${SHA256_FINGERPRINT}(, *${SHA256_FINGERPRINT})*$`
    }
  }
}

/**
 * Validates the variables in `environment` and returns them under camelCase names, such as
 * `databaseUrl`. An empty variable counts as unset.
 */
export function loadConfig (environment) {
  const data = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''))
  const variables = envSchema({ schema: environmentSchema, data, env: false })
  const config = Object.fromEntries(Object.entries(variables).map(
    ([name, value]) => [convertToCamelCase(name.toLowerCase()), value]
  ))
  return {
    ...config,
    publicUrl: new URL(config.publicUrl).origin,
    mediaDirectory: resolve(config.mediaDirectory)
  }
}
