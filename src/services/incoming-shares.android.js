import ShareMenu from 'react-native-share-menu'

import { importContent, isContentUri } from './import-file.js'

// getInitialShare never calls back while the app has no activity.
const SHARE_READ_TIMEOUT_MS = 10_000

/** Returns the share in the activity's latest intent, or null. The library then clears it. */
function consumeShare () {
  return new Promise(resolve => {
    const timeoutId = setTimeout(() => resolve(null), SHARE_READ_TIMEOUT_MS)
    ShareMenu.getInitialShare(share => {
      clearTimeout(timeoutId)
      resolve(share)
    })
  })
}

/** Call it soon after a share, also when signed out: the next intent replaces an unread share. */
async function collectFiles (directory) {
  const share = await consumeShare()
  // A file:// URI from another app could name one of our own private files.
  const contentUris = [share?.data ?? []].flat().filter(isContentUri)
  return Promise.all(contentUris.map(uri => importContent(uri, directory)))
}

function subscribeToShares (listener) {
  const subscription = ShareMenu.addNewShareListener(() => listener())
  return () => subscription.remove()
}

export function createIncomingSharesService () {
  return { collectFiles, subscribeToShares }
}
