export default {
  actions: 'Acciones del álbum',
  play: 'Oír',
  playAlbum: 'Oír el álbum',
  track: 'Canción',
  newTrack: 'Nueva canción',
  trackAdded: 'Se ha añadido «{{title}}»',
  playTrack: 'Reproducir desde {{title}}',
  pauseTrack: 'Pausar {{title}}',
  renameTrack: 'Renombrar canción',
  colourDetail: 'Todos los miembros del álbum ven este color.',

  emptyTitle: 'Aún no hay canciones',
  emptyMessage: 'Cada canción reúne todas sus tomas.',
  goneTitle: 'Este álbum ya no está',
  goneMessage: 'Se ha eliminado o ya no eres miembro.',
  errorTitle: 'No se ha podido cargar este álbum',

  renameAlbum: 'Renombrar álbum',
  chooseCover: 'Elegir foto de portada',
  removeCover: 'Quitar foto de portada',
  deleteAlbum: 'Eliminar álbum',
  deleteDetail: 'Para todos los miembros',

  needsConnection: 'Necesita conexión',
  offlineNotice: 'No tienes conexión. Conéctate para continuar.',
  shareOffline: 'No tienes conexión. Conéctate para compartir.',

  download: 'Descargar álbum',
  startsWhenOnline: 'Empezará al conectarte',
  downloading: 'Descargando: {{cachedCount}} de {{takeCount}}',
  downloadWaiting: 'Descarga en espera: {{cachedCount}} de {{takeCount}}',
  stop: 'Detener',
  stopDownload: 'Detener la descarga',
  downloaded: 'Descargado',
  downloadedMessage: 'Puedes escuchar todas sus tomas sin conexión.',

  members: 'Miembros',
  membersDetail: 'Todos pueden escuchar, comentar y añadir tomas.',
  you: 'Tú',
  creator: 'Creó el álbum',
  unnamedMember: 'Nuevo miembro',
  remove: 'Quitar',
  removeMember: 'Quitar a {{name}}',
  removeTitle: '¿Quitar a {{name}}?',
  removeMessage: 'Ya no podrá escuchar este álbum. Sus tomas y comentarios se conservan, y todos ' +
    'los enlaces compartidos hasta ahora dejan de funcionar.',
  leave: 'Salir',
  leaveAlbum: 'Salir del álbum',
  leaveTitle: '¿Salir de «{{title}}»?',
  leaveMessage: 'Necesitarás un enlace nuevo para volver. Tus tomas se quedan en el álbum y ' +
    'ocupan tu espacio hasta que las elimines en «Espacio y plan».',
  left: 'Has salido de «{{title}}»',

  revokeLinks: 'Anular enlaces',
  revokeTitle: '¿Anular todos los enlaces?',
  revokeMessage: 'Todos los enlaces compartidos hasta ahora dejan de funcionar. Los miembros se ' +
    'quedan y puedes compartir uno nuevo cuando quieras.',
  linksRevoked: 'Los enlaces ya no funcionan.',

  report: 'Denunciar',
  reportTitle: 'Denunciar este álbum',
  reportMessage: 'Llega al equipo de Takesheet con tu correo. No se avisa a los miembros.',
  reportReason: '¿Qué ocurre?',
  sendReport: 'Enviar',
  reported: 'Denuncia enviada. Gracias.'
}
