export default {
  title: 'Vali lugu',
  chooseAlbum: 'Vali album',

  album: 'Album',
  track: 'Lugu',
  take: 'Võte',
  albumTitle: 'Albumi pealkiri',
  trackTitle: 'Loo pealkiri',
  takeName: 'Võtte nimi',
  current: 'praegune',
  change: 'Vaheta',
  changeAlbum: 'Vaheta albumit',

  findAlbum: 'Otsi albumit',
  findTrack: 'Otsi lugu',
  moreOptions_one: 'Veel {{count}}. Kasuta otsingut.',
  moreOptions_other: 'Veel {{count}}. Kasuta otsingut.',
  noMatches: 'Sellise nimega pole midagi.',

  onlyYou: 'Seda kuuled ainult sina',
  audience_one: 'Seda kuuleb {{names}}',
  audience_other: 'Seda kuulevad {{names}}',
  gainsAccess_one: '{{names}} saab ligipääsu sellele võttele ja selle kommentaaridele.',
  gainsAccess_other: '{{names}} saavad ligipääsu sellele võttele ja selle kommentaaridele.',

  saveTo: 'Lisa loosse {{title}}',
  moveTo: 'Teisalda loosse {{title}}',
  saveAndRecord: 'Lisa ja tee uus võte',

  goneTitle: 'Vali teine lugu',
  goneDetail_one: 'See võte on sinu telefonis alles, aga kohta, kuhu selle lisasid, enam pole.',
  goneDetail_other: '{{count}} võtet on sinu telefonis alles, aga kohta, kuhu need lisasid, enam ' +
    'pole.'
}
