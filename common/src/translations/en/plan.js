export default {
  names: { free: 'Free plan', pro: 'Pro plan', seat: 'Student seat' },
  ofLimit: 'of {{limit}}',
  used: '{{used}} of {{limit}} used',
  note: 'Only audio you uploaded counts. Adding members is always free.',
  seatNote: 'Only audio you uploaded counts. Your teacher pays for this seat.',
  overLimit: 'Playback and uploads are paused until you free {{duration}}. Nothing is deleted.',
  missingSpace: 'Free up {{duration}} to upload what is waiting.',

  proTitle: 'Pro · 15 hours',
  proSummary: '30 times the room for rehearsals.',
  upgrade: 'Upgrade',
  upgradeToPro: 'Upgrade to 15 hours',
  pricePer: {
    day_one: '{{price}} / day',
    day_other: '{{price}} / {{count}} days',
    week_one: '{{price}} / week',
    week_other: '{{price}} / {{count}} weeks',
    month_one: '{{price}} / month',
    month_other: '{{price}} / {{count}} months',
    year_one: '{{price}} / year',
    year_other: '{{price}} / {{count}} years'
  },
  terms: {
    ios: 'Renews automatically unless you cancel in the App Store at least 24 hours ahead.',
    android: 'Renews automatically until you cancel in Google Play.'
  },
  manage: 'Manage subscription',
  restore: 'Restore purchases',
  restoring: 'Restoring…',
  restored: 'Your subscription is restored.',
  nothingToRestore: 'This store account has no active subscription.',
  purchased: 'Thank you. Your subscription is active.',
  pending: 'The payment is waiting for approval. Your plan changes as soon as it goes through.',
  unverified: 'Paid, but not confirmed yet. We’ll keep trying, and you won’t be charged twice.',
  cancelled: 'Purchase cancelled. You weren’t charged.',

  largestTakes: 'Your largest takes',
  noTakesTitle: 'Nothing to clear out',
  noTakesMessage: 'Takes you upload are listed here, longest first.',
  offline: 'Offline. Deleting frees minutes when you reconnect.',
  unsent_one: '{{count}} take is waiting on this phone.',
  unsent_other: '{{count}} takes are waiting on this phone.',
  deleteTake: 'Delete {{name}}',
  deleteDetail: 'Frees {{duration}}. Removes it for everyone.',
  openTrack: 'Open its track',
  inFormerAlbum: 'Former album · {{date}}',

  noSpace: {
    title_one: 'This take doesn’t fit',
    title_other: '{{count}} takes don’t fit',
    message_one: 'It’s safe on this phone, and uploads as soon as there’s room.',
    message_other: 'They’re safe on this phone, and upload as soon as there’s room.'
  },
  tooLong: {
    title_one: 'This take is longer than your whole plan',
    title_other: '{{count}} takes are longer than your whole plan',
    message_one: 'It’s safe on this phone. Upgrade to upload it, or export a copy.',
    message_other: 'They’re safe on this phone. Upgrade to upload them, or export copies.'
  },
  needed_one: 'This take: {{duration}}',
  needed_other: 'Together: {{duration}}',
  freeUpSpace: 'Free up space'
}
