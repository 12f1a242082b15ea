import { createAction } from '@reduxjs/toolkit'

/** An operation that erases the account on the server, and then on this device. */
export const deleteAccount = createAction('account/deleteAccount')
