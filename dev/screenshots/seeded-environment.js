import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import path from 'node:path'

import { buildDatabaseUrl, runAdminStatement } from '#dev/database.js'
import { PROJECT_DIRECTORY } from '#dev/environment.js'

const MEDIA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data/screenshots')

/**
 * Returns the server variables of a database that this checkout keeps between runs, so that it is
 * seeded once. Removing MEDIA_DIRECTORY starts it over.
 */
export async function prepareEnvironment () {
  const checkoutHash = createHash('sha256').update(PROJECT_DIRECTORY).digest('hex').slice(0, 8)
  const databaseName = `takesheet_screenshots_${checkoutHash}`
  if (!existsSync(MEDIA_DIRECTORY)) {
    await runAdminStatement(`drop database if exists ${databaseName} with (force)`)
    await runAdminStatement(`create database ${databaseName}`)
  }
  return { DATABASE_URL: buildDatabaseUrl(databaseName), MEDIA_DIRECTORY }
}
