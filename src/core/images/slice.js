import { createSlice } from '@reduxjs/toolkit'

/** The local file of each cover and avatar. Views never load one from the server directly. */
export const imagesSlice = createSlice({
  name: 'images',
  initialState: { urisByImageUrl: {} },
  reducers: {
    setImageUris (state, { payload: urisByImageUrl }) {
      Object.assign(state.urisByImageUrl, urisByImageUrl)
    }
  },
  selectors: {
    /** `imageUrl` is a `coverUrl` or an `avatarUrl`. Undefined until the picture is stored. */
    selectImageUri: (state, imageUrl) => state.urisByImageUrl[imageUrl]
  }
})

export const { setImageUris } = imagesSlice.actions
export const { selectImageUri } = imagesSlice.selectors
