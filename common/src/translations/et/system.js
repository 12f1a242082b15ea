export default {
  bandHeading: 'Bänd kuulab',
  noListening: 'Siin näed, mida su bänd kuulab.',
  signInMessage: 'Logi sisse, et bändi kuulata ja võtteid salvestada.',
  noTakes: 'Võtteid pole',
  playAlbum: 'Esita {{title}}',

  justNow: 'äsja',
  minutesAgo: '{{value}} min tagasi',
  hoursAgo: '{{value}} h tagasi',
  daysAgo: '{{value}} p tagasi',
  longAgo: 'mõni aeg tagasi',

  playbackChannel: 'Esitus',
  recordingChannel: 'Salvestamine',
  uploadsChannel: 'Üleslaadimised',

  uploadingTitle: 'Sinu võtteid laaditakse üles',
  uploadingText: 'Võid telefoni ära panna.',
  waitingTitle: 'Võtted ootavad üleslaadimist',
  waitingText: 'Need on selles telefonis alles. Lõpetamiseks ava Takesheet.'
}
