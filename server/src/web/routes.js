import { constants } from 'node:http2'

import accepts from '@fastify/accepts'

import { IP_RATE_LIMIT } from '../rate-limits/ip-rate-limit.js'
import { buildAppleAppSiteAssociation, buildAssetLinks } from './app-associations.js'
import { ASSETS } from './assets.js'
import { getLegalPage, LEGAL_PAGE_KEY_BY_PATH } from './legal-pages.js'
import { getErrorPage, getInvitePage, getSeatPage, getSignInPage } from './link-pages.js'
import { sendPage } from './send-page.js'

const { HTTP_STATUS_INTERNAL_SERVER_ERROR } = constants

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "script-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'"
].join('; ')

const LINK_PAGE_GETTER_BY_PATH = {
  '/invite/:token': getInvitePage,
  '/seat/:code': getSeatPage,
  '/sign-in/:code': getSignInPage
}

function buildPublicRouteOptions (config) {
  return { config: { isPublic: true, ...config }, schema: { hide: true } }
}

function handlePageError (error, request, reply) {
  const page = getErrorPage(error)
  if (page.statusCode === HTTP_STATUS_INTERNAL_SERVER_ERROR) request.log.error(error)
  return sendPage(reply.code(page.statusCode), page)
}

async function registerPageRoutes (server) {
  await server.register(accepts)
  server.setErrorHandler(handlePageError)
  server.addHook('onSend', async (request, reply) => {
    reply.headers({ 'content-security-policy': CONTENT_SECURITY_POLICY, 'x-robots-tag': 'noindex' })
  })

  for (const [path, getPage] of Object.entries(LINK_PAGE_GETTER_BY_PATH)) {
    const options = buildPublicRouteOptions({ rateLimit: IP_RATE_LIMIT })
    server.get(path, options, async (request, reply) => sendPage(reply, await getPage(request)))
  }
  for (const [path, pageKey] of Object.entries(LEGAL_PAGE_KEY_BY_PATH)) {
    const page = getLegalPage(server.context.config, pageKey)
    server.get(path, buildPublicRouteOptions(), (request, reply) => sendPage(reply, page))
  }
}

export default async function registerWebRoutes (server) {
  const { config } = server.context

  server.register(registerPageRoutes)

  for (const { path, headers, body } of ASSETS) {
    server.get(path, buildPublicRouteOptions(), (request, reply) => {
      return reply.headers(headers).send(body)
    })
  }

  server.get('/.well-known/apple-app-site-association', buildPublicRouteOptions(), async () => {
    return buildAppleAppSiteAssociation(config)
  })

  server.get('/.well-known/assetlinks.json', buildPublicRouteOptions(), async () => {
    return buildAssetLinks(config)
  })
}
