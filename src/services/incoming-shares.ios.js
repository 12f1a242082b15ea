// Shared files wait in two inboxes. The share extension writes `inbox/UUID/FILE_NAME` in the App
// Group container, and "Open in Takesheet" makes the system write `Documents/Inbox/FILE_NAME`.
import { exists, moveFile, pathForGroup, readDir, unlink } from '@dr.pogodin/react-native-fs'
import { AppState } from 'react-native'

import { importFile } from './import-file.js'
import { resolvePath } from './paths.js'

const APP_GROUP_ID = 'group.app.takesheet'

async function listEntries (absoluteDirectory) {
  return await exists(absoluteDirectory) ? readDir(absoluteDirectory) : []
}

async function moveInboxFiles (inboxDirectory, directory) {
  const entries = await listEntries(inboxDirectory)
  return Promise.all(entries.map(entry => importFile({
    directory,
    fileName: entry.name,
    createdAt: entry.ctime?.toISOString() ?? null,
    transferFile: targetPath => moveFile(entry.path, targetPath)
  })))
}

async function collectFiles (directory) {
  const groupDirectory = await pathForGroup(APP_GROUP_ID)
  const files = await moveInboxFiles(resolvePath('Inbox'), directory)
  for (const entry of await listEntries(`${groupDirectory}/inbox`)) {
    const movedFiles = await moveInboxFiles(entry.path, directory)
    if (movedFiles.every(file => file.path !== null)) await unlink(entry.path)
    files.push(...movedFiles)
  }
  return files
}

/** Neither inbox signals the app, but both fill while another app is in front. */
function subscribeToShares (listener) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener()
  })
  return () => subscription.remove()
}

export function createIncomingSharesService () {
  return { collectFiles, subscribeToShares }
}
