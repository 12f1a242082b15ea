export default {
  banner: {
    offline: 'Sin conexión. Aún puedes grabar.',
    offlineWithTakes_one: 'Sin conexión. {{count}} toma se subirá luego.',
    offlineWithTakes_other: 'Sin conexión. {{count}} tomas se subirán luego.',
    offlineWithEdits_one: 'Sin conexión. {{count}} cambio se enviará luego.',
    offlineWithEdits_other: 'Sin conexión. {{count}} cambios se enviarán luego.',
    overQuota: 'Sin espacio. Reproducción en pausa.',
    takesNeedSpace_one: 'Falta espacio para {{count}} toma.',
    takesNeedSpace_other: 'Falta espacio para {{count}} tomas.',
    failingTakes_one: '{{count}} toma requiere tu atención.',
    failingTakes_other: '{{count}} tomas requieren tu atención.',
    failingEdits_one: 'No se ha podido enviar {{count}} cambio.',
    failingEdits_other: 'No se han podido enviar {{count}} cambios.'
  },
  fix: 'Resolver',

  title: 'Por enviar',
  explanation: 'Todo esto está a salvo en este teléfono y se enviará en cuanto sea posible.',
  noConnection: 'No tienes conexión.',
  connecting: 'Conectando…',
  sections: { take: 'Tomas', edit: 'Cambios' },
  allSentTitle: 'Todo enviado',
  allSentMessage: 'Las tomas y los cambios que hagas sin conexión esperan aquí.',

  states: {
    offline: 'Esperando conexión',
    sending: 'Enviando',
    waitingForTake: 'Esperando a su toma',
    blocked: 'Esperando a un cambio anterior',
    failing: 'No se ha podido enviar'
  },
  discardTitle: '¿Descartar este cambio?',
  discardMessage: 'No se enviará, y los cambios siguientes podrán continuar.',
  discardDestinationMessage:
    'También se perderán los cambios que dependan de él. Sus tomas seguirán en este teléfono ' +
    'hasta que les elijas otra canción.',

  edits: {
    createAlbum: 'Nuevo álbum',
    renameAlbum: 'Renombrar álbum',
    setCover: 'Portada nueva',
    removeCover: 'Quitar portada',
    reorderAlbums: 'Reordenar álbumes',
    deleteAlbum: 'Eliminar álbum',
    restoreAlbum: 'Restaurar álbum',
    createTrack: 'Nueva canción',
    renameTrack: 'Renombrar canción',
    updateTrack: 'Color de la canción',
    setMainTake: 'Marcar toma principal',
    reorderTracks: 'Reordenar canciones',
    deleteTrack: 'Eliminar canción',
    restoreTrack: 'Restaurar canción',
    renameTake: 'Renombrar toma',
    setTakeColour: 'Color de la toma',
    updateTake: 'Corrección del pulso',
    moveTake: 'Mover toma',
    retryTake: 'Reintentar toma',
    markTakeOpened: 'Marcar toma como escuchada',
    deleteTake: 'Eliminar toma',
    restoreTake: 'Restaurar toma',
    eraseTake: 'Borrar toma para siempre',
    createComment: 'Comentario nuevo',
    updateCommentBody: 'Editar comentario',
    updateCommentDone: 'Comentario resuelto o reabierto',
    deleteComment: 'Eliminar comentario',
    renameUser: 'Tu nombre',
    updateProfile: 'Tus ajustes',
    setAvatar: 'Foto nueva',
    removeAvatar: 'Quitar foto'
  }
}
