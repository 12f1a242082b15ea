import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { getAvatarColour, getCoverArt } from '@takesheet/common/cover-art.js'
import { AVATAR_COLOURS } from '@takesheet/common/palette.js'
import { getPathAttributes } from '@takesheet/common/shapes.js'

const ids = fc.sample(fc.uuid(), { seed: 1, numRuns: 500 })

test('album ids reach every pairing of six motifs and six gradients', () => {
  const names = new Set(ids.map(id => getCoverArt(id).name))

  assert.equal(names.size, 36)
})

test('user ids reach every avatar colour', () => {
  assert.deepEqual(new Set(ids.map(getAvatarColour)), new Set(AVATAR_COLOURS))
})

test('a shape with a strokeWidth is outlined and not filled', () => {
  const shape = { type: 'circle', x: 5, y: 5, radius: 2, colour: 'red', strokeWidth: 1 }

  const { fill, stroke } = getPathAttributes(shape)

  assert.deepEqual({ fill, stroke }, { fill: 'none', stroke: 'red' })
})
