// Captures screens into screenshots/VARIANT/FILE-NAME.png.
//
//   npm run screenshots -- [FILE[:SCENE]…] [--variant NAME]… [--audit]
//
// Each file in scenes/ exports its scenes as async functions. A scene receives
// `{ harness, contextOptions, hasLargeText, t, openPhone(user), captureScreen(phone, name) }`,
// where `t` translates into the variant's language. All runs share one seeded database, so a scene
// that changes data creates its own user. `--audit` also checks each screen with audit.js.
import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { PROJECT_DIRECTORY } from '#dev/environment.js'
import { seedDatabase } from '#dev/seed/index.js'
import { startHarness } from '#test/helpers/e2e/harness.js'

import { buildSongWav } from './sample-data.js'
import { createSceneContext } from './scene-context.js'
import { prepareEnvironment } from './seeded-environment.js'
import { VARIANTS } from './variants.js'

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots')
const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes')

async function loadScenes (selection) {
  const [fileName, selectedName] = selection.split(':')
  const sceneModule = await import(`./scenes/${fileName}.js`)
  return Object.values(sceneModule)
    .filter(runScene => !selectedName || runScene.name === selectedName)
    .map(runScene => ({ fileName, runScene }))
}

function reportProblem (location, message) {
  console.error(`${path.relative(PROJECT_DIRECTORY, location)}: ${message}`)
  process.exitCode = 1
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    audit: { type: 'boolean', default: false }
  }
})
const fileNames = (await readdir(SCENE_DIRECTORY)).map(name => path.basename(name, '.js'))
const selections = positionals.length > 0 ? positionals : fileNames
const scenes = (await Promise.all(selections.map(loadScenes))).flat()

const environment = await prepareEnvironment()
const microphoneWav = buildSongWav()
for (const variantName of options.variant) {
  // A page keeps large text until it is closed, so variants do not share a browser.
  const harness = await startHarness({ environment, microphoneWav })
  try {
    await seedDatabase(harness)
    for (const { fileName, runScene } of scenes) {
      const pathPrefix = path.join(OUTPUT_DIRECTORY, variantName, fileName)
      const variant = VARIANTS[variantName]
      const context = createSceneContext({
        harness, variant, pathPrefix, shouldAudit: options.audit, reportProblem
      })
      await runScene(context)
        .finally(harness.closeDevices)
        .catch(error => reportProblem(pathPrefix, `${runScene.name} failed: ${error.message}`))
    }
    console.log(`Captured screenshots/${variantName}`)
  } finally {
    await harness.stopHarness()
  }
}
