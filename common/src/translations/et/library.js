export default {
  title: 'Kogu',
  newAlbum: 'Uus album',
  create: 'Loo',
  importAudio: 'Impordi heli',
  pasteLink: 'Mul on link või kood',
  openLibrary: 'Tagasi kogusse',

  showGrid: 'Näita ruudustikuna',
  showList: 'Näita loendina',
  sortAlbums: 'Järjesta albumid',
  sortOrders: { manual: 'Käsitsi', name: 'Nime järgi', recent: 'Hiljutised' },
  sortDetails: {
    manual: 'Hoia sõrme albumil ja lohista',
    name: 'Tähestiku järjekorras',
    recent: 'Viimati muudetud enne'
  },

  shareAlbum: 'Jaga albumit {{title}}',
  newCount_one: '{{count}} uus',
  newCount_other: '{{count}} uut',
  pending: 'Veel saatmata',

  emptyTitle: 'Loo album või salvesta võte',
  emptyMessage: 'Albumis on sinu lood. Jaga seda ning bänd saab lisada võtteid ja kommentaare.',
  errorTitle: 'Sinu kogu ei õnnestunud laadida',

  searchPlaceholder: 'Albumid, lood, inimesed',
  groups: { albums: 'Albumid', tracks: 'Lood', people: 'Inimesed' },
  noResultsTitle: 'Tulemusi pole',
  noResultsMessage:
    'Otsingule „{{query}}“ ei vasta ükski album, lugu ega inimene. Proovi lühemalt.',

  sharedAlbumCount_one: '{{count}} ühine album',
  sharedAlbumCount_other: '{{count}} ühist albumit',
  noSharedAlbumsTitle: 'Ühiseid albumeid pole',
  noSharedAlbumsMessage: 'Sul pole selle inimesega enam ühtegi ühist albumit.'
}
