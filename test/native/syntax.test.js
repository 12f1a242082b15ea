// A parser finds syntax errors only. Nothing here checks types or the platforms' APIs.
import assert from 'node:assert/strict'
import { test } from 'node:test'

import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { XMLValidator } from 'fast-xml-parser'

import { listPaths, readPlist, readText } from '#test/helpers/native/project-files.js'

registerDynamicLanguage({ kotlin, swift })

/** The parser recovers from a missing token by inserting an empty node. */
function findErrorLines (node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1]
  return node.children().flatMap(findErrorLines)
}

function findSyntaxErrors (language, pathPattern) {
  return listPaths(pathPattern).flatMap(path =>
    findErrorLines(parse(language, readText(path)).root()).map(line => `${path}:${line}`))
}

test('every Swift file parses', () => {
  assert.deepEqual(findSyntaxErrors('swift', /\.swift$/), [])
})

test('every Kotlin file parses', () => {
  assert.deepEqual(findSyntaxErrors('kotlin', /\.kt$/), [])
})

for (const language of ['swift', 'kotlin']) {
  test(`the ${language} check reports a missing brace`, () => {
    const root = parse(language, 'class Recorder {\n').root()

    assert.notDeepEqual(findErrorLines(root), [])
  })
}

test('every manifest, resource, scheme and property list is well-formed XML', () => {
  for (const path of listPaths(/\.(xml|xcscheme|plist|entitlements|xcprivacy)$/)) {
    assert.equal(XMLValidator.validate(readText(path)), true, path)
  }
})

test('every property list holds a dictionary with entries', () => {
  for (const path of listPaths(/\.(plist|entitlements|xcprivacy)$/)) {
    assert.notDeepEqual(Object.keys(readPlist(path)), [], path)
  }
})
