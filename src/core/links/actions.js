import { createAction } from '@reduxjs/toolkit'

/** Payload: a result of `parseLink` or `parsePastedText`. */
export const openLink = createAction('links/openLink')
