import assert from 'node:assert/strict'
import { basename, dirname } from 'node:path'
import { test } from 'node:test'

import { COVER_ARTS } from '@takesheet/common/cover-art.js'
import { LOGO_SHAPES } from '@takesheet/common/logo-art.js'
import { DARK_COLOURS, LIGHT_COLOURS } from '@takesheet/common/palette.js'
import sharp from 'sharp'

import {
  listPaths, readText, readXml, resolveProjectPath
} from '#test/helpers/native/project-files.js'

function formatCatalogColour ({ color }) {
  const { red, green, blue } = color.components
  return `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase()
}

/** Maps 'text_muted' and 'dark_text_muted' to the palette's value of `textMuted`. */
function getPaletteColour (resourceName) {
  const colours = resourceName.startsWith('dark_') ? DARK_COLOURS : LIGHT_COLOURS
  const role = resourceName
    .replace(/^dark_/, '')
    .replace(/_(\w)/g, (match, letter) => letter.toUpperCase())
  return colours[role]
}

test("the icon is the app's logo", () => {
  const [, ...glyphRects] = readXml('assets/icon.svg').svg[0].rect

  assert.deepEqual(
    glyphRects.map(({ x, y, width, height, fill }) => [x, y, width, height, fill].join()),
    LOGO_SHAPES.map(({ x, y, width, height, colour }) => [x, y, width, height, colour].join())
  )
})

test('the App Store icon is 1024 px and has no alpha channel', async () => {
  const path = resolveProjectPath('ios/Takesheet/Images.xcassets/AppIcon.appiconset/icon.png')

  const { width, height, hasAlpha } = await sharp(path).metadata()

  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false })
})

test('the widgets have an image of every generated cover', () => {
  const expectedPaths = COVER_ARTS.map(({ name }) => `assets/covers/${name}.jpg`)

  assert.deepEqual(listPaths(/^assets\/covers\//).sort(), expectedPaths.sort())
})

test("iOS colours are the palette's", () => {
  for (const path of listPaths(/\.colorset\//)) {
    const role = basename(dirname(path), '.colorset')

    const colours = JSON.parse(readText(path)).colors.map(formatCatalogColour)

    assert.deepEqual(colours, [LIGHT_COLOURS[role], DARK_COLOURS[role]])
  }
})

test("Android colours are the palette's", () => {
  const [{ color: colours }] = readXml('android/app/src/main/res/values/colors.xml').resources

  for (const { name, '#text': colour } of colours) {
    assert.equal(colour, getPaletteColour(name), name)
  }
})
