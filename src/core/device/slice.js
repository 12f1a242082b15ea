import { createAction, createSlice } from '@reduxjs/toolkit'

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isCellular: false,
    isActive: true,
    isSystemDialogOpen: false,
    isStorageUnreadable: false,
    languageTags: []
  },
  reducers: {
    setOnline (state, { payload: isOnline }) {
      state.isOnline = isOnline
    },
    // A connection can be up and pass nothing, so only a response from the server sets isOnline.
    setNetworkStatus (state, { payload: { isConnected, isCellular } }) {
      state.isOnline &&= isConnected
      state.isCellular = isCellular
    },
    setAppActive (state, { payload: isActive }) {
      state.isActive = isActive
    },
    setSystemDialogOpen (state, { payload: isSystemDialogOpen }) {
      state.isSystemDialogOpen = isSystemDialogOpen
    },
    setStorageUnreadable (state, { payload: isStorageUnreadable }) {
      state.isStorageUnreadable = isStorageUnreadable
    },
    setLanguageTags (state, { payload: languageTags }) {
      state.languageTags = languageTags
    }
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsCellular: state => state.isCellular,
    selectIsAppActive: state => state.isActive,
    selectIsSystemDialogOpen: state => state.isSystemDialogOpen,
    selectIsStorageUnreadable: state => state.isStorageUnreadable,
    selectLanguageTags: state => state.languageTags
  }
})

/** Ends every backoff at once and synchronizes the library. */
export const retryRequests = createAction('device/retryRequests')

export const {
  setAppActive, setLanguageTags, setNetworkStatus, setOnline, setStorageUnreadable,
  setSystemDialogOpen
} = deviceSlice.actions
export const {
  selectIsAppActive, selectIsCellular, selectIsOnline, selectIsStorageUnreadable,
  selectIsSystemDialogOpen, selectLanguageTags
} = deviceSlice.selectors
