import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DEFAULT_LANGUAGE, LANGUAGES } from '@takesheet/common/i18n.js'

import {
  findCaptures, listPaths, readPlist, readStrings, readText
} from '#test/helpers/native/project-files.js'
import { readTargetSource, TARGET_NAMES } from '#test/helpers/native/xcode-project.js'

const PLACEHOLDER_PATTERN = /\$\{(\w+)\}/g

function listIosKeys (path) {
  return Object.keys(readStrings(path)).sort()
}

function listTranslatableAndroidKeys (directoryName) {
  const text = readText(`android/app/src/main/res/${directoryName}/strings.xml`)
  return findCaptures(text, /name="(\w+)">/g)
}

for (const language of LANGUAGES.filter(language => language !== DEFAULT_LANGUAGE)) {
  test(`iOS has every string in ${language}`, () => {
    for (const englishPath of listPaths(/\/en\.lproj\//)) {
      const path = englishPath.replace('/en.lproj/', `/${language}.lproj/`)

      assert.deepEqual(listIosKeys(path), listIosKeys(englishPath))
    }
  })

  test(`Android has every string in ${language}`, () => {
    assert.deepEqual(
      listTranslatableAndroidKeys(`values-${language}`),
      listTranslatableAndroidKeys('values')
    )
  })

  test(`Siri's phrases keep their placeholders in ${language}`, () => {
    const phraseByKey = readStrings(`ios/Takesheet/${language}.lproj/AppShortcuts.strings`)

    for (const [key, phrase] of Object.entries(phraseByKey)) {
      assert.deepEqual(
        findCaptures(phrase, PLACEHOLDER_PATTERN),
        findCaptures(key, PLACEHOLDER_PATTERN)
      )
    }
  })
}

for (const targetName of TARGET_NAMES) {
  test(`${targetName} defines exactly the keys that its code uses`, () => {
    const keyPattern = /"((?:intent|share|widget)\.\w+)"/g

    assert.deepEqual(
      listIosKeys(`ios/${targetName}/en.lproj/Localizable.strings`),
      findCaptures(readTargetSource(targetName), keyPattern)
    )
  })

  test(`${targetName} declares the app's languages`, () => {
    assert.deepEqual(readPlist(`ios/${targetName}/Info.plist`).CFBundleLocalizations, LANGUAGES)
  })
}

test('every Siri phrase in Swift has a key in AppShortcuts.strings', () => {
  const source = readText('ios/Takesheet/AppShortcuts.swift')

  const expectedKeys = findCaptures(source, /"(.*applicationName.*)"/g)
    .map(phrase => phrase.replace(/\\\(\W+(\w+)\)/g, (match, name) => `\${${name}}`))

  assert.deepEqual(listIosKeys('ios/Takesheet/en.lproj/AppShortcuts.strings'), expectedKeys.sort())
})

test('every permission prompt has a key in InfoPlist.strings', () => {
  const expectedKeys = findCaptures(readText('ios/Takesheet/Info.plist'), /(\w+UsageDescription)/g)

  assert.deepEqual(listIosKeys('ios/Takesheet/en.lproj/InfoPlist.strings'), expectedKeys)
})
