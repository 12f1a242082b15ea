export default {
  title: 'Ajustes',

  editProfile: 'Editar perfil',
  profileDetail: 'Los miembros de tus álbumes ven tu nombre y tu foto.',
  name: 'Tu nombre',
  changeName: 'Cambiar nombre',
  choosePhoto: 'Elegir una foto',
  removePhoto: 'Quitar foto',
  noEmail: 'Sin correo',

  plan: 'Plan',
  storage: 'Espacio y plan',
  usage: {
    minutes: '{{used}} de {{limit}} min',
    minutesOfHours: '{{used}} min de {{limit}} h',
    hours: '{{used}} de {{limit}} h'
  },
  enterSeatCode: 'Usar el código de tu profe',
  seats: 'Plazas para mis estudiantes',

  notifications: 'Notificaciones',
  notificationsDenied: 'Las notificaciones están desactivadas en los ajustes del teléfono.',
  newTakes: 'Tomas nuevas',
  newComments: 'Comentarios nuevos',

  general: 'General',
  language: 'Idioma',
  languageName: 'Español',
  phoneLanguage: 'Del teléfono',
  downloads: 'Tomas descargadas',
  noDownloads: 'Ninguna',
  downloadsMessage: 'Las tomas que escuchas o descargas se quedan en este teléfono para oírlas ' +
    'sin conexión.',
  clearDownloadsMessage:
    'Al borrarlas liberas espacio. Tus álbumes y las tomas sin subir no se tocan.',
  clearDownloads: 'Borrar descargas',
  sharesListening: 'Mostrar a la banda lo que escucho',

  account: 'Cuenta',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Las descargas se borran de este teléfono. Tus álbumes siguen en tu cuenta.',
  signOutAnyway: 'Cerrar sesión igualmente',
  editCount_one: '{{count}} cambio',
  editCount_other: '{{count}} cambios',
  unsent: 'Sin enviar: {{unsentItems}}',
  unsentMessage: 'Lo pendiente se queda en este teléfono y se subirá cuando vuelvas a entrar aquí.',

  deleteAccount: 'Eliminar cuenta',
  deletionTitle: '¿Eliminar tu cuenta?',
  deletionDetail: 'No se puede deshacer.',
  subscriptionNote: {
    ios: 'Esto no cancela una suscripción. Cancélala en el App Store.',
    android: 'Esto no cancela una suscripción. Cancélala en Google Play.'
  },
  erased: {
    heading: 'Se borra para siempre',
    takes: 'Cada toma que añadiste, también en álbumes compartidos, con sus comentarios',
    albums: 'Los álbumes en los que solo estás tú',
    profile: 'Tu nombre, foto, correo y plazas',
    unsent_one: '{{count}} toma que solo está en este teléfono',
    unsent_other: '{{count}} tomas que solo están en este teléfono'
  },
  commentsRemain: 'Tus comentarios en tomas de otras personas se conservan, sin tu nombre.',
  confirmDeletion: 'Eliminar mi cuenta',

  about: 'Información'
}
