export default {
  title: 'Biblioteca',
  newAlbum: 'Nuevo álbum',
  create: 'Crear',
  importAudio: 'Importar audio',
  pasteLink: 'Tengo un enlace o código',
  openLibrary: 'Volver a la biblioteca',

  showGrid: 'Ver como cuadrícula',
  showList: 'Ver como lista',
  sortAlbums: 'Ordenar álbumes',
  sortOrders: { manual: 'Manual', name: 'Nombre', recent: 'Recientes' },
  sortDetails: {
    manual: 'Mantén pulsado un álbum y arrástralo',
    name: 'Por orden alfabético',
    recent: 'La última actividad primero'
  },

  shareAlbum: 'Compartir {{title}}',
  newCount_one: '{{count}} nueva',
  newCount_other: '{{count}} nuevas',
  pending: 'Sin enviar',

  emptyTitle: 'Crea un álbum o graba una toma',
  emptyMessage:
    'Un álbum guarda tus canciones. Compártelo y la banda podrá añadir tomas y comentarios.',
  errorTitle: 'No se ha podido cargar tu biblioteca',

  searchPlaceholder: 'Álbumes, canciones, gente',
  groups: { albums: 'Álbumes', tracks: 'Canciones', people: 'Personas' },
  noResultsTitle: 'Sin resultados',
  noResultsMessage:
    'Ningún álbum, canción o persona coincide con «{{query}}». Prueba con menos letras.',

  sharedAlbumCount_one: '{{count}} álbum contigo',
  sharedAlbumCount_other: '{{count}} álbumes contigo',
  noSharedAlbumsTitle: 'Sin álbumes en común',
  noSharedAlbumsMessage: 'Ya no compartes ningún álbum con esta persona.'
}
