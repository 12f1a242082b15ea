export default {
  title: 'Eliminado recientemente',
  explanation: 'Se guarda 30 días y luego se borra. Nada de esto cuenta para tu plan.',
  trackIn: 'Canción de {{albumTitle}}',
  daysLeft_one: 'Último día',
  daysLeft_other: 'Quedan {{count}} días',

  emptyTitle: 'No hay nada eliminado',
  emptyMessage: 'Los álbumes, canciones y tomas que elimines se quedan aquí 30 días.',
  offlineMessage: 'Conéctate para ver y restaurar lo que eliminaste.',
  offlineBanner: 'Sin conexión. Puede que falte algo en esta lista.',

  restore: 'Restaurar',
  restoreItem: 'Restaurar {{title}}',
  restored: 'Se ha restaurado «{{title}}»',
  restoreQueued: '«{{title}}» se restaurará cuando tengas conexión',
  notRestorable:
    'Esta toma no se puede restaurar porque su álbum se eliminó o ya no estás en él. ' +
    'Expórtala para conservar el audio.',
  erase: 'Borrar ahora',
  eraseTitle: '¿Borrar «{{title}}»?',
  eraseMessage: 'Su audio y sus comentarios desaparecerán para todos. No se puede deshacer.',
  confirmErase: 'Borrar para siempre'
}
