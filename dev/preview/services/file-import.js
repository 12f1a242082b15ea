import { update } from 'idb-keyval'

import { createEmitter } from '#services/emitter.js'

const INBOX_KEY = 'files'

export function chooseFiles (attributes) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes })
    input.addEventListener('change', () => resolve([...input.files]))
    input.addEventListener('cancel', () => resolve([]))
    input.click()
  })
}

/** Returns the file picker and incoming shares, and the controls that share files into the app. */
export function createFileImport (device, fileStore) {
  const inbox = device.openStore('inbox')
  const shareEvents = createEmitter()

  async function copyFile (file, directory) {
    const path = `${directory}/${crypto.randomUUID()}${file.name.match(/\.\w+$/)?.[0] ?? ''}`
    const details = { fileName: file.name, createdAt: new Date(file.lastModified).toISOString() }
    try {
      await fileStore.writeBlob(path, new Blob([await file.arrayBuffer()]))
      return { path, ...details }
    } catch (error) {
      console.warn(`Could not copy ${file.name} to path ${path}`, error)
      return { path: null, ...details }
    }
  }

  function copyFiles (files, directory) {
    return Promise.all(files.map(file => copyFile(file, directory)))
  }

  const filePicker = {
    async pickAudioFiles (directory) {
      return copyFiles(await chooseFiles({ accept: 'audio/*', multiple: true }), directory)
    },

    async pickImage (directory) {
      const [image] = await copyFiles(await chooseFiles({ accept: 'image/*' }), directory)
      if (!image) return null
      if (!image.path) throw new Error(`Could not copy ${image.fileName} to ${directory}`)
      return { path: image.path }
    }
  }

  const incomingShares = {
    subscribeToShares: shareEvents.subscribe,

    async collectFiles (directory) {
      let files
      await update(INBOX_KEY, (queuedFiles = []) => {
        files = queuedFiles
        return []
      }, inbox)
      return copyFiles(files, directory)
    }
  }

  /** Leaves `files` for the next launch, as a share does while the app is closed. */
  function queueFiles (files) {
    return update(INBOX_KEY, (queuedFiles = []) => [...queuedFiles, ...files], inbox)
  }

  async function shareFiles (files) {
    await queueFiles(files)
    shareEvents.emit()
  }

  return { services: { filePicker, incomingShares }, controls: { queueFiles, shareFiles } }
}
