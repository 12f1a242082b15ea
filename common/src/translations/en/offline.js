export default {
  banner: {
    offline: 'Offline. You can still record.',
    offlineWithTakes_one: 'Offline. {{count}} take will upload later.',
    offlineWithTakes_other: 'Offline. {{count}} takes will upload later.',
    offlineWithEdits_one: 'Offline. {{count}} change will be sent later.',
    offlineWithEdits_other: 'Offline. {{count}} changes will be sent later.',
    overQuota: 'Storage is full. Playback is paused.',
    takesNeedSpace_one: '{{count}} take is waiting for space.',
    takesNeedSpace_other: '{{count}} takes are waiting for space.',
    failingTakes_one: '{{count}} take needs your attention.',
    failingTakes_other: '{{count}} takes need your attention.',
    failingEdits_one: '{{count}} change couldn’t be sent.',
    failingEdits_other: '{{count}} changes couldn’t be sent.'
  },
  fix: 'Fix',

  title: 'Waiting to send',
  explanation: 'Everything here is safe on this phone, and is sent as soon as it can be.',
  noConnection: 'You’re offline.',
  connecting: 'Connecting…',
  sections: { take: 'Takes', edit: 'Changes' },
  allSentTitle: 'Everything is sent',
  allSentMessage: 'Takes and changes you make without a connection wait here.',

  states: {
    offline: 'Waiting for a connection',
    sending: 'Sending',
    waitingForTake: 'Waiting for its take',
    blocked: 'Waiting for an earlier change',
    failing: 'Couldn’t be sent'
  },
  discardTitle: 'Discard this change?',
  discardMessage: 'It won’t be sent, and the changes after it can go ahead.',
  discardDestinationMessage:
    'Changes that depend on it are lost too. Its takes stay on this phone until you choose ' +
    'another track for them.',

  edits: {
    createAlbum: 'New album',
    renameAlbum: 'Rename album',
    setCover: 'New cover',
    removeCover: 'Remove cover',
    reorderAlbums: 'Reorder albums',
    deleteAlbum: 'Delete album',
    restoreAlbum: 'Restore album',
    createTrack: 'New track',
    renameTrack: 'Rename track',
    updateTrack: 'Track colour',
    setMainTake: 'Set main take',
    reorderTracks: 'Reorder tracks',
    deleteTrack: 'Delete track',
    restoreTrack: 'Restore track',
    renameTake: 'Rename take',
    setTakeColour: 'Take colour',
    updateTake: 'Beat correction',
    moveTake: 'Move take',
    retryTake: 'Retry take',
    markTakeOpened: 'Mark take as heard',
    deleteTake: 'Delete take',
    restoreTake: 'Restore take',
    eraseTake: 'Erase take',
    createComment: 'New comment',
    updateCommentBody: 'Edit comment',
    updateCommentDone: 'Comment done or reopened',
    deleteComment: 'Delete comment',
    renameUser: 'Your name',
    updateProfile: 'Your settings',
    setAvatar: 'New photo',
    removeAvatar: 'Remove photo'
  }
}
