// Files shared into the app are staged outside any account, until a signed-in user takes them.
import { compareStrings } from '@takesheet/common/text.js'

import { decodeStoredValue, encodeStoredValue } from '#core/storage/index.js'
import { createId } from '#core/utils/create-id.js'

const STAGING_DIRECTORY = 'staged-files'
const KEY_PREFIX = 'stagedFiles/'

/** Returns `[{ key, path, fileName, createdAt }]`, where `key` is the entry's storage key. */
export async function listStagedFiles ({ keyValueStorage }) {
  const keys = (await keyValueStorage.listKeys()).filter(key => key.startsWith(KEY_PREFIX))
  const files = await Promise.all(keys.map(async key =>
    decodeStoredValue(await keyValueStorage.readValue(key), key)
  ))
  return files
    .filter(Boolean)
    .sort((first, second) => compareStrings(first.fileName, second.fileName))
}

export async function stageSharedFiles ({ incomingShares, keyValueStorage }) {
  for (const file of await incomingShares.collectFiles(STAGING_DIRECTORY)) {
    const key = KEY_PREFIX + createId()
    await keyValueStorage.writeValue(key, encodeStoredValue({ ...file, key }))
  }
}

/** A copy without an entry was interrupted and may be truncated. Its original still exists. */
export async function removeInterruptedCopies (services) {
  const stagedPaths = (await listStagedFiles(services)).map(file => file.path)
  for (const { name } of await services.fileSystem.listFiles(STAGING_DIRECTORY)) {
    const path = `${STAGING_DIRECTORY}/${name}`
    if (!stagedPaths.includes(path)) await services.fileSystem.removePath(path)
  }
}
