export default {
  signIn: {
    subject: 'Tu enlace de acceso a Takesheet',
    heading: 'Inicia sesión en Takesheet',
    body: 'Abre este enlace en tu teléfono. Sirve una sola vez y caduca en {{minutes}} minutos.',
    button: 'Iniciar sesión',
    codeHint: 'O pega este código en la app:',
    footer: '¿No lo has pedido tú? Puedes ignorarlo. No compartas el enlace ni el código: dan ' +
      'acceso a tu cuenta.'
  }
}
