export default {
  names: { free: 'Tasuta pakett', pro: 'Pro-pakett', seat: 'Õpilase koht' },
  ofLimit: '/ {{limit}}',
  used: 'Kasutatud {{used}} / {{limit}}',
  note: 'Arvesse läheb ainult sinu üles laaditud heli. Liikmete lisamine on alati tasuta.',
  seatNote: 'Arvesse läheb ainult sinu üles laaditud heli. Koha eest maksab õpetaja.',
  overLimit:
    'Esitus ja üleslaadimine on peatatud, kuni vabastad {{duration}}. Midagi ei kustutata.',
  missingSpace: 'Ootel võtete üleslaadimiseks vabasta veel {{duration}}.',

  proTitle: 'Pro · 15 tundi',
  proSummary: '30 korda rohkem ruumi proovidele.',
  upgrade: 'Telli Pro',
  upgradeToPro: 'Suurenda 15 tunnini',
  pricePer: {
    day_one: '{{price}} / päev',
    day_other: '{{price}} / {{count}} päeva',
    week_one: '{{price}} / nädal',
    week_other: '{{price}} / {{count}} nädalat',
    month_one: '{{price}} / kuu',
    month_other: '{{price}} / {{count}} kuud',
    year_one: '{{price}} / aasta',
    year_other: '{{price}} / {{count}} aastat'
  },
  terms: {
    ios: 'Pikeneb automaatselt, kui sa ei tühista seda App Store’is vähemalt 24 tundi varem.',
    android: 'Pikeneb automaatselt, kuni tühistad selle Google Plays.'
  },
  manage: 'Halda tellimust',
  restore: 'Taasta ostud',
  restoring: 'Taastan…',
  restored: 'Sinu tellimus on taastatud.',
  nothingToRestore: 'Sellel poekontol pole kehtivat tellimust.',
  purchased: 'Aitäh! Sinu tellimus kehtib.',
  pending: 'Makse ootab kinnitust. Pakett muutub kohe, kui makse on tehtud.',
  unverified: 'Makstud, kuid veel kinnitamata. Proovime edasi ja topelt sa ei maksa.',
  cancelled: 'Ost katkestati. Raha ei võetud.',

  largestTakes: 'Sinu pikimad võtted',
  noTakesTitle: 'Vabastada pole midagi',
  noTakesMessage: 'Siin on sinu üles laaditud võtted, pikemad enne.',
  offline: 'Ühendust pole. Kustutamine vabastab minutid, kui ühendus taastub.',
  unsent_one: '{{count}} võte ootab selles telefonis.',
  unsent_other: '{{count}} võtet ootab selles telefonis.',
  deleteTake: 'Kustuta {{name}}',
  deleteDetail: 'Vabastab {{duration}}. Kustub kõigi jaoks.',
  openTrack: 'Ava lugu',
  inFormerAlbum: 'Endine album · {{date}}',

  noSpace: {
    title_one: 'See võte ei mahu',
    title_other: '{{count}} võtet ei mahu',
    message_one: 'See on selles telefonis alles ja laaditakse üles kohe, kui ruumi tekib.',
    message_other: 'Need on selles telefonis alles ja laaditakse üles kohe, kui ruumi tekib.'
  },
  tooLong: {
    title_one: 'See võte on pikem kui terve su pakett',
    title_other: '{{count}} võtet on pikemad kui terve su pakett',
    message_one: 'See on selles telefonis alles. Üleslaadimiseks telli Pro või ekspordi koopia.',
    message_other: 'Need on selles telefonis alles. Üleslaadimiseks telli Pro või ekspordi koopiad.'
  },
  needed_one: 'See võte: {{duration}}',
  needed_other: 'Kokku: {{duration}}',
  freeUpSpace: 'Vabasta ruumi'
}
