import assert from 'node:assert/strict'
import { test } from 'node:test'

import { LANGUAGES } from '@takesheet/common/i18n.js'
import { parsePastedText } from '@takesheet/common/links.js'

import { renderSignInEmail } from '#server/emails/sign-in-email.js'

const CODE = 'abcdefghij-ABCDEFGHI_0'
const SIGN_IN_URL = `https://takesheet.example/sign-in/${CODE}`

function renderEmail (language = 'en') {
  return renderSignInEmail({ language, url: SIGN_IN_URL, code: CODE })
}

test('puts the link and the code on lines of their own in the text part', () => {
  const lines = renderEmail().text.split('\n')

  assert.deepEqual(lines.filter(line => line.includes(CODE)), [SIGN_IN_URL, CODE])
})

test('has a text part that can be pasted into the app whole', () => {
  const { type, id } = parsePastedText(renderEmail().text)

  assert.deepEqual([type, id], ['sign-in', CODE])
})

test('refers to no URL but the sign-in link in the HTML part', () => {
  assert.deepEqual(renderEmail().html.match(/https?:[^"\s]+/g), [SIGN_IN_URL])
})

test('states the lifetime of the link in each language', () => {
  const lifetimes = LANGUAGES.map(language => renderEmail(language).html.match(/15 minut\w+/)[0])

  assert.deepEqual(lifetimes, ['15 minutes', '15 minutos', '15 minutit'])
})
