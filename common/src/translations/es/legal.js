export default {
  contact: {
    title: 'Contacto',
    body: 'Con «nosotros» nos referimos a quien opera {{host}}. Envía tus preguntas, solicitudes ' +
      'y quejas a:'
  },
  privacy: {
    title: 'Privacidad',
    summary: 'Sin anuncios ni rastreo. Solo los miembros de un álbum pueden oír sus grabaciones.',
    sections: {
      storedData: {
        title: 'Qué guardamos',
        body: `Tu cuenta: tu correo, nombre, foto, idioma y ajustes. Si inicias sesión con Apple o
          Google, también el identificador que nos dan y, con Apple, un token que nos permite
          cerrar esa conexión.

          Tu trabajo: álbumes, portadas, canciones, comentarios y tomas; cada toma tal como la
          subiste y en una copia para reproducirla, con su fecha y tu zona horaria. También qué
          tomas has abierto y la última que escuchaste en cada álbum.

          Tu plan: los identificadores de compra de la tienda y las plazas. Nunca vemos tus datos de
          pago.

          Tus dispositivos: las sesiones y, si permites las notificaciones, un token para enviarlas.
          Nuestros registros anotan la hora y la dirección IP de cada solicitud.

          Usamos todo esto solo para ofrecer y proteger Takesheet, y no vendemos nada de ello.`
      },
      audience: {
        title: 'Quién lo ve',
        body: `Los miembros de un álbum ven sus tomas y comentarios, y los nombres y fotos de los
          demás, pero nunca sus correos. Pueden exportar su audio. También ven la última toma que
          escuchaste en él, salvo que lo desactives en Ajustes.

          Quien tenga un enlace de invitación ve el título, la portada, los totales y los nombres de
          los miembros del álbum, y puede unirse, durante {{inviteHours}} horas. Cualquier miembro
          puede anular antes los enlaces.

          Si usas una plaza, tu profe ve tu nombre, tu foto y las tomas de los álbumes en común.

          Las grabaciones no tienen cifrado de extremo a extremo, así que tenemos acceso técnico a
          ellas. Si denuncias un álbum, recibimos la denuncia con tu nombre y tu correo.`
      },
      otherCompanies: {
        title: 'Otras empresas',
        body: `Nuestro proveedor de correo entrega los mensajes de acceso y las denuncias. Apple y
          Google gestionan su propio inicio de sesión y las compras, y entregan las notificaciones,
          que pueden incluir nombres, títulos y el principio de un comentario. Una compra lleva a la
          tienda el identificador de tu cuenta.

          La app no incluye código de analítica ni de publicidad, y estas páginas no usan cookies.`
      },
      device: {
        title: 'En tu teléfono',
        body: `El micrófono solo se usa mientras grabas, y no se sube nada hasta que conservas la
          toma. La app solo lee los archivos y las fotos que eliges o compartes con ella.

          Tu biblioteca y las tomas que escuchas se guardan en el teléfono para usarlas sin
          conexión, y los títulos aparecen en su búsqueda y sus widgets. Al cerrar sesión se borran,
          pero las tomas y los cambios sin enviar se conservan para tu próxima sesión.`
      },
      retention: {
        title: 'Cuánto tiempo lo guardamos',
        body: `Los álbumes, canciones y tomas eliminados se pueden restaurar durante
          {{retentionDays}} días y después se borran. Puedes borrar antes tus propias tomas. Un
          enlace de acceso dura {{signInCodeMinutes}} minutos. Lo demás se conserva hasta que lo
          elimines o elimines tu cuenta. Las copias de seguridad y los registros pueden contener
          datos borrados hasta que se sustituyan.`
      },
      choices: {
        title: 'Tus opciones',
        body: `En la app puedes cambiar tu nombre y tu foto, exportar el original de cada toma que
          subiste, desactivar las notificaciones y eliminar tu cuenta. Para obtener una copia de tus
          datos u oponerte a su uso, escríbenos. También puedes reclamar ante tu autoridad de
          protección de datos.`
      }
    }
  },
  terms: {
    title: 'Condiciones',
    summary: 'Al iniciar sesión en Takesheet aceptas estas condiciones.',
    sections: {
      ownership: {
        title: 'Tu música sigue siendo tuya',
        body: `Conservas todos los derechos sobre lo que subes. Nos permites guardarlo, convertirlo,
          analizar su forma de onda y su pulso y entregarlo a los miembros del álbum, y nada más.

          Cada miembro de un álbum puede escuchar, comentar, exportar audio, invitar a otras
          personas y renombrar o eliminar sus canciones y tomas. Comparte tus álbumes con gente de
          confianza.`
      },
      conduct: {
        title: 'Qué no está permitido',
        body: `Sube solo lo que tengas derecho a compartir y graba a otras personas solo con su
          consentimiento. No toleramos el contenido ilegal, de odio o abusivo, el acoso ni los
          intentos de entrar en álbumes ajenos o de interrumpir el servicio.

          Puedes denunciar un álbum o salir de él, y quien lo creó puede quitar a un miembro.
          Podemos eliminar una cuenta que incumpla estas condiciones, junto con sus tomas.`
      },
      plans: {
        title: 'Planes',
        body: `El plan gratuito incluye {{freeMinutes}} minutos de lo que subes tú. Pro y cada plaza
          incluyen {{paidHours}} horas. Añadir miembros siempre es gratis.

          Si un plan termina y superas el límite, las subidas y la reproducción se pausan hasta que
          liberes espacio o mejores el plan. No se elimina nada y puedes seguir exportando tus
          tomas.`
      },
      payment: {
        title: 'Pago',
        body: `Pro y las plazas son suscripciones que venden App Store o Google Play, por el precio
          y el periodo que ves antes de comprar. Se renuevan automáticamente hasta que las canceles
          en la tienda, que también gestiona los reembolsos.

          Una plaza dura hasta que tu profe la libere o su suscripción deje de cubrirla.`
      },
      availability: {
        title: 'Disponibilidad',
        body: `No podemos prometer que el servicio esté siempre disponible ni libre de fallos, así
          que exporta las grabaciones irreemplazables. Puedes eliminar tu cuenta cuando quieras.
          Nada de esto limita los derechos de consumo que te da la ley.`
      }
    }
  },
  deleteAccount: {
    title: 'Eliminar cuenta',
    summary: 'Eliminar tu cuenta de Takesheet es definitivo. Exporta antes las tomas que quieras.',
    sections: {
      inApp: {
        title: 'En la app',
        body: 'Abre «Ajustes», elige «Eliminar cuenta» y confirma. El efecto es inmediato.'
      },
      withoutApp: {
        title: 'Sin la app',
        body: `Escribe a la dirección de abajo desde el correo de tu cuenta y pídenos que la
          eliminemos.`
      },
      erasedData: {
        title: 'Qué se borra',
        body: `Todas las tomas que subiste, en todos los álbumes, con sus comentarios. Tu correo,
          nombre, foto, ajustes, sesiones, tokens de notificaciones, historial de escucha, registros
          de compra y plazas. Los álbumes en los que solo estás tú; si alguno contiene tomas de un
          antiguo miembro, se borra a los {{retentionDays}} días.`
      },
      remainingData: {
        title: 'Qué se conserva',
        body: `Los álbumes compartidos y sus canciones quedan para los demás miembros. Tus
          comentarios en sus tomas se conservan sin tu nombre. No podemos retirar el audio que un
          miembro haya exportado, y las copias de seguridad y los registros pueden contener datos
          borrados hasta que se sustituyan.

          Eliminar tu cuenta no cancela una suscripción. Cancélala en el App Store o en Google
          Play.`
      }
    }
  }
}
