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

// State 3 keeps Chromium's Energy Saver on, which draws 30 frames a second.
const ENERGY_SAVER_SETTINGS = { performance_tuning: { battery_saver_mode: { state: 3 } } }

/**
 * Launches Chromium with `microphoneWav` playing in a loop as its microphone. It draws on the CPU;
 * `hasReducedRendering` halves its frame rate and its resolution.
 */
export async function launchBrowser ({
  microphoneWav = buildWav({ durationMs: 2000 }), hasReducedRendering = false
} = {}) {
  const profileDirectory = await mkdtemp(path.join(tmpdir(), 'takesheet-browser-'))
  const microphonePath = path.join(profileDirectory, 'microphone.wav')
  await writeFile(microphonePath, microphoneWav)
  const args = [
    `--disable-features=${[...ADDRESS_BAR_FEATURES, ...PLAYWRIGHT_FEATURES].join(',')}`,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${microphonePath}`,
    '--autoplay-policy=no-user-gesture-required'
  ]

  if (hasReducedRendering) {
    const settingsPath = path.join(profileDirectory, 'Local State')
    await writeFile(settingsPath, JSON.stringify(ENERGY_SAVER_SETTINGS))
    args.push('--force-device-scale-factor=0.5')
  }

  const executablePath = await which(CHROMIUM_PATH)
  const profile = await chromium.launchPersistentContext(profileDirectory, { executablePath, args })

  async function closeBrowser () {
    await profile.close()
    await rm(profileDirectory, { recursive: true })
  }

  return { browser: profile.browser(), closeBrowser }
}
