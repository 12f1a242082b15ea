export default {
  title: 'Hiljuti kustutatud',
  explanation: 'Säilib 30 päeva ja kustub siis jäädavalt. Miski siin ei võta sinu paketis ruumi.',
  trackIn: 'Lugu albumis {{albumTitle}}',
  daysLeft_one: 'Viimane päev',
  daysLeft_other: 'Veel {{count}} päeva',

  emptyTitle: 'Midagi pole kustutatud',
  emptyMessage: 'Kustutatud albumid, lood ja võtted püsivad siin 30 päeva.',
  offlineMessage: 'Kustutatu vaatamiseks ja taastamiseks on vaja ühendust.',
  offlineBanner: 'Ühendust pole. Loend võib olla puudulik.',

  restore: 'Taasta',
  restoreItem: 'Taasta {{title}}',
  restored: '„{{title}}“ on taastatud',
  restoreQueued: '„{{title}}“ taastatakse, kui ühendus on tagasi',
  notRestorable:
    'Seda võtet ei saa taastada, sest selle album on kustutatud või sa pole enam selle liige. ' +
    'Heli säilitamiseks ekspordi see.',
  erase: 'Kustuta kohe jäädavalt',
  eraseTitle: 'Kas kustutad võtte „{{title}}“ jäädavalt?',
  eraseMessage: 'Heli ja kommentaarid kaovad kõigi jaoks. Seda ei saa tagasi võtta.',
  confirmErase: 'Kustuta jäädavalt'
}
