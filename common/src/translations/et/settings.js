export default {
  title: 'Seaded',

  editProfile: 'Muuda profiili',
  profileDetail: 'Sinu albumite liikmed näevad sinu nime ja fotot.',
  name: 'Sinu nimi',
  changeName: 'Muuda nime',
  choosePhoto: 'Vali foto',
  removePhoto: 'Eemalda foto',
  noEmail: 'E-post puudub',

  plan: 'Pakett',
  storage: 'Maht ja pakett',
  usage: {
    minutes: '{{used}} / {{limit}} min',
    minutesOfHours: '{{used}} min / {{limit}} h',
    hours: '{{used}} / {{limit}} h'
  },
  enterSeatCode: 'Sisesta õpetaja kood',
  seats: 'Kohad minu õpilastele',

  notifications: 'Teavitused',
  notificationsDenied: 'Teavitused on telefoni seadetes välja lülitatud.',
  newTakes: 'Uued võtted',
  newComments: 'Uued kommentaarid',

  general: 'Üldine',
  language: 'Keel',
  languageName: 'Eesti',
  phoneLanguage: 'Nagu telefonis',
  downloads: 'Allalaaditud võtted',
  noDownloads: 'Pole',
  downloadsMessage: 'Kuulatud ja allalaaditud võtted jäävad telefoni ning neid saab kuulata ka ' +
    'ühenduseta.',
  clearDownloadsMessage:
    'Eemaldamine vabastab ruumi. Albumid ja üles laadimata võtted jäävad puutumata.',
  clearDownloads: 'Eemalda allalaadimised',
  sharesListening: 'Näita bändile, mida kuulan',

  account: 'Konto',
  signOut: 'Logi välja',
  signOutTitle: 'Kas logid välja?',
  signOutMessage: 'Allalaadimised eemaldatakse sellest telefonist. Albumid jäävad sinu kontole.',
  signOutAnyway: 'Logi siiski välja',
  editCount_one: '{{count}} muudatus',
  editCount_other: '{{count}} muudatust',
  unsent: 'Veel saatmata: {{unsentItems}}',
  unsentMessage: 'Saatmata võtted ja muudatused jäävad telefoni ja laaditakse üles, kui siin ' +
    'uuesti sisse logid.',

  deleteAccount: 'Kustuta konto',
  deletionTitle: 'Kas kustutad konto?',
  deletionDetail: 'Seda ei saa tagasi võtta.',
  subscriptionNote: {
    ios: 'See ei tühista tellimust. Tühista see App Store’is.',
    android: 'See ei tühista tellimust. Tühista see Google Plays.'
  },
  erased: {
    heading: 'Kustub jäädavalt',
    takes: 'Kõik sinu lisatud võtted koos kommentaaridega, ka jagatud albumites',
    albums: 'Albumid, mille ainus liige oled sina',
    profile: 'Sinu nimi, foto, e-post ja kohad',
    unsent_one: '{{count}} võte, mis on ainult selles telefonis',
    unsent_other: '{{count}} võtet, mis on ainult selles telefonis'
  },
  commentsRemain: 'Sinu kommentaarid teiste võtetele jäävad alles ilma sinu nimeta.',
  confirmDeletion: 'Kustuta minu konto',

  about: 'Teave'
}
