export default {
  recordTake: 'Salvesta võte',
  recordNextTake: 'Salvesta järgmine võte',
  moveButton: { left: 'Liiguta vasakule', right: 'Liiguta paremale' },

  newTake: 'Uus võte',
  noDestination: 'Lugu on veel valimata',
  record: 'Alusta salvestamist',
  stop: 'Lõpeta',

  tempo: 'Tempo',
  dragHint: 'BPM · muutmiseks lohista',
  slower: 'Aeglasemalt',
  faster: 'Kiiremini',
  tapTempo: 'Koputa tempo',
  countIn: 'Sisselugemine',
  countInOff: 'Väljas',
  barCount_one: '{{count}} takt',
  barCount_other: '{{count}} takti',
  headphoneWarnings: {
    silent: 'Kõrvaklappe pole. Pärast sisselugemist klikk ainult vilgub ega jää võttesse.',
    aloud: 'Kõrvaklappe pole. Klikk kõlab kõlarist ja jääb võttesse.'
  },
  playAloud: 'Mängi kõlarist',
  keepSilent: 'Vaigista',

  countInBar: 'Sisselugemine · takt {{barNumber}}/{{barCount}}',
  starting: 'Alustan',
  recording: 'Salvestan',
  clipping: 'Liiga vali · mine kaugemale',
  notificationText: 'Sinu võte salvestatakse sellesse telefoni.',
  clickModes: {
    off: '{{tempoBpm}} BPM · klikk väljas',
    headphones: '{{tempoBpm}} BPM · klikk sees',
    aloud: '{{tempoBpm}} BPM · klikk kõlarist',
    silent: '{{tempoBpm}} BPM · hääletu klikk'
  },
  exceedsQuota: 'Paketis on alles vaid {{duration}}. Võte laaditakse üles, kui ruumi tekib.',
  noQuotaLeft: 'Paketi minutid on otsas. Võte laaditakse üles, kui ruumi tekib.',

  listenBack: 'Kuula üle',
  listenBackTotal: 'Kuula üle · {{duration}}',
  keep: 'Jäta alles',
  keepHint: 'Üles läheb vaid alles jäetud võte.',
  later: 'Hiljem',
  review: 'Ava',
  saved: '{{name}} lisati loosse {{title}}',
  discarded: 'Võte on ära visatud',
  leftUnkept: 'Võte ootab selles telefonis sinu otsust.',

  notices: {
    unkept: 'See võte ootab otsust.\n{{date}}',
    interrupted: 'Kõne või teine rakendus peatas salvestamise. Sinu võte on alles.',
    diskFull: 'Salvestamine peatus, sest telefon on peaaegu täis. Sinu võte on alles.',
    stalled: 'Mikrofon lakkas vastamast. Seni salvestatu on alles.',
    lengthLimit: 'Salvestamine peatus 4 tunni piiril. Sinu võte on alles.',
    noSpace: 'Telefonis pole salvestamiseks ruumi. Vabasta ruumi ja proovi uuesti.',
    microphoneUnavailable: 'Mikrofon on hõivatud. Kui kõne käib, lõpeta see ja proovi uuesti.',
    failed: 'Salvestamisel läks midagi valesti. Proovi uuesti.'
  },

  deniedTitle: 'Mikrofon on keelatud',
  deniedMessage: 'Takesheet vajab seda võtete salvestamiseks ja kuulab ainult salvestamise ajal.'
}
