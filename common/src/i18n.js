import en from './translations/en/index.js'
import es from './translations/es/index.js'
import et from './translations/et/index.js'

export const LANGUAGES = ['en', 'es', 'et']
export const DEFAULT_LANGUAGE = 'en'

/** Options for i18next's `init`. Values are not escaped here; each renderer escapes its output. */
export const I18N_OPTIONS = {
  resources: { en: { translation: en }, es: { translation: es }, et: { translation: et } },
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false }
}

/** Returns the first supported language among BCP 47 `languageTags`, or the default. */
export function resolveLanguage (languageTags) {
  const languages = languageTags.filter(Boolean).map(tag => tag.split(/[-_]/)[0].toLowerCase())
  return languages.find(language => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE
}
