export function findUserByEmail (database, email) {
  return database('users').where({ email }).first()
}

/** Unused sign-in codes hold the address without referring to the user's row. */
export function deleteSignInCodes (database, userId) {
  return database('signInCodes')
    .whereIn('email', database('users').where({ id: userId }).select('email'))
    .delete()
}

/** Foreign keys remove the user's other rows, and clear the author of their comments. */
export function deleteUser (database, id) {
  return database('users').where({ id }).delete()
}
