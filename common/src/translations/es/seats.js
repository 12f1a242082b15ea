export default {
  title: 'Plazas',
  offlineTitle: 'Las plazas necesitan conexión',
  offline: 'Sin conexión. La lista puede no estar al día.',

  offerTitle: 'Una plaza por estudiante',
  benefits: {
    teacher: {
      storage: '15 horas de audio para cada estudiante y para ti',
      album: 'Un álbum privado con cada estudiante',
      visibility: 'Sus tomas y minutos de un vistazo'
    },
    student: {
      storage: '15 horas de audio que paga tu profe',
      album: 'Un álbum solo para tu profe y para ti',
      visibility: 'Tu profe ve tu nombre y tu foto, y solo escucha ese álbum'
    }
  },
  seatCount_one: '{{count}} plaza',
  seatCount_other: '{{count}} plazas',
  buy_one: 'Comprar {{count}} plaza',
  buy_other: 'Comprar {{count}} plazas',
  current: 'Tu plan',
  moreSeats: 'Más plazas',
  changeSeats: 'Cambiar plan',
  changeNote: 'Sustituye a tus plazas actuales. Si faltan, se pausan las más recientes.',

  code: 'Código de plaza',
  codeNote: 'Cada estudiante recibe 15 horas y un álbum compartido contigo.',
  copy: 'Copiar',
  copied: 'Código copiado',
  shareLink: 'Enviar enlace',
  shareMessage: 'Ocupa tu plaza en Takesheet. Abre el enlace o escribe el código {{code}}.',
  replaceCode: 'Cambiar el código',
  replaceCodeTitle: '¿Cambiar el código?',
  replaceCodeMessage:
    'El código anterior y su enlace dejarán de funcionar. Tus estudiantes conservan sus plazas.',
  codeReplaced: 'El código nuevo está listo',

  students: 'Estudiantes',
  unnamedStudent: 'Estudiante',
  taken: '{{takenCount}} de {{seatCount}} ocupadas',
  openSeats_one: '{{count}} plaza libre',
  openSeats_other: '{{count}} plazas libres',
  noAlbum: 'Sin álbum compartido',
  openAlbum: 'Abrir el álbum compartido',
  free: 'Liberar esta plaza',
  freeTitle: '¿Liberar esta plaza?',
  freeMessage:
    '{{name}} perderá las 15 horas. El álbum y sus tomas se conservan. Podrá volver a usar el ' +
    'código hasta que lo cambies.',
  freed: 'La plaza está libre',

  suspended: 'En pausa',
  suspendedNote_one: '{{count}} estudiante está en pausa hasta que liberes o compres plazas.',
  suspendedNote_other: '{{count}} estudiantes están en pausa hasta que liberes o compres plazas.',
  endedTitle: 'Tus plazas han caducado',
  endedMessage: 'No se ha eliminado nada. Renuévalas y tus estudiantes recuperarán sus 15 horas.',
  renew: 'Renovar plazas',

  redeemTitle: 'Ocupa tu plaza',
  linkIntroduction: 'Te ofrecen una plaza de estudiante. Acéptala si sabes quién envió el enlace.',
  typedIntroduction: 'Escribe el código de tu profe o pega su enlace.',
  codePlaceholder: 'XXXX XXXX',
  wrongLength: 'Un código de plaza tiene 8 letras y cifras.',
  redeem: 'Ocupar mi plaza',
  anotherCode: 'Usar otro código',
  redeemed: 'Ya tienes plaza, con 15 horas de audio.'
}
