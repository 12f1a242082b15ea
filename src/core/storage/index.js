export { createAccountStorage } from './account-storage.js'
export { getAccountPaths } from './paths.js'
export { decodeStoredValue, encodeStoredValue } from './stored-value.js'
