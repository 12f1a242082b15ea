export default {
  bandHeading: 'La banda escucha',
  noListening: 'Aquí verás lo que escucha tu banda.',
  signInMessage: 'Inicia sesión para escuchar a tu banda y grabar tomas.',
  signIn: 'Inicia sesión',
  noTakes: 'Aún sin tomas',
  recordTake: 'Grabar una toma',
  playAlbum: 'Reproducir {{title}}',
  newTakeCount_one: '{{count}} toma nueva',
  newTakeCount_other: '{{count}} tomas nuevas',

  justNow: 'ahora mismo',
  minutesAgo: 'hace {{value}} min',
  hoursAgo: 'hace {{value}} h',
  daysAgo: 'hace {{value}} d',
  longAgo: 'hace tiempo',

  commentsChannel: 'Comentarios',
  takesChannel: 'Tomas nuevas',
  uploadsChannel: 'Subidas',

  uploadingTitle: 'Subiendo tus tomas',
  uploadingText: 'Puedes guardar el teléfono.',
  waitingTitle: 'Hay tomas pendientes de subir',
  waitingText: 'Están a salvo en este teléfono. Abre Takesheet para terminar.'
}
