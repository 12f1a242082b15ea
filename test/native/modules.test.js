// JavaScript finds native modules, methods and events by name, so no compiler compares them.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import {
  findCaptures, findMissingValues, readAllText, readText
} from '#test/helpers/native/project-files.js'

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/takesheet'
const IOS_MODULE_DIRECTORY = 'ios/Takesheet/Modules'
const IOS_MODULE_NAMES = ['Billing', 'LaunchQueue', 'Push', 'SystemIntegration']
const ANDROID_MODULE_NAMES = [...IOS_MODULE_NAMES, 'AudioRoute', 'GoogleSignIn', 'SharedContent']

const adapterSource = readAllText(/^src\/services\//)
const kotlinSource = readAllText(/\.kt$/)
const swiftSource = readAllText(/\.swift$/)

/** Returns `{ [method]: hasArgument }` from a pattern with the groups `method` and `argument`. */
function findMethods (source, pattern) {
  const matches = [...source.matchAll(pattern)]
  assert.notEqual(matches.length, 0, `Nothing matches pattern ${pattern}`)
  return Object.fromEntries(matches.map(({ groups }) => [groups.method, Boolean(groups.argument)]))
}

function findCalledMethods (moduleName) {
  const callPattern = new RegExp(`\\b${moduleName}\\.(?<method>\\w+)\\((?<argument>[^)])?`, 'g')
  return findMethods(adapterSource, callPattern)
}

function readKotlinModule (moduleName) {
  return readText(`${KOTLIN_DIRECTORY}/${moduleName}Module.kt`)
}

function readObjectiveCExports (moduleName) {
  const declaration = `RCT_EXTERN_REMAP_MODULE(${moduleName}, ${moduleName}Module,`
  const blocks = readText(`${IOS_MODULE_DIRECTORY}/NativeModules.m`).split('@end')
  return blocks.find(block => block.includes(declaration))
}

function findSubscribedEvents () {
  return findCaptures(adapterSource, /subscribeToNativeEvent\(\w+, '(\w+)'/g)
}

describe('iOS', () => {
  const swiftMethodPattern =
    /@objc func (?<method>\w+)\(\s*_ (?<argument>\w+: [^,]+,\s+)?resolve: [^,]+,\s+reject: /g
  const exportPattern =
    /METHOD\((?<method>\w+):(?<argument>.+\s+resolve:)?\(RCTPromiseResolveBlock\)\w+\s+reject:/g

  for (const moduleName of IOS_MODULE_NAMES) {
    test(`Swift implements the ${moduleName} methods that JavaScript calls`, () => {
      const source = readText(`${IOS_MODULE_DIRECTORY}/${moduleName}Module.swift`)

      assert.ok(source.includes(`@objc(${moduleName}Module)`))
      assert.deepEqual(findMethods(source, swiftMethodPattern), findCalledMethods(moduleName))
    })

    test(`Objective-C exports the ${moduleName} methods that JavaScript calls`, () => {
      const source = readObjectiveCExports(moduleName)

      assert.deepEqual(findMethods(source, exportPattern), findCalledMethods(moduleName))
    })
  }

  test('emits the events that JavaScript subscribes to', () => {
    assert.deepEqual(findCaptures(swiftSource, /eventName = "(\w+)"/g), findSubscribedEvents())
  })

  test('exports the view that JavaScript requires', () => {
    assert.deepEqual(
      findCaptures(readAllText(/^ios\/.*\.m$/), /RCT_EXPORT_MODULE\((\w+)\)/g),
      findCaptures(adapterSource, /requireNativeComponent\('(\w+)'\)/g)
    )
  })
})

describe('Android', () => {
  const kotlinMethodPattern =
    /@ReactMethod\s+fun (?<method>\w+)\((?<argument>\w+: \w+, )?promise: Promise\) \{/g

  for (const moduleName of ANDROID_MODULE_NAMES) {
    test(`Kotlin implements the ${moduleName} methods that JavaScript calls`, () => {
      const source = readKotlinModule(moduleName)

      assert.deepEqual(findMethods(source, kotlinMethodPattern), findCalledMethods(moduleName))
    })
  }

  test('the package registers every module under its own name', () => {
    const registeredNames = findCaptures(kotlinSource, /"(\w+)" to ::\1Module/g)

    assert.deepEqual(findMissingValues(ANDROID_MODULE_NAMES, registeredNames), [])
    assert.deepEqual(findCaptures(kotlinSource, /getName\(\): String = "(\w+)"/g), registeredNames)
  })

  test('emits the events that JavaScript subscribes to', () => {
    const emittedEvents = findCaptures(kotlinSource, /emitDeviceEvent\("(\w+)"/g)

    assert.deepEqual(emittedEvents, findSubscribedEvents())
  })

  test('modules with events have the methods that NativeEventEmitter calls', () => {
    for (const moduleName of findCaptures(adapterSource, /subscribeToNativeEvent\((\w+),/g)) {
      assert.match(readKotlinModule(moduleName), /fun addListener\(.*fun removeListeners\(/s)
    }
  })

  test('starts the headless task that JavaScript registers', () => {
    assert.deepEqual(
      findCaptures(kotlinSource, /HeadlessJsTaskConfig\("(\w+)"/g),
      findCaptures(adapterSource, /_TASK_NAME = '(\w+)'/g)
    )
  })
})

test('both platforms start the component that app.json names', () => {
  const { name } = JSON.parse(readText('app.json'))

  assert.deepEqual(findCaptures(swiftSource, /withModuleName: "(\w+)"/g), [name])
  assert.deepEqual(findCaptures(kotlinSource, /getMainComponentName.* = "(\w+)"/g), [name])
})
