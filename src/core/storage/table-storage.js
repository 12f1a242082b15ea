// Stores a table of the Redux state with one key or one file for each entry.
import {
  decodeStoredValue, encodeStoredValue, readStoredFile, writeStoredFile
} from './stored-value.js'

const FILE_EXTENSION = '.json'

function createTableStorage ({ listIds, readEntry, writeEntry, removeEntry }) {
  const storedEntries = new Map()

  /** Returns the stored table, without the entries that are corrupt or fail `isValidEntry`. */
  async function readTable (isValidEntry) {
    const ids = await listIds()
    const entries = await Promise.all(ids.map(readEntry))
    ids.forEach((id, index) => storedEntries.set(id, entries[index]))
    const validEntries = [...storedEntries].filter(([, entry]) => entry && isValidEntry(entry))
    return Object.fromEntries(validEntries)
  }

  async function writeChangedEntries (table) {
    for (const id in table) {
      if (storedEntries.get(id) === table[id]) continue
      await writeEntry(id, table[id])
      storedEntries.set(id, table[id])
    }
  }

  async function removeMissingEntries (table) {
    for (const id of storedEntries.keys()) {
      if (table[id]) continue
      await removeEntry(id)
      storedEntries.delete(id)
    }
  }

  return { readTable, writeChangedEntries, removeMissingEntries }
}

export function createKeyValueTableStorage (keyValueStorage, keyPrefix) {
  return createTableStorage({
    async listIds () {
      const keys = await keyValueStorage.listKeys()
      return keys.filter(key => key.startsWith(keyPrefix)).map(key => key.slice(keyPrefix.length))
    },
    async readEntry (id) {
      return decodeStoredValue(await keyValueStorage.readValue(keyPrefix + id), keyPrefix + id)
    },
    writeEntry: (id, entry) => keyValueStorage.writeValue(keyPrefix + id, encodeStoredValue(entry)),
    removeEntry: id => keyValueStorage.removeValue(keyPrefix + id)
  })
}

export function createFileTableStorage (fileSystem, directory) {
  function getPath (id) {
    return `${directory}/${id}${FILE_EXTENSION}`
  }

  return createTableStorage({
    async listIds () {
      const files = await fileSystem.listFiles(directory)
      return files
        .filter(file => file.name.endsWith(FILE_EXTENSION))
        .map(file => file.name.slice(0, -FILE_EXTENSION.length))
    },
    readEntry: id => readStoredFile(fileSystem, getPath(id)),
    writeEntry: (id, entry) => writeStoredFile(fileSystem, getPath(id), entry),
    removeEntry: id => fileSystem.removePath(getPath(id))
  })
}
