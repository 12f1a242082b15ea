import { createAction, createSlice, freeze, isAnyOf, original } from '@reduxjs/toolkit'

import { retryRequests, setNetworkStatus, setOnline } from '#core/device/index.js'
import {
  applyMutationToAlbum, confirmMutation, getDefinition, getMutationAlbumIds, rejectMutation
} from '#core/queue/index.js'

import { UNSYNCED_REVISION, mergeOpenedState } from './album-state.js'

function raiseLatestRevisions (state, revisions) {
  for (const [albumId, revision] of Object.entries(revisions)) {
    const latestRevision = state.latestRevisions[albumId] ?? UNSYNCED_REVISION
    state.latestRevisions[albumId] = Math.max(latestRevision, revision)
  }
}

function applyConfirmedMutation (state, { payload: { mutation, response } }) {
  const revisions = response.revisions ?? {}
  for (const albumId of getMutationAlbumIds(mutation)) {
    const storedAlbum = original(state).albumsById[albumId]
    const isInSnapshot = storedAlbum?.revision >= revisions[albumId]
    if (isInSnapshot) continue
    const album = applyMutationToAlbum(storedAlbum, mutation)
    if (album) state.albumsById[albumId] = album
    else delete state.albumsById[albumId]
  }
  raiseLatestRevisions(state, revisions)
  // The profile and the album order have no revision, so a read in flight may predate this edit.
  if (!response.revisions && !getDefinition(mutation).isSilent) state.isListStale = true
}

function markListStale (state) {
  state.isListStale = true
}

function isConnectionLoss (action) {
  return (setOnline.match(action) && !action.payload) ||
    (setNetworkStatus.match(action) && !action.payload.isConnected)
}

/** The albums as the server confirmed them. Views read them through selectors.js. */
export const librarySlice = createSlice({
  name: 'library',
  initialState: {
    albumsById: {},
    // The highest revision seen of each album. An album stored at another revision is fetched.
    latestRevisions: {},
    isListStale: true,
    isFetchingList: false,
    syncCount: 0,
    syncErrorCode: null
  },
  // A shallow `freeze` keeps Immer from visiting every value of every take's waveform.
  reducers: {
    loadAlbums (state, { payload: albumsById }) {
      state.albumsById = freeze(albumsById)
      for (const { id, revision } of Object.values(albumsById)) state.latestRevisions[id] = revision
    },
    /** Fetches the user and the album list again. */
    requestSync: markListStale,
    startListFetch (state) {
      state.isListStale = false
      state.isFetchingList = true
    },
    receiveAlbumList (state, { payload: { albums, revisions } }) {
      Object.assign(state.latestRevisions, revisions)
      for (const { id, sortIndex } of albums) {
        if (state.albumsById[id]) state.albumsById[id].sortIndex = sortIndex
      }
    },
    receiveSnapshotAlbum (state, { payload: album }) {
      if (album.revision < state.latestRevisions[album.id]) return
      state.albumsById[album.id] = freeze(album)
      state.latestRevisions[album.id] = album.revision
    },
    /** Payload: `{ [albumId]: revision }`, from an event or a write response. */
    receiveRevisions (state, { payload: revisions }) {
      raiseLatestRevisions(state, revisions)
    },
    receiveTake (state, { payload: { take, revision } }) {
      const album = state.albumsById[take.albumId]
      if (album && revision > album.revision && revision >= state.latestRevisions[album.id]) {
        album.takesById[take.id] = mergeOpenedState(album.takesById[take.id], take)
      }
      raiseLatestRevisions(state, { [take.albumId]: revision })
    },
    removeAlbum (state, { payload: albumId }) {
      delete state.albumsById[albumId]
      delete state.latestRevisions[albumId]
    },
    finishSync (state) {
      state.isFetchingList = false
      state.syncCount++
      state.syncErrorCode = null
    },
    failSync (state, { payload: errorCode }) {
      state.isListStale = true
      state.syncErrorCode = errorCode
    }
  },
  // While offline, the retries of the list request are what detects that the server is back.
  extraReducers: builder => builder
    .addCase(confirmMutation, applyConfirmedMutation)
    .addMatcher(isAnyOf(retryRequests, rejectMutation, isConnectionLoss), markListStale),
  selectors: {
    selectConfirmedAlbums: state => state.albumsById,
    selectLatestRevisions: state => state.latestRevisions,
    selectLatestRevision: (state, albumId) => state.latestRevisions[albumId],
    selectIsListStale: state => state.isListStale,
    selectIsFetchingList: state => state.isFetchingList,
    /** False until the first complete sync of this launch. */
    selectHasSynced: state => state.syncCount > 0,
    selectSyncCount: state => state.syncCount,
    selectSyncErrorCode: state => state.syncErrorCode
  }
})

/** An operation that settles when the library is up to date, for pull to refresh. */
export const refreshLibrary = createAction('library/refreshLibrary')

export const {
  failSync, finishSync, loadAlbums, receiveAlbumList, receiveRevisions, receiveSnapshotAlbum,
  receiveTake, removeAlbum, requestSync, startListFetch
} = librarySlice.actions
export const {
  selectConfirmedAlbums, selectHasSynced, selectIsFetchingList, selectIsListStale,
  selectLatestRevision, selectLatestRevisions, selectSyncCount, selectSyncErrorCode
} = librarySlice.selectors
