import assert from 'node:assert/strict'
import { dirname } from 'node:path'
import { test } from 'node:test'

import { getAccountPaths } from '#core/storage/paths.js'
import {
  findCaptures, findMissingValues, hasPath, listPaths, readAllText, readText, readXml
} from '#test/helpers/native/project-files.js'

const MAIN_DIRECTORY = 'android/app/src/main'
const XML_DIRECTORY = `${MAIN_DIRECTORY}/res/xml`
const SOURCE_DIRECTORIES = [
  `${MAIN_DIRECTORY}/java`,
  'node_modules/react-native-audio-api/android/src/main/java',
  'node_modules/react-native-video/android/src/main/java'
]
const COMPONENT_CLASS_PATTERN =
  /class (\w+) : \w*(?:Application|Activity|Service|AppWidgetProvider)\(\)/g

const [manifest] = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest
const [application] = manifest.application
const { activity: activities, service: services, receiver: receivers } = application
const componentNames = [application, ...activities, ...services, ...receivers]
  .map(component => component.name)
const kotlinSource = readAllText(/\.kt$/)
const xmlSource = readAllText(/^android\/.*\.xml$/)

function hasClass (className) {
  const path = className.replace(/^\./, 'app.takesheet.').replaceAll('.', '/')
  return SOURCE_DIRECTORIES.some(directory => hasPath(`${directory}/${path}.kt`))
}

/** Returns names such as 'drawable/logo'. */
function listDefinedResources () {
  const definitions = [
    ...listPaths(/^android\/.*\/res\//).map(path => path.match(/\/res\/([a-z]+)[^/]*\/(\w+)\./)),
    ...xmlSource.matchAll(/<(?:string-)?(string|color|style|array) name="([\w.]+)"/g),
    ...xmlSource.matchAll(/@\+(id)\/(\w+)/g),
    ...readText('android/app/build.gradle').matchAll(/resValue "(\w+)", "(\w+)"/g)
  ]
  return definitions.map(([, type, name]) => `${type}/${name}`)
}

test('every class in the manifest exists', () => {
  assert.deepEqual(componentNames.filter(name => !hasClass(name)), [])
})

test('every activity, service and widget provider is in the manifest', () => {
  const classNames = findCaptures(kotlinSource, COMPONENT_CLASS_PATTERN)

  assert.deepEqual(findMissingValues(classNames.map(name => `.${name}`), componentNames), [])
})

test('every resource that XML refers to exists', () => {
  const usedResources = findCaptures(xmlSource, /@([a-z]+\/[\w.]+)/g)

  assert.deepEqual(findMissingValues(usedResources, listDefinedResources()), [])
})

test('every resource that Kotlin refers to exists', () => {
  const usedResources = findCaptures(kotlinSource, /(?<![\w.])R\.(\w+\.\w+)/g)
    .map(reference => reference.replace('.', '/'))

  assert.deepEqual(findMissingValues(usedResources, listDefinedResources()), [])
})

test('every property that the build script reads is in gradle.properties', () => {
  const usedNames = findCaptures(readText('android/app/build.gradle'), /property\("(\w+)"\)/g)
  const definedNames = findCaptures(readText('android/gradle.properties'), /^(\w+)=/gm)

  assert.deepEqual(findMissingValues(usedNames, definedNames), [])
})

test('each foreground service type has its permission', () => {
  const expectedPermissions = services
    .flatMap(service => service.foregroundServiceType?.split('|') ?? [])
    .map(type => type.replace(/[A-Z]/g, '_$&').toUpperCase())
    .map(suffix => `android.permission.FOREGROUND_SERVICE_${suffix}`)
  const permissions = manifest['uses-permission'].map(permission => permission.name)

  assert.deepEqual(findMissingValues(expectedPermissions, permissions), [])
})

test('no other app can start a service', () => {
  assert.deepEqual(services.filter(service => service.exported !== 'false'), [])
})

test("React Native's per-build placeholder decides on cleartext", () => {
  assert.match(application.usesCleartextTraffic, /^\$\{usesCleartextTraffic\}$/)
})

test('the voice activity handles every voice shortcut', () => {
  const [{ shortcut: shortcuts }] = readXml(`${XML_DIRECTORY}/shortcuts.xml`).shortcuts

  assert.deepEqual(
    findCaptures(kotlinSource, /feature == "(\w+)"/g),
    shortcuts.map(shortcut => shortcut.shortcutId).sort()
  )
})

test('every kind of backup holds the directories of unsent work and no others', () => {
  const { recordingDirectory, unsentImageDirectory } = getAccountPaths('user-id')
  const expectedPaths = [dirname(recordingDirectory), dirname(unsentImageDirectory)]
  const legacyRules = readXml(`${XML_DIRECTORY}/backup_rules.xml`)['full-backup-content']
  const [rules] = readXml(`${XML_DIRECTORY}/data_extraction_rules.xml`)['data-extraction-rules']

  for (const [{ include }] of [legacyRules, rules['cloud-backup'], rules['device-transfer']]) {
    const fileRules = include.filter(rule => rule.domain === 'file')
    assert.deepEqual(fileRules.map(rule => rule.path), expectedPaths)
  }
})
