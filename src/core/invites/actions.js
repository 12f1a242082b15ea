import { createAction } from '@reduxjs/toolkit'

// These are operations. Their payload is an invite token, and their result is one of:
//   { preview }      the user can join
//   { albumId }      the user is a member, and the album is in the library
//   { refusalCode }  `invite_expired` or `invite_invalid`

export const loadInvite = createAction('invites/loadInvite')
export const joinAlbum = createAction('invites/joinAlbum')
