export default {
  preparing: 'Cargando tus archivos…',
  unnamedFile: 'Archivo sin nombre',

  unsupportedTitle_one: 'Archivo no compatible',
  unsupportedTitle_other: 'Archivos no compatibles',
  rejectedTitle_one: 'No se puede importar este archivo',
  rejectedTitle_other: 'No se pueden importar {{count}} archivos',
  acceptedFormats: 'Takesheet importa archivos m4a, mp3, wav y aiff de hasta 2 GiB.',
  reasons: {
    unsupported: 'No tiene uno de esos formatos',
    video: 'Es un vídeo. Guarda antes su sonido como archivo de audio.',
    tooLarge: 'Ocupa más de 2 GiB',
    unreadable: 'No se ha podido copiar. Comprueba que esté descargado y que te quede espacio.'
  },
  continue_one: 'Importar el otro archivo',
  continue_other: 'Importar los otros {{count}} archivos',

  discardTitle_one: '¿Descartar este archivo?',
  discardTitle_other: '¿Descartar {{count}} archivos?',
  discardMessage_one:
    'Se eliminará la copia de Takesheet. Para importarlo más tarde, vuelve a compartirlo.',
  discardMessage_other:
    'Se eliminarán las copias de Takesheet. Para importarlos más tarde, vuelve a compartirlos.'
}
