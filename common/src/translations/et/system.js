export default {
  bandHeading: 'Bänd kuulab',
  noListening: 'Siin näed, mida su bänd kuulab.',
  signInMessage: 'Logi sisse, et bändi kuulata ja võtteid salvestada.',
  signIn: 'Logi sisse',
  noTakes: 'Võtteid pole',
  recordTake: 'Salvesta võte',
  playAlbum: 'Esita {{title}}',
  newTakeCount_one: '{{count}} uus võte',
  newTakeCount_other: '{{count}} uut võtet',

  justNow: 'äsja',
  minutesAgo: '{{value}} min tagasi',
  hoursAgo: '{{value}} t tagasi',
  daysAgo: '{{value}} p tagasi',
  longAgo: 'mõni aeg tagasi',

  commentsChannel: 'Kommentaarid',
  takesChannel: 'Uued võtted',
  uploadsChannel: 'Üleslaadimised',

  uploadingTitle: 'Sinu võtteid laaditakse üles',
  uploadingText: 'Võid telefoni ära panna.',
  waitingTitle: 'Võtted ootavad üleslaadimist',
  waitingText: 'Need on selles telefonis alles. Lõpetamiseks ava Takesheet.'
}
