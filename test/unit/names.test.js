import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getFirstName, getInitial } from '@takesheet/common/names.js'

test('skips a leading emoji in the first name', () => {
  assert.equal(getFirstName('🥁 Kim Ito'), 'Kim')
})

test('keeps a name in a script without letter case whole', () => {
  assert.equal(getFirstName('伊藤 金'), '伊藤 金')
})

test('takes the first letter as the initial, in upper case', () => {
  assert.equal(getInitial('🥁 õie'), 'Õ')
})

test('takes a whole emoji as the initial of a name without letters', () => {
  assert.equal(getInitial('🥁'), '🥁')
})
