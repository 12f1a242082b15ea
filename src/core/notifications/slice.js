import { createAction, createSlice } from '@reduxjs/toolkit'

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { permissionStatus: 'undetermined' },
  reducers: {
    setPushPermissionStatus (state, { payload: permissionStatus }) {
      state.permissionStatus = permissionStatus
    }
  },
  selectors: {
    selectIsPushDenied: state => state.permissionStatus === 'denied'
  }
})

/** Payload: `{ title, body, url }`, a message that arrived in the foreground. */
export const receivePushMessage = createAction('notifications/receivePushMessage')

export const { setPushPermissionStatus } = notificationsSlice.actions
export const { selectIsPushDenied } = notificationsSlice.selectors
