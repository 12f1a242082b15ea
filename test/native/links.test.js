import assert from 'node:assert/strict'
import { test } from 'node:test'

import { APP_SCHEME, parseLink, WEB_LINK_TYPES } from '@takesheet/common/links.js'

import {
  findCaptures, readAllText, readPlist, readText, readXml
} from '#test/helpers/native/project-files.js'

function listIntentFilters () {
  const [manifest] = readXml('android/app/src/main/AndroidManifest.xml').manifest
  const activities = manifest.application[0].activity
  return activities.find(activity => activity.name === '.MainActivity')['intent-filter']
}

test("both platforms' link host is the release server's", () => {
  const expectedHosts = findCaptures(readText('src/config.js'), /_URL = 'https:\/\/([^/']+)/g)

  const iosHosts = findCaptures(readText('ios/Takesheet.xcconfig'), /^LINK_HOST = (.+)$/gm)
  const androidHosts = findCaptures(readText('android/gradle.properties'), /^linkHost=(.+)$/gm)

  assert.deepEqual(iosHosts, expectedHosts)
  assert.deepEqual(androidHosts, expectedHosts)
})

test('App Links cover exactly the web link types', () => {
  const verifiedFilter = listIntentFilters().find(filter => filter.autoVerify === 'true')

  const pathPrefixes = verifiedFilter.data.flatMap(data => data.pathPrefix ?? [])

  assert.deepEqual(pathPrefixes, WEB_LINK_TYPES.map(type => `/${type}/`))
})

test("Android registers the app's scheme", () => {
  const dataElements = listIntentFilters().flatMap(filter => filter.data ?? [])

  assert.ok(dataElements.some(data => data.scheme === APP_SCHEME))
})

test("iOS registers the app's scheme", () => {
  const [urlType] = readPlist('ios/Takesheet/Info.plist').CFBundleURLTypes

  assert.deepEqual(urlType.CFBundleURLSchemes, [APP_SCHEME])
})

test('JavaScript parses every app link that native code holds', () => {
  const urls = findCaptures(readAllText(/\.(kt|swift)$/), /"(takesheet:\/\/[^"]+)"/g)

  assert.deepEqual(urls.filter(url => parseLink(url) === null), [])
})
