import axios from 'axios'

import { buildWebLink, LINK_TOKEN_LENGTH } from '@takesheet/common/links.js'

import { insertSignInCode } from '#server/auth/queries.js'
import { redeemSignInCode } from '#server/auth/service.js'
import { generateToken } from '#server/auth/tokens.js'

/** Stores a code without sending an email, so the limit on sign-in emails does not apply. */
async function createSignInCode ({ database }, email) {
  const code = generateToken(LINK_TOKEN_LENGTH)
  await insertSignInCode(database, { code, email })
  return code
}

export async function createSignInLink (context, email) {
  return buildWebLink(context.config.publicUrl, 'sign-in', await createSignInCode(context, email))
}

export async function createSignedInClient (context, apiUrl, email) {
  const signInCode = await createSignInCode(context, email)
  const { token } = await redeemSignInCode(context, { signInCode })
  const headers = { authorization: `Bearer ${token}` }
  return axios.create({ baseURL: apiUrl, headers, proxy: false })
}
