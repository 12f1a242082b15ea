export default {
  title: 'Library',
  newAlbum: 'New album',
  create: 'Create',
  importAudio: 'Import audio',
  pasteLink: 'I have a link or code',
  openLibrary: 'Back to the library',

  showGrid: 'Show as grid',
  showList: 'Show as list',
  sortAlbums: 'Sort albums',
  sortOrders: { manual: 'Manual', name: 'Name', recent: 'Recent' },
  sortDetails: {
    manual: 'Hold and drag an album',
    name: 'In alphabetical order',
    recent: 'Latest activity first'
  },

  shareAlbum: 'Share {{title}}',
  newCount_one: '{{count}} new',
  newCount_other: '{{count}} new',
  pending: 'Not sent yet',

  emptyTitle: 'Create an album or record a take',
  emptyMessage: 'An album holds your songs. Share it, and the band can add takes and comments.',
  errorTitle: 'Couldn’t load your library',

  searchPlaceholder: 'Albums, tracks, people',
  groups: { albums: 'Albums', tracks: 'Tracks', people: 'People' },
  noResultsTitle: 'No results',
  noResultsMessage: 'No album, track or person matches “{{query}}”. Try fewer letters.',

  sharedAlbumCount_one: '{{count}} album with you',
  sharedAlbumCount_other: '{{count}} albums with you',
  noSharedAlbumsTitle: 'No albums together',
  noSharedAlbumsMessage: 'You no longer share an album with this person.'
}
