import i18next from 'i18next'

import { I18N_OPTIONS } from '@takesheet/common/i18n.js'

const i18n = i18next.createInstance()
await i18n.init(I18N_OPTIONS)

/** Returns i18next's `t` for `language`. It does not escape the values that it interpolates. */
export function getTranslator (language) {
  return i18n.getFixedT(language)
}
