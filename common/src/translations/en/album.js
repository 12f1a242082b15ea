export default {
  actions: 'Album actions',
  play: 'Play',
  playAlbum: 'Play album',
  track: 'Track',
  newTrack: 'New track',
  trackAdded: 'Added “{{title}}”',
  playTrack: 'Play from {{title}}',
  pauseTrack: 'Pause {{title}}',
  renameTrack: 'Rename track',
  colourDetail: 'Everyone in the album sees this colour.',

  emptyTitle: 'No tracks yet',
  emptyMessage: 'A track is one song, with all its takes.',
  goneTitle: 'This album is gone',
  goneMessage: 'It was deleted, or you are no longer a member.',
  errorTitle: 'Couldn’t load this album',

  renameAlbum: 'Rename album',
  chooseCover: 'Choose cover photo',
  removeCover: 'Remove cover photo',
  deleteAlbum: 'Delete album',
  deleteDetail: 'For every member',

  needsConnection: 'Needs a connection',
  offlineNotice: 'You’re offline. This needs a connection.',
  shareOffline: 'You’re offline. Sharing needs a connection.',

  download: 'Download album',
  startsWhenOnline: 'Starts when online',
  downloading: 'Downloading: {{cachedCount}} of {{takeCount}} done',
  downloadWaiting: 'Downloads when online: {{cachedCount}} of {{takeCount}} done',
  stop: 'Stop',
  stopDownload: 'Stop downloading',
  downloaded: 'Downloaded',
  downloadedMessage: 'Every take of this album plays offline.',

  members: 'Members',
  membersDetail: 'Everyone can listen, comment and add takes.',
  you: 'You',
  creator: 'Created the album',
  unnamedMember: 'New member',
  remove: 'Remove',
  removeMember: 'Remove {{name}}',
  removeTitle: 'Remove {{name}}?',
  removeMessage: 'They will no longer hear this album. Their takes and comments stay, and every ' +
    'link shared so far stops working.',
  leave: 'Leave',
  leaveAlbum: 'Leave album',
  leaveTitle: 'Leave “{{title}}”?',
  leaveMessage: 'You’ll need a new link to come back. Your takes stay in the album and count ' +
    'towards your storage, until you delete them in Storage & plan.',
  left: 'You left “{{title}}”',

  revokeLinks: 'Revoke links',
  revokeTitle: 'Revoke all links?',
  revokeMessage:
    'Every link shared so far stops working. Members stay, and you can share a new link any time.',
  linksRevoked: 'The links no longer work.',

  report: 'Report',
  reportTitle: 'Report this album',
  reportMessage: 'It goes to the Takesheet team with your email address. Members aren’t told.',
  reportReason: 'What’s wrong?',
  sendReport: 'Send report',
  reported: 'Report sent. Thank you.'
}
