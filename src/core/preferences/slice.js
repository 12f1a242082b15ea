import { createSlice } from '@reduxjs/toolkit'
import { DEFAULT_TEMPO_BPM } from '#audio/index.js'

/** Settings of this device, which persist across a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    viewMode: 'grid',
    albumSortOrder: 'manual',
    takeSortOrder: 'newest',
    recordButtonSide: 'right',
    lastTempo: DEFAULT_TEMPO_BPM,
    countInBars: 0,
    isRecorderClickOn: false,
    clickVolume: 0.7,
    areDoneCommentsHidden: false,
    // Apple supplies the user's name only once, so it is kept until a sign-in has delivered it.
    platformDisplayName: null,
    // An invite or seat link that opens after sign-in.
    pendingLink: null
  },
  reducers: {
    setPreferences (state, { payload: changes }) {
      Object.assign(state, changes)
    }
  },
  selectors: {
    selectPreferences: state => state,
    selectPreference: (state, name) => state[name]
  }
})

export const { setPreferences } = preferencesSlice.actions
export const { selectPreference, selectPreferences } = preferencesSlice.selectors
