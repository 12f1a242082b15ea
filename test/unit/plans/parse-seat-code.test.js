import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parseSeatCode } from '#core/seats/index.js'

test('ignores case, spaces and hyphens', () => {
  assert.equal(parseSeatCode(' k7qm - 4xpd\n'), 'K7QM4XPD')
})

test('finds the link in a pasted message', () => {
  assert.equal(parseSeatCode('Hi! https://takesheet.example/seat/K7QM4XPD. See you'), 'K7QM4XPD')
})

test('finds the code in a pasted message', () => {
  assert.equal(parseSeatCode('Enter the code K7QM 4XPD.'), 'K7QM4XPD')
})

test('refuses an incomplete code', () => {
  assert.equal(parseSeatCode('K7QM 4XP'), null)
})
