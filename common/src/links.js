// Builds and parses every URL that opens the app. React Native's URL class parses only http and
// https, so the parser uses a regular expression.
import { findSeatCode } from './seat-codes.js'

export const APP_SCHEME = 'takesheet'
export const LINK_TOKEN_LENGTH = 22
/** First path segments of the https links that open the app. */
export const WEB_LINK_TYPES = ['invite', 'seat', 'sign-in']

// Another app can register our scheme, so it never carries a sign-in code.
const APP_LINK_TYPES = ['invite', 'seat', 'albums', 'tracks', 'takes']
const APP_LINK_TYPES_WITHOUT_ID = ['library', 'pending', 'record']

const URL_PATTERN = new RegExp(
  `(https?://[^/\\s]+/|${APP_SCHEME}://)([a-z-]+)(?:/([\\w-]+))?/?(?:\\?([\\w=&%-]*))?`,
  'gi'
)
const TOKEN_PATTERN = new RegExp(`(?:^|[^\\w-])([\\w-]{${LINK_TOKEN_LENGTH}})(?![\\w-])`)

export function buildWebLink (publicUrl, type, id) {
  return `${publicUrl}/${type}/${id}`
}

export function buildAppLink (type, id, parameters = {}) {
  const path = id ? `${type}/${id}` : type
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')
  return `${APP_SCHEME}://${path}${query && `?${query}`}`
}

function isKnownLink (prefix, type, id) {
  if (prefix.toLowerCase().startsWith('http')) return WEB_LINK_TYPES.includes(type) && Boolean(id)
  return (id ? APP_LINK_TYPES : APP_LINK_TYPES_WITHOUT_ID).includes(type)
}

/** Returns `{ type, id, parameters }` for the first of our links in `text`, or null. */
export function parseLink (text) {
  for (const [, prefix, type, id, query] of text.matchAll(URL_PATTERN)) {
    if (!isKnownLink(prefix, type, id)) continue
    const parameterEntries = query ? query.split('&').map(pair => pair.split('=')) : []
    return { type, id, parameters: Object.fromEntries(parameterEntries) }
  }
  return null
}

/**
 * Like `parseLink`, but also accepts a bare seat code or token. A sign-in code and an invite token
 * have the same format, so `tokenType` names the type of a bare token.
 */
export function parsePastedText (text, tokenType) {
  const link = parseLink(text)
  if (link) return link

  const token = text.match(TOKEN_PATTERN)?.[1]
  if (token) return { type: tokenType, id: token, parameters: {} }

  const seatCode = findSeatCode(text)
  return seatCode ? { type: 'seat', id: seatCode, parameters: {} } : null
}
