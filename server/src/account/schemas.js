import { noContentSchema } from '../http/schemas.js'

export const deleteAccountSchema = {
  summary: 'Delete the account with its takes and personal data; comments remain without a name',
  response: { 204: noContentSchema }
}
