export default {
  names: { free: 'Plan gratuito', pro: 'Plan Pro', seat: 'Plaza de estudiante' },
  ofLimit: 'de {{limit}}',
  used: '{{used}} de {{limit}} en uso',
  note: 'Solo cuenta el audio que subes tú. Añadir miembros siempre es gratis.',
  seatNote: 'Solo cuenta el audio que subes tú. Tu profe paga esta plaza.',
  overLimit:
    'La reproducción y las subidas están en pausa hasta que liberes {{duration}}. ' +
    'No se elimina nada.',
  missingSpace: 'Libera {{duration}} más para subir lo pendiente.',

  proTitle: 'Pro · 15 horas',
  proSummary: '30 veces más espacio para ensayar.',
  upgrade: 'Mejorar el plan',
  upgradeToPro: 'Ampliar a 15 horas',
  pricePer: {
    day_one: '{{price}} / día',
    day_other: '{{price}} / {{count}} días',
    week_one: '{{price}} / semana',
    week_other: '{{price}} / {{count}} semanas',
    month_one: '{{price}} / mes',
    month_other: '{{price}} / {{count}} meses',
    year_one: '{{price}} / año',
    year_other: '{{price}} / {{count}} años'
  },
  terms: {
    ios: 'Se renueva automáticamente salvo que canceles en el App Store al menos 24 horas antes.',
    android: 'Se renueva automáticamente hasta que canceles en Google Play.'
  },
  manage: 'Gestionar suscripción',
  restore: 'Restaurar compras',
  restoring: 'Restaurando…',
  restored: 'Tu suscripción se ha restaurado.',
  nothingToRestore: 'Esta cuenta de la tienda no tiene ninguna suscripción activa.',
  purchased: 'Gracias. Tu suscripción está activa.',
  pending: 'El pago espera aprobación. Tu plan cambiará en cuanto se complete.',
  unverified: 'Pagado, pero aún sin confirmar. Seguiremos intentándolo y no pagarás dos veces.',
  cancelled: 'Compra cancelada. No se te ha cobrado.',

  largestTakes: 'Tus tomas más largas',
  noTakesTitle: 'Nada que liberar',
  noTakesMessage: 'Las tomas que subas aparecerán aquí, de más larga a más corta.',
  offline: 'Sin conexión. Lo que elimines liberará minutos al reconectar.',
  unsent_one: '{{count}} toma espera en este teléfono.',
  unsent_other: '{{count}} tomas esperan en este teléfono.',
  deleteTake: 'Eliminar {{name}}',
  deleteDetail: 'Libera {{duration}}. Se elimina para todos.',
  openTrack: 'Abrir su canción',
  inFormerAlbum: 'Antiguo álbum · {{date}}',

  noSpace: {
    title_one: 'Esta toma no cabe',
    title_other: '{{count}} tomas no caben',
    message_one: 'Está a salvo en este teléfono y se subirá en cuanto haya espacio.',
    message_other: 'Están a salvo en este teléfono y se subirán en cuanto haya espacio.'
  },
  tooLong: {
    title_one: 'Esta toma dura más que todo tu plan',
    title_other: '{{count}} tomas duran más que todo tu plan',
    message_one: 'Está a salvo en este teléfono. Mejora el plan para subirla o exporta una copia.',
    message_other: 'Están a salvo en este teléfono. Mejora el plan para subirlas o expórtalas.'
  },
  needed_one: 'Esta toma: {{duration}}',
  needed_other: 'En total: {{duration}}',
  freeUpSpace: 'Liberar espacio'
}
