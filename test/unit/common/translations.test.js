import assert from 'node:assert/strict'
import { test } from 'node:test'

import { HTTP_STATUS_BY_ERROR_CODE } from '@takesheet/common/error-codes.js'
import { DEFAULT_LANGUAGE, I18N_OPTIONS, LANGUAGES } from '@takesheet/common/i18n.js'

function flattenMessages (messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) => {
    const key = prefix + name
    return typeof value === 'string' ? [[key, value]] : flattenMessages(value, `${key}.`)
  })
}

function getMessages (language) {
  return new Map(flattenMessages(I18N_OPTIONS.resources[language].translation))
}

function listPlaceholders (message = '') {
  return [...new Set(message.match(/{{\w+/g))].sort().join()
}

const defaultMessages = getMessages(DEFAULT_LANGUAGE)
const keys = [...defaultMessages.keys()]

for (const language of LANGUAGES.filter(language => language !== DEFAULT_LANGUAGE)) {
  const messages = getMessages(language)

  test(`${language} has the same keys as ${DEFAULT_LANGUAGE}`, () => {
    assert.deepEqual([...messages.keys()].sort(), [...keys].sort())
  })

  test(`${language} has the same placeholders as ${DEFAULT_LANGUAGE}`, () => {
    const differingKeys = keys.filter(key =>
      listPlaceholders(messages.get(key)) !== listPlaceholders(defaultMessages.get(key))
    )

    assert.deepEqual(differingKeys, [])
  })
}

test('each plural has a singular and a plural form', () => {
  const stems = keys.filter(key => /_(one|other)$/.test(key)).map(key => key.replace(/_\w+$/, ''))
  const expectedKeys = stems.flatMap(stem => [`${stem}_one`, `${stem}_other`])

  assert.deepEqual(expectedKeys.filter(key => !defaultMessages.has(key)), [])
})

for (const language of LANGUAGES) {
  test(`${language} uses typographic quotation marks and apostrophes`, () => {
    const messages = [...getMessages(language).values()]

    assert.deepEqual(messages.filter(message => /['"]/.test(message)), [])
  })
}

test('each nested message refers to an existing key', () => {
  const messages = LANGUAGES.flatMap(language => [...getMessages(language).values()])
  const nestedKeys = [...messages.join().matchAll(/\$t\((.+?)\)/g)].map(match => match[1])

  assert.deepEqual(nestedKeys.filter(key => !defaultMessages.has(key)), [])
})

test('each error code of the API has a message', () => {
  const codes = Object.keys(HTTP_STATUS_BY_ERROR_CODE)

  assert.deepEqual(codes.filter(code => !defaultMessages.has(`errors.${code}`)), [])
})
