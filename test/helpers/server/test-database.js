import { randomUUID } from 'node:crypto'
import { buildDatabaseUrl, runAdminStatement } from '#dev/database.js'

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase () {
  const databaseName = `takesheet_test_${randomUUID().replaceAll('-', '')}`
  await runAdminStatement(`create database ${databaseName}`)
  return {
    url: buildDatabaseUrl(databaseName),
    dropDatabase: () => runAdminStatement(`drop database ${databaseName} with (force)`)
  }
}
