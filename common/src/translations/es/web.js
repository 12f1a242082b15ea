export default {
  legalLinks: 'Acerca de Takesheet',
  openInApp: 'Abrir en la app',
  copyCode: 'Copiar código',
  codeCopied: 'Copiado',
  inAppBrowser: {
    title: 'Abre esta página en el navegador del teléfono.',
    body: 'Puede que Takesheet no se abra desde otra app. Toca su menú y «Abrir en el navegador».'
  },
  install: {
    title: '¿No tienes la app?',
    body: `Instala Takesheet y vuelve a abrir este enlace. Si no pasa nada, ábrelo en el navegador
      del teléfono o pégalo en la app.`
  },
  seat: {
    title: 'Te ofrecen una plaza de estudiante',
    body: 'Una plaza te da {{hours}} horas de audio y un álbum compartido con tu profe.'
  },
  signIn: {
    title: 'Termina de iniciar sesión',
    openOrPaste: 'Abre la app en este teléfono o pega el código en su pantalla de acceso.',
    paste: 'Abre Takesheet en tu teléfono y pega este código en su pantalla de acceso.',
    codeLabel: 'Código de acceso',
    warning: 'Sirve una sola vez. No lo compartas.'
  },
  errors: {
    inviteExpired: {
      title: '$t(errors.invite_expired)',
      body: '$t(invite.refusals.invite_expired)'
    },
    inviteInvalid: {
      title: '$t(errors.invite_invalid)',
      body: '$t(invite.refusals.invite_invalid)'
    },
    seatsEnded: {
      title: 'Estas plazas han caducado',
      body: 'La suscripción de este enlace ya no está activa. Pregunta a tu profe.'
    },
    seatCodeInvalid: {
      title: 'Este código de plaza no es válido',
      body: 'Puede que lo hayan cambiado. Pide el actual a tu profe.'
    },
    signInCodeInvalid: {
      title: '$t(errors.sign_in_code_invalid)',
      body: 'Un enlace de acceso sirve una vez y dura {{minutes}} minutos. Pide otro en la app.'
    },
    malformedLink: {
      title: 'Este enlace está incompleto',
      body: 'Copia el enlace entero del mensaje y vuelve a intentarlo.'
    },
    rateLimited: {
      title: 'Demasiadas solicitudes',
      body: 'Espera unos minutos y vuelve a cargar la página.'
    },
    unavailable: {
      title: 'No se ha podido cargar la página',
      body: 'El problema es nuestro. Vuelve a cargarla en un momento.'
    }
  }
}
