// Paths are relative to the Documents directory, whose absolute path changes with an iOS update.

/** Holds only what the server can supply again. It is excluded from backups. */
export const CACHE_DIRECTORY = 'cache'

export function getAccountPaths (userId) {
  return {
    keyPrefix: `users/${userId}/`,
    recordingDirectory: `recordings/${userId}`,
    unsentImageDirectory: `unsent-images/${userId}`,
    albumDirectory: `${CACHE_DIRECTORY}/${userId}/albums`,
    takeDirectory: `${CACHE_DIRECTORY}/${userId}/takes`,
    imageDirectory: `${CACHE_DIRECTORY}/${userId}/images`,
    pickedFileDirectory: `${CACHE_DIRECTORY}/${userId}/picked-files`,
    albumDownloadsPath: `${CACHE_DIRECTORY}/${userId}/album-downloads.json`,
    loopsPath: `${CACHE_DIRECTORY}/${userId}/loops.json`,
    recentListeningPath: `${CACHE_DIRECTORY}/${userId}/recent-listening.json`,
    exportPath: `${CACHE_DIRECTORY}/${userId}/export`
  }
}
