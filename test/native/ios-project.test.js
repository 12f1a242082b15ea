import assert from 'node:assert/strict'
import { basename, dirname } from 'node:path'
import { describe, test } from 'node:test'

import {
  findCaptures, findMissingValues, hasPath, listPaths, readAllText, readPlist, readText
} from '#test/helpers/native/project-files.js'
import {
  APP_TARGET_NAME, EXTENSION_TARGET_NAMES, getObjects, getTarget, listBuildSettings,
  listPhasePaths, OBJECT_BY_ID, PROJECT_FILE_PATH, readTargetSource, TARGET_NAMES
} from '#test/helpers/native/xcode-project.js'

// Its pod copies this font into the app.
const ICON_FONT_NAME = 'MaterialDesignIcons.ttf'

const appInfo = readPlist('ios/Takesheet/Info.plist')

test('every id in the project and its scheme names an object', () => {
  const text = readText(PROJECT_FILE_PATH) + readAllText(/\.xcscheme$/)

  const referencedIds = findCaptures(text, /\b([0-9A-F]{24})\b/g)

  assert.deepEqual(referencedIds, Object.keys(OBJECT_BY_ID).sort())
})

for (const targetName of TARGET_NAMES) {
  describe(targetName, () => {
    const sourcePaths = listPhasePaths(targetName, 'Sources')
    const resourcePaths = listPhasePaths(targetName, 'Resources')

    test('builds only files that exist', () => {
      assert.deepEqual([...sourcePaths, ...resourcePaths].filter(path => !hasPath(path)), [])
    })

    test('compiles every source file in its directory', () => {
      const expectedPaths = listPaths(new RegExp(`^ios/${targetName}/.*\\.(swift|m)$`))

      assert.deepEqual(findMissingValues(expectedPaths, sourcePaths), [])
    })

    test('compiles every shared file whose type it uses', () => {
      const source = readTargetSource(targetName)

      const usedPaths = listPaths(/^ios\/Shared\/.*\.swift$/)
        .filter(path => source.includes(`${basename(path, '.swift')}.`))

      assert.deepEqual(findMissingValues(usedPaths, sourcePaths), [])
    })

    test('bundles its strings and its privacy manifest', () => {
      const expectedPaths = [
        ...listPaths(new RegExp(`^ios/${targetName}/.*\\.strings$`)),
        `ios/${targetName}/PrivacyInfo.xcprivacy`
      ]

      assert.deepEqual(findMissingValues(expectedPaths, resourcePaths), [])
    })

    test('bundles the fonts that it declares', () => {
      const { UIAppFonts: declaredNames } = readPlist(`ios/${targetName}/Info.plist`)
      const bundledNames = resourcePaths.map(path => basename(path))

      assert.deepEqual(findMissingValues(declaredNames, [...bundledNames, ICON_FONT_NAME]), [])
    })

    test('uses its own Info.plist and entitlements in every configuration', () => {
      for (const settings of listBuildSettings(targetName)) {
        assert.equal(settings.INFOPLIST_FILE, `${targetName}/Info.plist`)
        assert.equal(settings.CODE_SIGN_ENTITLEMENTS, `${targetName}/${targetName}.entitlements`)
      }
    })

    test('is entitled to the one App Group that Swift and JavaScript name', () => {
      const source = readAllText(/^(ios\/.*\.swift|src\/services\/.*)$/)
      const entitlements = readPlist(`ios/${targetName}/${targetName}.entitlements`)

      assert.deepEqual(
        entitlements['com.apple.security.application-groups'],
        findCaptures(source, /['"](group\.[\w.]+)['"]/g)
      )
    })
  })
}

test('the app depends on both extensions', () => {
  const dependencies = getObjects(getTarget(APP_TARGET_NAME).dependencies)

  const dependencyNames = dependencies.map(({ target }) => OBJECT_BY_ID[target].name)

  assert.deepEqual(dependencyNames, EXTENSION_TARGET_NAMES)
})

test('the app embeds both extensions', () => {
  const embeddedPaths = listPhasePaths(APP_TARGET_NAME, 'CopyFiles')

  assert.deepEqual(embeddedPaths.map(path => basename(path, '.appex')), EXTENSION_TARGET_NAMES)
})

test("each extension's bundle id extends the app's", () => {
  const [{ PRODUCT_BUNDLE_IDENTIFIER: appBundleId }] = listBuildSettings(APP_TARGET_NAME)

  for (const settings of EXTENSION_TARGET_NAMES.flatMap(listBuildSettings)) {
    assert.ok(settings.PRODUCT_BUNDLE_IDENTIFIER.startsWith(`${appBundleId}.`))
  }
})

test('every class that an Info.plist names exists', () => {
  const classNames = findCaptures(readAllText(/Info\.plist$/), /PRODUCT_MODULE_NAME\)\.(\w+)/g)
  const declaredNames = findCaptures(readAllText(/\.swift$/), /class (\w+):/g)

  assert.deepEqual(findMissingValues(classNames, declaredNames), [])
})

test('the app declares every font that JavaScript can use', () => {
  const fontNames = listPaths(/^assets\/fonts\/.*\.otf$/).map(path => basename(path))

  assert.deepEqual(appInfo.UIAppFonts, [...fontNames, ICON_FONT_NAME])
})

test('the app may record and play in the background', () => {
  assert.deepEqual(appInfo.UIBackgroundModes, ['audio'])
  assert.ok(appInfo.NSMicrophoneUsageDescription)
})

test('Info.plist has no cleartext exception, which only Debug builds add', () => {
  assert.equal(appInfo.NSAppTransportSecurity, undefined)
})

test('every colour and image that is loaded by name is in the shared catalog', () => {
  const source = readAllText(/^ios\/.*\.(swift|m)$/)
  const loadPattern = /(?:Color\((?:named: )?|Image\((?:decorative: )?|colorNamed:@)"(\w+)"/g
  const assetNames = listPaths(/^ios\/Shared\/.*set\/Contents\.json$/)
    .map(path => basename(dirname(path)).split('.')[0])

  const usedNames = [...findCaptures(source, loadPattern), ...Object.values(appInfo.UILaunchScreen)]

  assert.deepEqual(findMissingValues(usedNames, assetNames), [])
})

test('every file that an asset catalog lists exists', () => {
  const imagePaths = listPaths(/\.(appiconset|imageset)\/Contents\.json$/).flatMap(path =>
    JSON.parse(readText(path)).images.map(image => `${dirname(path)}/${image.filename}`))

  assert.deepEqual(imagePaths.filter(path => !hasPath(path)), [])
})
