import { randomUUID } from 'node:crypto'

export const REQUEST_ID_HEADER = 'x-request-id'
const REQUEST_ID_PATTERN = /^[\w-]{1,64}$/
const ID_PARAMETER_PATTERN = /:(id|\w+Id)\b/g

/**
 * Returns the route's pattern with only its id parameters filled in. Tokens, codes and the query
 * are never logged, and neither is an unmatched URL, which could be a mistyped sign-in link.
 */
function redactUrl (request) {
  const pattern = request.routeOptions.url ?? '[unmatched]'
  return pattern.replace(ID_PARAMETER_PATTERN, (_, name) => request.params[name])
}

export function buildLoggerOptions (config) {
  return {
    level: config.logLevel,
    // PostgreSQL quotes row values in `detail`, and pg attaches its connection as `client`.
    redact: { paths: ['err.detail', 'err.client', 'err.rawPacket'], remove: true },
    serializers: {
      req: request => ({ method: request.method, url: redactUrl(request), ip: request.ip })
    }
  }
}

/** Keeps a proxy's request id, so that one id finds the request in both logs. */
export function getRequestId (rawRequest) {
  const requestId = rawRequest.headers[REQUEST_ID_HEADER] ?? ''
  return REQUEST_ID_PATTERN.test(requestId) ? requestId : randomUUID()
}
