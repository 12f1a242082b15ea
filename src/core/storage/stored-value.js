const FORMAT_VERSION = 1

export const TEMPORARY_FILE_EXTENSION = '.partial'

export function encodeStoredValue (value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value })
}

/** Returns null for missing or corrupt `text`, so that one bad record does not affect the rest. */
export function decodeStoredValue (text, location) {
  if (text === null) return null
  try {
    return JSON.parse(text).value ?? null
  } catch (error) {
    console.warn(`ignoring the corrupt value at ${location}: ${error.name}`)
    return null
  }
}

export async function readStoredFile (fileSystem, path) {
  if (!await fileSystem.statFile(path)) return null
  try {
    return decodeStoredValue(await fileSystem.readText(path), path)
  } catch (error) {
    console.warn(`ignoring the unreadable file ${path}: ${error.message}`)
    return null
  }
}

let temporaryFileCount = 0

export async function writeStoredFile (fileSystem, path, value) {
  const temporaryPath = `${path}.${temporaryFileCount++}${TEMPORARY_FILE_EXTENSION}`
  await fileSystem.writeText(temporaryPath, encodeStoredValue(value))
  await fileSystem.moveFile(temporaryPath, path)
}

/** An empty list has no file. The app works without a cache, so a failure is only logged. */
export async function writeCachedList (fileSystem, path, list) {
  try {
    if (list.length === 0) await fileSystem.removePath(path)
    else await writeStoredFile(fileSystem, path, list)
  } catch (error) {
    console.warn(`writing ${path} failed: ${error.message}`)
  }
}
