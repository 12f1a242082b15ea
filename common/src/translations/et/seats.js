export default {
  title: 'Kohad',
  offlineTitle: 'Kohad vajavad ühendust',
  offline: 'Ühendust pole. Loend võib olla aegunud.',

  offerTitle: 'Koht igale õpilasele',
  benefits: {
    teacher: {
      storage: '15 tundi heli igale õpilasele ja sulle endale',
      album: 'Privaatne album iga õpilasega',
      visibility: 'Ülevaade nende võtetest ja minutitest'
    },
    student: {
      storage: '15 tundi heli, mille eest maksab õpetaja',
      album: 'Album ainult sulle ja õpetajale',
      visibility: 'Õpetaja näeb sinu nime ja fotot ning kuuleb ainult seda albumit'
    }
  },
  seatCount_one: '{{count}} koht',
  seatCount_other: '{{count}} kohta',
  buy_one: 'Osta {{count}} koht',
  buy_other: 'Osta {{count}} kohta',
  current: 'Sinu pakett',
  moreSeats: 'Lisa kohti',
  changeSeats: 'Muuda paketti',
  changeNote: 'See asendab praegused kohad. Kui neid jääb väheks, peatatakse uusimad kohad.',

  code: 'Kohakood',
  codeNote: 'Iga õpilane saab 15 tundi ja sinuga jagatud albumi.',
  copy: 'Kopeeri',
  copied: 'Kood on kopeeritud',
  shareLink: 'Jaga linki',
  shareMessage: 'Sind ootab Takesheetis õpilase koht. Ava link või sisesta kood {{code}}.',
  replaceCode: 'Vaheta kood',
  replaceCodeTitle: 'Kas vahetad koodi?',
  replaceCodeMessage: 'Vana kood ja selle link enam ei tööta. Õpilastele jäävad kohad alles.',
  codeReplaced: 'Uus kood on valmis',

  students: 'Õpilased',
  unnamedStudent: 'Õpilane',
  taken: 'Võetud {{takenCount}} / {{seatCount}}',
  openSeats_one: '{{count}} vaba koht',
  openSeats_other: '{{count}} vaba kohta',
  noAlbum: 'Jagatud albumit pole',
  openAlbum: 'Ava jagatud album',
  free: 'Vabasta see koht',
  freeTitle: 'Kas vabastad selle koha?',
  freeMessage:
    '{{name}} jääb 15 tunnist ilma. Teie album ja võtted jäävad alles. Ta saab koodi uuesti ' +
    'kasutada, kuni sa selle vahetad.',
  freed: 'Koht on vaba',

  suspended: 'Peatatud',
  suspendedNote_one: '{{count}} õpilase koht on peatatud, kuni vabastad või ostad kohti.',
  suspendedNote_other: '{{count}} õpilase kohad on peatatud, kuni vabastad või ostad kohti.',
  endedTitle: 'Kohtade tellimus on lõppenud',
  endedMessage: 'Midagi ei kustutatud. Pikenda tellimust ja õpilased saavad 15 tundi tagasi.',
  renew: 'Pikenda tellimust',

  redeemTitle: 'Õpilase koht',
  linkIntroduction: 'Õpetaja pakub sulle kohta. Võta see vastu, kui tead, kes lingi saatis.',
  typedIntroduction: 'Sisesta õpetajalt saadud kood või kleebi tema link.',
  codePlaceholder: 'XXXX XXXX',
  wrongLength: 'Kohakoodis on 8 tähte ja numbrit.',
  redeem: 'Võta koht vastu',
  anotherCode: 'Sisesta teine kood',
  redeemed: 'Sul on nüüd koht ja 15 tundi heli.'
}
