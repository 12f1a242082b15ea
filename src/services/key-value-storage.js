import { createAsyncStorage } from '@react-native-async-storage/async-storage'

export function createKeyValueStorage () {
  // A named storage is SQLite on both platforms, so each write is a transaction.
  const storage = createAsyncStorage('takesheet')

  return {
    readValue: key => storage.getItem(key),
    writeValue: (key, text) => storage.setItem(key, text),
    removeValue: key => storage.removeItem(key),
    listKeys: () => storage.getAllKeys()
  }
}
