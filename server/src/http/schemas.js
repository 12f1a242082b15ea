// JSON Schema building blocks for the routes' requests and responses.
import { COLOURS } from '@takesheet/common/takes.js'

export const stringSchema = { type: 'string' }
export const integerSchema = { type: 'integer' }
export const numberSchema = { type: 'number' }
export const booleanSchema = { type: 'boolean' }
export const colourSchema = { type: 'string', enum: COLOURS }
export const noContentSchema = { type: 'null', description: 'No content' }
export const binarySchema = { type: 'string', format: 'binary' }

// Lower case only, so that two ids are equal in JavaScript whenever they are in PostgreSQL.
export const uuidSchema = { type: 'string', pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }

// The pattern excludes what RFC 3339 allows and Date or PostgreSQL refuse: year 0, leap seconds
// and offsets beyond 15 hours.
export const timestampSchema = {
  type: 'string',
  format: 'date-time',
  pattern: '^[1-8][\\d-]{9}T\\d\\d:\\d\\d:[0-5]\\d(\\.\\d{1,9})?(Z|[+-](0\\d|1[0-5]):\\d\\d)$'
}

/** Text is trimmed before validation, so this also refuses text that is only white space. */
export function buildTextSchema (maxLength) {
  return { type: 'string', minLength: 1, maxLength }
}

export function buildNullableSchema (schema) {
  return { ...schema, type: [schema.type, 'null'] }
}

export function buildArraySchema (itemSchema) {
  return { type: 'array', items: itemSchema }
}

/** Ids in their new order. A client's list can also hold rows that were deleted meanwhile. */
export function buildOrderSchema (maxRowCount) {
  return { type: 'array', items: uuidSchema, maxItems: 2 * maxRowCount }
}

/** Properties that the schema does not list are removed from requests and responses. */
export function buildObjectSchema (requiredProperties, optionalProperties = {}) {
  return {
    type: 'object',
    additionalProperties: false,
    required: Object.keys(requiredProperties),
    properties: { ...requiredProperties, ...optionalProperties }
  }
}

/** The body of a PATCH: at least one of `properties`. */
export function buildChangesSchema (properties) {
  const anyOf = Object.keys(properties).map(name => ({ required: [name] }))
  return { ...buildObjectSchema({}, properties), anyOf }
}

/** The response to a write inside an album: `properties`, and each changed album's revision. */
export function buildWriteResponses (properties = {}) {
  const revisions = { type: 'object', additionalProperties: integerSchema }
  return { 200: buildObjectSchema({ ...properties, revisions }) }
}

export function buildFileResponses (contentType) {
  return { 200: { description: 'The file', content: { [contentType]: { schema: binarySchema } } } }
}

export const idParamsSchema = buildObjectSchema({ id: uuidSchema })
export const emptyResponses = { 200: buildObjectSchema({}) }
