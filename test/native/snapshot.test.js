// A field that native code expects and JavaScript omits would fail only on a phone.
import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildSignedOutSnapshot } from '#core/system-integration/build-snapshot.js'
import {
  findCaptures, findMissingValues, hasPath, readAllText, readText
} from '#test/helpers/native/project-files.js'
import {
  buildAlbum, buildListeningEntry, buildSnapshot, i18n
} from '#test/helpers/native/snapshot-fixtures.js'

const JAVASCRIPT_TYPE_BY_SWIFT_TYPE = { String: 'string', URL: 'string', Double: 'number' }

const swiftSource = readText('ios/Shared/SystemSnapshot.swift')
const snapshotByState = {
  full: buildSnapshot({
    albums: [buildAlbum('demos')],
    recentListening: [buildListeningEntry('demos')],
    photoUrisByAlbumId: { demos: 'file:///cover.jpg' }
  }),
  empty: buildSnapshot({}),
  'signed-out': buildSignedOutSnapshot(i18n.t)
}

/** Applies the rules of Swift's JSONDecoder to `value`, for the type named `swiftType`. */
function assertDecodable (value, swiftType, keyPath) {
  if (swiftType.endsWith('?')) {
    if (value !== null) assertDecodable(value, swiftType.slice(0, -1), keyPath)
  } else if (swiftType.startsWith('[')) {
    for (const element of value) assertDecodable(element, swiftType.slice(1, -1), keyPath)
  } else if (swiftType in JAVASCRIPT_TYPE_BY_SWIFT_TYPE) {
    assert.equal(typeof value, JAVASCRIPT_TYPE_BY_SWIFT_TYPE[swiftType], keyPath)
  } else {
    assertMatchesDeclaration(value, swiftType, keyPath)
  }
}

function assertMatchesDeclaration (value, swiftType, keyPath) {
  const [body, keyword] = swiftSource.match(new RegExp(`^(struct|enum) ${swiftType}:.*?^}`, 'ms'))
  if (keyword === 'enum') assert.ok(body.includes(`case ${value}\n`), keyPath)
  for (const [, name, fieldType] of body.matchAll(/^ {2}let (\w+): (\S+)$/gm)) {
    assertDecodable(value[name], fieldType, `${keyPath}.${name}`)
  }
}

for (const [stateName, snapshot] of Object.entries(snapshotByState)) {
  test(`the ${stateName} snapshot has the fields and types that Swift declares`, () => {
    assertDecodable(snapshot, 'SystemSnapshot', 'snapshot')
  })
}

test('the snapshot has every key that Kotlin reads', () => {
  const source = readAllText(/(Snapshot|Widget|VoiceCommand)\w*\.kt$/)
  const readKeys = findCaptures(source, /\.(?:(?:get|opt)(?:String|Long|JSON\w+)|isNull)\("(\w+)"/g)

  const publishedKeys = findCaptures(JSON.stringify(snapshotByState.full), /"(\w+)":/g)

  assert.deepEqual(findMissingValues(readKeys, publishedKeys), [])
})

test("a cover's assetName is a bundled image", () => {
  const { assetName } = snapshotByState.full.albumWidget.cover

  assert.ok(hasPath(`assets/covers/${assetName}`))
})
