export default {
  recordTake: 'Grabar una toma',
  recordNextTake: 'Grabar la siguiente toma',
  moveButton: { left: 'Mover a la izquierda', right: 'Mover a la derecha' },

  newTake: 'Nueva toma',
  noDestination: 'Aún sin canción',
  record: 'Grabar',
  stop: 'Detener',

  tempo: 'Tempo',
  dragHint: 'BPM · arrastra y ajusta',
  slower: 'Más lento',
  faster: 'Más rápido',
  tapTempo: 'Marcar el tempo',
  countIn: 'Compases de cuenta previa',
  countInOff: 'No',
  barCount_one: '{{count}}',
  barCount_other: '{{count}}',
  headphoneWarnings: {
    silent: 'Sin auriculares. Tras la cuenta previa, el clic solo parpadea y no entra en tu toma.',
    aloud: 'Sin auriculares. El clic suena por el altavoz y se oirá en tu toma.'
  },
  playAloud: 'Que suene',
  keepSilent: 'Silenciar',

  countInBar: 'Cuenta previa · compás {{barNumber}} de {{barCount}}',
  starting: 'Iniciando',
  recording: 'Grabando',
  clipping: 'Satura · aleja el teléfono',
  notificationText: 'Tu toma se está guardando en este teléfono.',
  clickModes: {
    off: '{{tempoBpm}} BPM · sin clic',
    headphones: '{{tempoBpm}} BPM · con clic',
    aloud: '{{tempoBpm}} BPM · clic por el altavoz',
    silent: '{{tempoBpm}} BPM · clic en silencio'
  },
  exceedsQuota: 'Supera lo que queda en tu plan ({{duration}}). Se subirá cuando haya espacio.',
  noQuotaLeft: 'No quedan minutos en tu plan. La toma se subirá cuando haya espacio.',

  listenBack: 'Escucha la toma',
  listenBackTotal: 'Escucha la toma · {{duration}}',
  keep: 'Conservar',
  keepHint: 'Nada se sube hasta que la conserves.',
  later: 'Luego',
  review: 'Revisar',
  saved: '{{name}} se ha guardado en {{title}}',
  discarded: 'Toma descartada',
  leftUnkept: 'Aún sin conservar. Tu toma sigue en este teléfono.',

  notices: {
    unkept: 'Toma aún sin conservar.\n{{date}}',
    interrupted: 'Una llamada u otra app ha detenido la grabación. Tu toma está a salvo.',
    diskFull: 'Grabación detenida: el teléfono está casi lleno. Tu toma está a salvo.',
    stalled: 'El micrófono ha dejado de responder. Lo grabado está a salvo.',
    lengthLimit: 'La grabación se ha detenido en el límite de 4 horas. Tu toma está a salvo.',
    noSpace: 'No hay espacio para grabar en este teléfono. Libera un poco y vuelve a intentarlo.',
    microphoneUnavailable: 'El micrófono está ocupado. Cuelga la llamada y vuelve a intentarlo.',
    failed: 'Algo ha fallado con la grabación. Vuelve a intentarlo.'
  },

  deniedTitle: 'El micrófono está desactivado',
  deniedMessage: 'Takesheet lo necesita para grabar tus tomas y solo escucha mientras grabas.'
}
