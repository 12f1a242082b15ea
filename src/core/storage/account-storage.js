import { CACHE_DIRECTORY, getAccountPaths } from './paths.js'
import { createFileTableStorage, createKeyValueTableStorage } from './table-storage.js'
import { createTakeStorage } from './take-storage.js'

/** Everything that one user has stored on this device. */
export function createAccountStorage ({ fileSystem, keyValueStorage }, userId) {
  const paths = getAccountPaths(userId)
  const createTable = name => createKeyValueTableStorage(keyValueStorage, paths.keyPrefix + name)
  const mutations = createTable('mutations/')
  const uploads = createTable('uploads/')
  const returnedComments = createTable('returned-comments/')
  const commentDrafts = createTable('comment-drafts/')
  const albums = createFileTableStorage(fileSystem, paths.albumDirectory)
  const takes = createTakeStorage(fileSystem, paths.takeDirectory)
  let lastSave = Promise.resolve()

  // Unsent work is written first and removed last. If the app is killed in between, a confirmed
  // edit is still in the queue, or already in its album.
  async function writeTables (tables) {
    await mutations.writeChangedEntries(tables.mutations)
    await uploads.writeChangedEntries(tables.uploads)
    await returnedComments.writeChangedEntries(tables.returnedComments)
    await commentDrafts.writeChangedEntries(tables.commentDrafts)
    await albums.removeMissingEntries(tables.albums)
    await albums.writeChangedEntries(tables.albums).catch(error => {
      console.warn(`writing to ${paths.albumDirectory} failed: ${error.message}`)
    })
    await commentDrafts.removeMissingEntries(tables.commentDrafts)
    await uploads.removeMissingEntries(tables.uploads)
    await mutations.removeMissingEntries(tables.mutations)
    await returnedComments.removeMissingEntries(tables.returnedComments)
  }

  /** Saves run one at a time. Rejects if a mutation or an upload record could not be written. */
  function saveTables (tables) {
    lastSave = Promise.allSettled([lastSave]).then(() => writeTables(tables))
    return lastSave
  }

  /** The app works without a cache, so a full disk does not stop it from opening. */
  async function createCacheDirectory () {
    await fileSystem.makeDirectory(CACHE_DIRECTORY, { isExcludedFromBackup: true }).catch(error => {
      console.warn(`creating the directory ${CACHE_DIRECTORY} failed: ${error.message}`)
    })
  }

  async function removeCache () {
    await Promise.allSettled([lastSave])
    await fileSystem.removePath(CACHE_DIRECTORY)
  }

  async function removeUnsentWork () {
    await saveTables({
      mutations: {}, uploads: {}, returnedComments: {}, commentDrafts: {}, albums: {}
    })
    await fileSystem.removePath(paths.recordingDirectory)
    await fileSystem.removePath(paths.unsentImageDirectory)
  }

  return {
    paths,
    mutations,
    uploads,
    returnedComments,
    commentDrafts,
    albums,
    takes,
    saveTables,
    createCacheDirectory,
    removeCache,
    removeUnsentWork
  }
}
