import { randomUUID } from 'node:crypto'
import { extname } from 'node:path'

import { createEmitter } from '#services/emitter.js'

/** Returns the services that pass files and links between the app and the phone's other apps. */
export function createFakeSharing ({ device, readFile, writeFile }) {
  const shareEvents = createEmitter()
  const linkEvents = createEmitter()

  function copyFiles (files, directory) {
    return files.map(({ fileName, bytes, createdAt = null }) => {
      if (!bytes) return { path: null, fileName, createdAt }
      const path = `${directory}/${randomUUID()}${extname(fileName)}`
      writeFile(path, bytes)
      return { path, fileName, createdAt }
    })
  }

  const services = {
    clipboard: {
      readText: async () => device.clipboardText,
      writeText: async text => { device.clipboardText = text }
    },

    shareSheet: {
      shareLink: async link => { device.sharedLinks.push(link) },
      shareFile: async file => { device.sharedFiles.push({ ...file, bytes: readFile(file.path) }) }
    },

    filePicker: {
      pickAudioFiles: async directory => copyFiles(device.pickedAudioFiles.splice(0), directory),

      async pickImage (directory) {
        const image = { fileName: 'photo.jpg', bytes: device.pickedImageBytes }
        const [{ path }] = copyFiles([image], directory)
        return path && { path }
      }
    },

    incomingShares: {
      collectFiles: async directory => copyFiles(device.incomingFiles.splice(0), directory),
      subscribeToShares: shareEvents.subscribe
    },

    links: {
      getLaunchToken: async () => device.launchToken,
      openUrl: async url => { device.openedUrls.push(url) },
      openSystemSettings: async () => { device.openedSystemScreens.push('settings') },

      subscribeToLinks (listener) {
        const drainQueue = () => device.queuedLinks.splice(0).forEach(url => listener(url))
        Promise.resolve().then(linkEvents.emit)
        return linkEvents.subscribe(drainQueue)
      }
    }
  }

  const controls = {
    /** Delivers `url` now, or when the app next subscribes. */
    emitLink (url) {
      device.queuedLinks.push(url)
      linkEvents.emit()
    },

    shareFilesIntoApp (files) {
      device.incomingFiles.push(...files)
      shareEvents.emit()
    }
  }

  return { services, controls }
}
