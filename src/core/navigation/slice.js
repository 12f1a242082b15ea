import { createSlice } from '@reduxjs/toolkit'

/** Navigation that sagas request. `NavigationBridge` performs each request and removes it. */
export const navigationSlice = createSlice({
  name: 'navigation',
  initialState: { requests: [] },
  reducers: {
    pushPage (state, { payload: path }) {
      state.requests.push({ method: 'pushPage', argument: path })
    },
    resetStack (state, { payload: paths }) {
      state.requests.push({ method: 'resetStack', argument: paths })
    },
    finishNavigation (state) {
      state.requests.shift()
    }
  },
  selectors: {
    selectNavigationRequest: state => state.requests[0]
  }
})

export const { finishNavigation, pushPage, resetStack } = navigationSlice.actions
export const { selectNavigationRequest } = navigationSlice.selectors
