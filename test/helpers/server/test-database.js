// While a test database exists, the temporary directory has an empty marker file of the same name.
import { randomUUID } from 'node:crypto'
import { readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import { buildDatabaseUrl, runAdminStatement } from '#dev/database.js'

const NAME_PREFIX = 'takesheet_test_'

async function dropDatabase (markerPath) {
  await runAdminStatement(`drop database if exists ${basename(markerPath)} with (force)`)
  await rm(markerPath)
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase () {
  const databaseName = NAME_PREFIX + randomUUID().replaceAll('-', '')
  const markerPath = join(tmpdir(), databaseName)
  await writeFile(markerPath, '')
  await runAdminStatement(`create database ${databaseName}`)
  return { url: buildDatabaseUrl(databaseName), dropDatabase: () => dropDatabase(markerPath) }
}

/** Drops the databases of the failed or killed processes that used `temporaryDirectory`. */
export async function dropRemainingDatabases (temporaryDirectory) {
  for (const fileName of await readdir(temporaryDirectory)) {
    if (fileName.startsWith(NAME_PREFIX)) await dropDatabase(join(temporaryDirectory, fileName))
  }
}
