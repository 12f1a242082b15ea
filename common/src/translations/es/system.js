export default {
  bandHeading: 'La banda escucha',
  noListening: 'Aquí verás lo que escucha tu banda.',
  signInMessage: 'Inicia sesión para escuchar a tu banda y grabar tomas.',
  noTakes: 'Aún sin tomas',
  playAlbum: 'Reproducir {{title}}',

  justNow: 'ahora mismo',
  minutesAgo: 'hace {{value}} min',
  hoursAgo: 'hace {{value}} h',
  daysAgo: 'hace {{value}} d',
  longAgo: 'hace tiempo',

  playbackChannel: 'Reproducción',
  recordingChannel: 'Grabación',
  uploadsChannel: 'Subidas',

  uploadingTitle: 'Subiendo tus tomas',
  uploadingText: 'Puedes guardar el teléfono.',
  waitingTitle: 'Hay tomas pendientes de subir',
  waitingText: 'Están a salvo en este teléfono. Abre Takesheet para terminar.'
}
