import 'intl-pluralrules'
import { I18N_OPTIONS } from '@takesheet/common/i18n.js'
import { createInstance } from 'i18next'

export function createI18n () {
  const i18n = createInstance()
  i18n.init(I18N_OPTIONS)
  return i18n
}
