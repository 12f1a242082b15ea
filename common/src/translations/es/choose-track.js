export default {
  title: 'Elige una canción',
  chooseAlbum: 'Elige un álbum',

  album: 'Álbum',
  track: 'Canción',
  take: 'Toma',
  albumTitle: 'Título del álbum',
  trackTitle: 'Título de la canción',
  takeName: 'Nombre de la toma',
  current: 'actual',
  change: 'Cambiar',
  changeAlbum: 'Cambiar de álbum',

  findAlbum: 'Buscar un álbum',
  findTrack: 'Buscar una canción',
  moreOptions_one: 'Hay {{count}} más. Usa la búsqueda.',
  moreOptions_other: 'Hay {{count}} más. Usa la búsqueda.',
  noMatches: 'No hay nada con ese nombre.',

  onlyYou: 'Solo tú puedes oírlo',
  audience_one: '{{names}} puede oírlo',
  audience_other: '{{names}} pueden oírlo',
  gainsAccess_one: '{{names}} tendrá acceso a esta toma y a sus comentarios.',
  gainsAccess_other: '{{names}} tendrán acceso a esta toma y a sus comentarios.',

  saveTo: 'Guardar en {{title}}',
  moveTo: 'Mover a {{title}}',
  saveAndRecord: 'Guardar y grabar otra',

  goneTitle: 'Elige otra canción',
  goneDetail_one:
    'Esta toma está a salvo en tu teléfono, pero el lugar donde la guardaste ya no está.',
  goneDetail_other:
    '{{count}} tomas están a salvo en tu teléfono, pero el lugar donde las guardaste ya no está.'
}
