import { AppRegistry, NativeModules } from 'react-native'

import { buildAppLink } from '@takesheet/common/links.js'

/**
 * Everything that the system shows outside the app. Native code only displays it and opens its
 * URLs, so all text is already translated. Each snapshot replaces the previous one.
 *
 * @typedef {object} SystemSnapshot
 * @property {BandWidget} bandWidget The medium widget.
 * @property {AlbumWidget} albumWidget The small widget.
 * @property {Shortcut[]} shortcuts The icon menu, at most four.
 * @property {SearchItem[]} searchItems Most important first: Android takes only the first few.
 * @property {VoiceCommands} voice
 * @property {Object<string, string>} channelNames Android only, by notification channel id.
 *
 * @typedef {object} BandWidget
 * @property {string} heading
 * @property {ListeningEntry[]} entries At most two.
 * @property {string} emptyMessage Shown when there are no entries.
 * @property {string} url Opened by a tap outside the entries and the button.
 * @property {?{ label: string, url: string }} recordButton
 *
 * @typedef {object} ListeningEntry
 * @property {string} title
 * @property {{ startsAtMs: number, text: string }[]} details The second line over time, ascending
 *   and not empty, so that "5 min ago" advances while the app is closed.
 * @property {Cover} cover
 * @property {string} url
 *
 * @typedef {object} AlbumWidget
 * @property {string} title
 * @property {string} detail
 * @property {?Cover} cover The app's logo is shown in place of null.
 * @property {?('play'|'record')} icon The round button's icon; null hides the button.
 * @property {string} label What a tap does, for screen readers.
 * @property {string} url
 *
 * @typedef {object} Cover
 * @property {string} assetName A generated cover: the name of a file in assets/covers.
 * @property {?string} photoUri The file:// URI of a photo that replaces it.
 *
 * @typedef {object} Shortcut
 * @property {string} id
 * @property {string} title
 * @property {?string} subtitle
 * @property {'record'|'track'} icon
 * @property {string} url
 *
 * @typedef {object} SearchItem
 * @property {string} id
 * @property {string} title
 * @property {string} subtitle
 * @property {string} url
 *
 * @typedef {object} VoiceCommands
 * @property {string} recordUrl
 * @property {{ id: string, title: string, url: string }[]} albums The first is the default.
 */

// Android suspends JavaScript timers in the background unless a headless task is active.
// UploadService.kt starts and finishes this task, so its promise never settles.
const BACKGROUND_UPLOAD_TASK_NAME = 'BackgroundUpload'

function keepTimersRunning () {
  return new Promise(() => {})
}

AppRegistry.registerHeadlessTask(BACKGROUND_UPLOAD_TASK_NAME, () => keepTimersRunning)

export function createSystemIntegrationService () {
  const { SystemIntegration } = NativeModules

  return {
    /** @param {SystemSnapshot} snapshot */
    publishSnapshot: snapshot => SystemIntegration.publishSnapshot(JSON.stringify(snapshot)),
    setKeepAwake: isAwake => SystemIntegration.setKeepAwake(isAwake),
    /**
     * Keeps the app running in the background for as long as the system grants. Android shows
     * `title` and `text` meanwhile. When that time expires, a local notification shows
     * `expiredTitle` and `expiredText`. A repeated call renews an expired grant.
     */
    beginBackgroundUpload: ({ title, text, expiredTitle, expiredText }) =>
      SystemIntegration.beginBackgroundUpload({
        title,
        text,
        expiredTitle,
        expiredText,
        url: buildAppLink('pending')
      }),
    /** With `hasWaitingTakes`, and only in the background, shows the same local notification. */
    endBackgroundUpload: ({ hasWaitingTakes }) =>
      SystemIntegration.endBackgroundUpload(hasWaitingTakes)
  }
}
