import { createAction } from '@reduxjs/toolkit'

export const pickAvatar = createAction('profile/pickAvatar')
