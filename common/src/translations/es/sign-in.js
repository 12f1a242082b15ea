export default {
  tagline: 'Cada toma.\nToda la banda.',
  artworkComment: 'esta es la buena',

  email: 'Correo',
  emailPlaceholder: 'tu@example.com',
  emailInvalid: 'Escribe una dirección como tu@example.com.',
  sendEmail: 'Enviarme un enlace',
  or: 'o',
  providers: { apple: 'Iniciar sesión con Apple', google: 'Iniciar sesión con Google' },
  pasteMessage: 'Pega un enlace o código de acceso, una invitación o el código de tu profe.',
  legalNote: 'Sin anuncios. Sin rastreo.\nAl entrar aceptas las condiciones.',

  checkEmail: 'Revisa tu correo',
  checkEmailMessage:
    'Abre el enlace en este teléfono o pégalo aquí. Sirve una vez y dura {{minutes}} minutos.',
  resend: 'Reenviar',
  resent: 'Reenviado. Mira también en la carpeta de spam.',
  changeAddress: 'Cambiar correo',
  signingIn: 'Iniciando sesión…',
  signedInAs: 'Sesión iniciada como {{email}}',

  sessionExpired: 'Tu sesión ha terminado. Vuelve a entrar; lo pendiente sigue en este teléfono.',
  waiting: {
    invite: 'Tienes una invitación.\nInicia sesión para verla.',
    seat: 'Tu profe te ofrece una plaza.\nInicia sesión para ocuparla.',
    files_one: 'Hay {{count}} archivo en espera.\nInicia sesión para importarlo.',
    files_other: 'Hay {{count}} archivos en espera.\nInicia sesión para importarlos.'
  },

  nameTitle: '¿Cómo te llama la banda?',
  nameMessage: 'Los miembros de tus álbumes ven este nombre, nunca tu correo.',
  useAnotherAccount: 'Usar otra cuenta'
}
