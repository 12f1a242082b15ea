import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { chromium } from 'playwright-core'
import which from 'which'

import { CHROMIUM_PATH } from '#dev/environment.js'
import { buildWav } from '#test/helpers/audio-files/wav.js'

// The address bar's popups are web pages, which load for each context even when headless.
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup']

// Chromium reads only the last --disable-features, so this repeats what Playwright disables.
const PLAYWRIGHT_FEATURES = [
  'AimEnabled', 'AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose', 'HttpsFirstBalancedModeAutoEnable', 'HttpsUpgrades',
  'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PaintHolding',
  'PreconnectToSearch', 'ThirdPartyStoragePartitioning'
]

/** Launches Chromium with `microphoneWav` playing in a loop as its microphone. */
export async function launchBrowser (microphoneWav = buildWav({ durationMs: 2000 })) {
  const directory = await mkdtemp(path.join(tmpdir(), 'takesheet-browser-'))
  const microphonePath = path.join(directory, 'microphone.wav')
  await writeFile(microphonePath, microphoneWav)

  const browser = await chromium.launch({
    executablePath: await which(CHROMIUM_PATH),
    args: [
      `--disable-features=${[...ADDRESS_BAR_FEATURES, ...PLAYWRIGHT_FEATURES].join(',')}`,
      // The phones of one context share its renderer process.
      '--process-per-site',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphonePath}`,
      '--autoplay-policy=no-user-gesture-required'
    ]
  })

  async function closeBrowser () {
    await browser.close()
    await rm(directory, { recursive: true })
  }

  return { browser, closeBrowser }
}
