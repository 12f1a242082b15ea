import { buildObjectSchema, buildTextSchema } from '../http/schemas.js'
import { userSchema } from '../users/schemas.js'

// Large enough for the three certificates in an App Store receipt.
const MAX_RECEIPT_LENGTH = 16_384

export const verifyPurchaseSchema = {
  summary: 'Verify a purchase with its store, which also names the product',
  body: buildObjectSchema({
    store: { type: 'string', enum: ['app_store', 'play_store'] },
    receipt: buildTextSchema(MAX_RECEIPT_LENGTH)
  }),
  response: { 200: userSchema }
}
