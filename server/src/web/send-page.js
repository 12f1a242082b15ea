import detectInAppBrowser from 'inapp-spy'

import { LANGUAGES, resolveLanguage } from '@takesheet/common/i18n.js'

import { getTranslator } from '../i18n.js'
import { LEGAL_PAGE_KEY_BY_PATH } from './legal-pages.js'
import { renderTemplate } from './render-template.js'

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  language, name: getTranslator(language)('settings.languageName')
}))

/** `?language=` takes precedence over Accept-Language. */
function getLanguage (request) {
  return resolveLanguage([request.query.language, request.languages()].flat())
}

function listStoreLinks ({ appStoreUrl, playStoreUrl }) {
  return [{ name: 'App Store', url: appStoreUrl }, { name: 'Google Play', url: playStoreUrl }]
    .filter(link => link.url)
}

/** Renders `template` with `values` in the visitor's language. */
export function sendPage (reply, { template, ...values }) {
  const { request, server } = reply
  const language = getLanguage(request)
  return reply.type('text/html; charset=utf-8').send(renderTemplate(template, {
    ...values,
    t: getTranslator(language),
    language,
    languageOptions: LANGUAGE_OPTIONS,
    legalPageKeyByPath: LEGAL_PAGE_KEY_BY_PATH,
    storeLinks: listStoreLinks(server.context.config),
    isInAppBrowser: detectInAppBrowser({ ua: request.headers['user-agent'] }).isInApp
  }))
}
