/* global window */
import { waitUntil } from '#test/helpers/server/wait-until.js'

import { createGestures } from './gestures.js'

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  standard: { width: 390, height: 844 },
  large: { width: 430, height: 932 }
}

/** Calls one of the `controls` in dev/preview/services/index.js. */
function callControl (page, name, argument) {
  return page.evaluate(call => window.phone.controls[call.name](call.argument), { name, argument })
}

/** Like `callControl`, for a control that takes File objects. */
function callFileControl (page, name, files) {
  return page.evaluate(call => {
    return window.phone.controls[call.name](call.files.map(({ fileName, bytes, createdAt }) => {
      const lastModified = createdAt ? Date.parse(createdAt) : Date.now()
      return new File([bytes], fileName, { lastModified })
    }))
  }, { name, files: files.map(file => ({ ...file, bytes: new Uint8Array(file.bytes) })) })
}

/** Returns what a test can do to the phone. A file is `{ fileName, bytes, createdAt? }`. */
function createPhoneActions (page) {
  const updateSettings = changes => callControl(page, 'updateSettings', changes)
  const readLog = () => callControl(page, 'getLog')

  return {
    /** Takes any of the switches in dev/preview/device-settings.js. */
    updateSettings,
    /** Returns the `log` of dev/preview/device.js: notifications, haptics, opened URLs and more. */
    readLog,
    goOffline: () => updateSettings({ isOffline: true }),
    goOnline: () => updateSettings({ isOffline: false, isStalled: false }),
    openLink: url => callControl(page, 'openLink', url),
    shareFiles: files => callFileControl(page, 'shareFiles', files),
    listFilePaths: () => callControl(page, 'listFilePaths'),
    approvePendingPurchases: () => callControl(page, 'approvePendingPurchases'),

    /** Kills the app and launches it again, by `link` or with `sharedFiles` if they are given. */
    async restartApp ({ link, sharedFiles } = {}) {
      if (sharedFiles) await callFileControl(page, 'queueFiles', sharedFiles)
      const url = new URL(page.url())
      if (link) url.searchParams.set('link', link)
      await page.goto(url.href)
      await page.waitForFunction(() => Boolean(window.phone))
    },

    /** Taps `locator`, and chooses `files` in the picker that it opens. */
    async pickFiles (locator, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), locator.tap()])
      await chooser.setFiles(files.map(({ fileName, bytes }) => {
        return { name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) }
      }))
    },

    /** Waits for the system's share sheet, closes it, and returns its URL or file name. */
    async readShareSheet () {
      const sheet = page.locator('.system-sheet')
      const itemName = await sheet.locator('output').textContent()
      await sheet.getByRole('button', { name: 'Close' }).tap()
      return itemName
    },

    /** Returns the first matching push message, `{ title, body, url }`, once it has arrived. */
    waitForNotification (isMatch = () => true) {
      return waitUntil('a notification', async () => (await readLog()).notifications.find(isMatch))
    }
  }
}

/** Returns the actions and gestures for the phone `deviceId`, which runs in `page`. */
export async function createDevice (page, deviceId) {
  return {
    page,
    deviceId,
    ...createPhoneActions(page),
    ...createGestures(await page.context().newCDPSession(page))
  }
}
