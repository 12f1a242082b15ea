export default {
  actions: 'Albumi toimingud',
  play: 'Esita',
  playAlbum: 'Esita album',
  track: 'Lugu',
  newTrack: 'Uus lugu',
  trackAdded: '„{{title}}“ on lisatud',
  playTrack: 'Esita alates loost {{title}}',
  pauseTrack: 'Peata {{title}}',
  renameTrack: 'Muuda loo nime',
  colourDetail: 'Seda värvi näevad kõik albumi liikmed.',

  emptyTitle: 'Lugusid veel pole',
  emptyMessage: 'Iga loo all on kõik selle võtted.',
  goneTitle: 'Seda albumit enam pole',
  goneMessage: 'See kustutati või sa pole enam selle liige.',
  errorTitle: 'Albumit ei õnnestunud laadida',

  renameAlbum: 'Muuda albumi nime',
  chooseCover: 'Vali kaanepilt',
  removeCover: 'Eemalda kaanepilt',
  deleteAlbum: 'Kustuta album',
  deleteDetail: 'Kõigi liikmete jaoks',

  needsConnection: 'Vajab ühendust',
  offlineNotice: 'Ühendust pole. Ilma selleta ei saa jätkata.',
  shareOffline: 'Ühendust pole. Ilma selleta ei saa jagada.',

  download: 'Laadi album alla',
  startsWhenOnline: 'Algab ühenduse taastudes',
  downloading: 'Laadin alla: {{cachedCount}}/{{takeCount}}',
  downloadWaiting: 'Allalaadimine ootab ühendust: {{cachedCount}}/{{takeCount}}',
  stop: 'Peata',
  stopDownload: 'Peata allalaadimine',
  downloaded: 'Alla laaditud',
  downloadedMessage: 'Kõiki selle albumi võtteid saab kuulata ka ühenduseta.',

  members: 'Liikmed',
  membersDetail: 'Kõik saavad kuulata, kommenteerida ja võtteid lisada.',
  you: 'Sina',
  creator: 'Albumi looja',
  unnamedMember: 'Uus liige',
  remove: 'Eemalda',
  removeMember: 'Eemalda {{name}}',
  removeTitle: 'Kas eemaldad liikme {{name}}?',
  removeMessage: 'Ta ei saa seda albumit enam kuulata. Tema võtted ja kommentaarid jäävad alles ' +
    'ning kõik seni jagatud lingid lakkavad töötamast.',
  leave: 'Lahku',
  leaveAlbum: 'Lahku albumist',
  leaveTitle: 'Kas lahkud albumist „{{title}}“?',
  leaveMessage: 'Naasmiseks on vaja uut linki. Sinu võtted jäävad albumisse ja võtavad sinu ' +
    'paketis ruumi, kuni kustutad need jaotises „Maht ja pakett“.',
  left: 'Lahkusid albumist „{{title}}“',

  revokeLinks: 'Tühista lingid',
  revokeTitle: 'Kas tühistad kõik lingid?',
  revokeMessage: 'Kõik seni jagatud lingid lakkavad töötamast. Liikmed jäävad alles ja uut linki ' +
    'saad jagada igal ajal.',
  linksRevoked: 'Lingid enam ei tööta.',

  report: 'Teata rikkumisest',
  reportTitle: 'Teata sellest albumist',
  reportMessage:
    'Teade läheb koos sinu e-posti aadressiga Takesheeti meeskonnale. Liikmed seda ei näe.',
  reportReason: 'Mis on valesti?',
  sendReport: 'Saada teade',
  reported: 'Teade on saadetud. Aitäh.'
}
