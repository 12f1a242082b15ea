import swagger from '@fastify/swagger'
import { HTTP_STATUS_BY_ERROR_CODE } from '@takesheet/common/error-codes.js'
import { binarySchema, stringSchema } from '../http/schemas.js'

const errorSchema = {
  $id: 'Error',
  description: 'A refusal or failure. Some codes add fields, such as `field` or `limit`.',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string', enum: Object.keys(HTTP_STATUS_BY_ERROR_CODE) },
    message: stringSchema
  }
}

/** Adds what holds for every route, and the binary bodies that Fastify does not validate. */
function describeRoute ({ schema = {}, url, route }) {
  const isBinary = schema.consumes?.includes('application/octet-stream')
  return {
    url,
    schema: {
      ...schema,
      body: isBinary ? binarySchema : schema.body,
      security: route.config?.isPublic ? [] : [{ sessionToken: [] }],
      response: { ...schema.response, default: { $ref: `${errorSchema.$id}#` } }
    }
  }
}

/** Serves a document that describes every route registered after this call. */
export async function registerOpenApi (server) {
  server.addSchema(errorSchema)
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Takesheet API', version: '1' },
      servers: [{ url: server.context.config.publicUrl }],
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } }
    },
    refResolver: { buildLocalReference: schema => schema.$id },
    transform: describeRoute
  })

  const options = { config: { isPublic: true }, schema: { hide: true } }
  server.get('/openapi.json', options, async () => server.swagger())
}
