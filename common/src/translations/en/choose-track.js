export default {
  title: 'Choose a track',
  chooseAlbum: 'Choose an album',

  album: 'Album',
  track: 'Track',
  take: 'Take',
  albumTitle: 'Album title',
  trackTitle: 'Track title',
  takeName: 'Take name',
  current: 'current',
  change: 'Change',
  changeAlbum: 'Change album',

  findAlbum: 'Find an album',
  findTrack: 'Find a track',
  moreOptions_one: '{{count}} more. Search to find it.',
  moreOptions_other: '{{count}} more. Search to find them.',
  noMatches: 'Nothing has that name.',

  onlyYou: 'Only you can hear it',
  audience_one: '{{names}} can hear it',
  audience_other: '{{names}} can hear it',
  gainsAccess_one: '{{names}} will get access to this take and its comments.',
  gainsAccess_other: '{{names}} will get access to this take and its comments.',

  saveTo: 'Save to {{title}}',
  moveTo: 'Move to {{title}}',
  saveAndRecord: 'Save and record another',

  goneTitle: 'Choose another track',
  goneDetail_one:
    'This take is safe on your phone, but the place you saved it to is no longer there.',
  goneDetail_other:
    '{{count}} takes are safe on your phone, but the place you saved them to is no longer there.'
}
