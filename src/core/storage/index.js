export { createAccountStorage } from './account-storage.js'
export { CACHE_DIRECTORY, getAccountPaths } from './paths.js'
export {
  decodeStoredValue, encodeStoredValue, readStoredFile, writeCachedList, writeStoredFile
} from './stored-value.js'
