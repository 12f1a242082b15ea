export default {
  inviter: '{{name}} te ha invitado a',
  members: 'Únete a {{names}} para escuchar, comentar y añadir tomas.',
  unnamedMember: 'alguien de la banda',
  isFree: 'Unirse es gratis.',
  expiresInHours: 'El enlace caduca en {{hours}} h.',
  expiresInMinutes: 'El enlace caduca en {{minutes}} min.',
  join: 'Unirme al álbum',

  loadFailed: 'No se ha podido cargar la invitación',
  refusals: {
    invite_expired: 'Los enlaces duran un día. Cualquier miembro del álbum puede enviarte otro.',
    invite_invalid:
      'Puede estar incompleto o anulado. Cualquier miembro del álbum puede enviarte otro.'
  },
  goToLibrary: 'Ir a la biblioteca',
  pasteAnother: 'Pegar otro enlace',

  paste: {
    title: 'Abrir un enlace o código',
    message: 'Pega un enlace de invitación o escribe el código de tu profe.',
    label: 'Enlace o código',
    paste: 'Pegar',
    empty: 'Copia el enlace o el código y pégalo aquí.',
    notFound: 'No es un enlace ni un código de Takesheet. Comprueba que lo has copiado entero.'
  }
}
