import { createHash, randomBytes } from 'node:crypto'

/** Returns `length` random base64url characters, which hold 6 bits each. */
export function generateToken (length) {
  return randomBytes(length).toString('base64url').slice(0, length)
}

/** Tokens are long and random, so an unsalted hash is enough to make a stored one useless. */
export function hashToken (token) {
  return createHash('sha256').update(token).digest('base64url')
}
