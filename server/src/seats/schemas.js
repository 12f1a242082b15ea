import { tokenSchema } from '../auth/schemas.js'
import {
  booleanSchema, buildArraySchema, buildNullableSchema, buildObjectSchema, integerSchema,
  stringSchema, timestampSchema, uuidSchema
} from '../http/schemas.js'
import { userSchema } from '../users/schemas.js'

const studentSchema = buildObjectSchema({
  id: uuidSchema,
  displayName: buildNullableSchema(stringSchema),
  avatarUrl: buildNullableSchema(stringSchema),
  albumId: buildNullableSchema(uuidSchema),
  takeCount: integerSchema,
  durationMs: integerSchema,
  lastTakeAt: buildNullableSchema(timestampSchema),
  isSuspended: booleanSchema
})

const poolSchema = buildObjectSchema({
  seats: integerSchema,
  code: stringSchema,
  url: stringSchema,
  isActive: booleanSchema,
  students: buildArraySchema(studentSchema)
})

const poolResponses = { 200: buildObjectSchema({ pool: buildNullableSchema(poolSchema) }) }

export const getSeatsSchema = {
  summary: "Get the caller's seat pool and its students",
  response: poolResponses
}

export const redeemSeatCodeSchema = {
  summary: 'Claim a seat and get the album shared with its teacher',
  body: buildObjectSchema({ code: tokenSchema }),
  response: { 200: buildObjectSchema({ albumId: uuidSchema, user: userSchema }) }
}

export const replaceSeatCodeSchema = {
  summary: 'Replace the seat code; existing claims remain',
  response: poolResponses
}

export const releaseSeatSchema = {
  summary: "Free a student's seat; the shared album remains",
  params: buildObjectSchema({ studentId: uuidSchema }),
  response: poolResponses
}
