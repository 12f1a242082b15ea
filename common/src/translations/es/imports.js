export default {
  preparing: 'Obteniendo tus archivos…',
  unnamedFile: 'Archivo sin nombre',
  newTakeCount_one: '{{count}} toma nueva',
  newTakeCount_other: '{{count}} tomas nuevas',

  unsupportedTitle_one: 'Archivo no compatible',
  unsupportedTitle_other: 'Archivos no compatibles',
  rejectedTitle_one: 'No se puede importar este archivo',
  rejectedTitle_other: 'No se pueden importar {{count}} archivos',
  acceptedFormats: 'Takesheet importa archivos m4a, mp3, wav y aiff de hasta 2 GiB.',
  reasons: {
    unsupported: 'No tiene uno de esos formatos',
    tooLarge: 'Ocupa más de 2 GiB',
    unreadable: 'No se pudo copiar. Comprueba que esté descargado y que el teléfono tenga espacio.'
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
