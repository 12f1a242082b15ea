import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildAppLink, parseLink, parsePastedText } from '@takesheet/common/links.js'

const TOKEN = '-bCdEfGhIjKlMnOpQrStU_'

function buildLink (type, id, parameters = {}) {
  return { type, id, parameters }
}

const PASTED_INVITES = {
  'a link in a sentence': `Join us (https://takesheet.example/invite/${TOKEN}). See you!`,
  'a link with a trailing slash': `https://takesheet.example/invite/${TOKEN}/`,
  'a link after another link': `https://example.com/about https://a.example/invite/${TOKEN}`,
  'a link that the keyboard capitalized': `Https://takesheet.example/invite/${TOKEN}`,
  'a link without its scheme': `takesheet.example/invite/${TOKEN}`,
  'a bare token with white space': `\n ${TOKEN}\u00a0`
}

for (const [description, text] of Object.entries(PASTED_INVITES)) {
  test(`finds the invite in ${description}`, () => {
    assert.deepEqual(parsePastedText(text, 'invite'), buildLink('invite', TOKEN))
  })
}

test('reads a seat code regardless of case, spaces and dashes', () => {
  assert.deepEqual(parsePastedText(' k7qm – 4xpd ', 'invite'), buildLink('seat', 'K7QM4XPD'))
})

const PASTED_SEAT_CODES = {
  'as the app shows it': 'Open the app, then K7QM 4XPD. See you next week!',
  'in lower case': 'the code is k7qm-4xpd, see you',
  'after a phone number': 'Call 5551 0100 or use K7QM4XPD'
}

for (const [description, text] of Object.entries(PASTED_SEAT_CODES)) {
  test(`finds a seat code in a message, ${description}`, () => {
    assert.deepEqual(parsePastedText(text, 'invite'), buildLink('seat', 'K7QM4XPD'))
  })
}

test('does not read two short words of a message as a seat code', () => {
  assert.equal(parsePastedText('see you next week', 'invite'), null)
})

test('returns null for text without a link or code', () => {
  assert.equal(parsePastedText('see you on Tuesday', 'invite'), null)
})

test('parses the parameters of a link that it built', () => {
  const url = buildAppLink('takes', 'take-1', { atMs: 83_000 })

  assert.deepEqual(parseLink(url), buildLink('takes', 'take-1', { atMs: '83000' }))
})

test('refuses a sign-in code on the custom scheme', () => {
  assert.equal(parseLink(`takesheet://sign-in/${TOKEN}`), null)
})
