export default {
  title: 'Recently deleted',
  explanation: 'Kept for 30 days, then erased. Nothing here counts towards your plan.',
  trackIn: 'Track in {{albumTitle}}',
  daysLeft_one: 'Last day',
  daysLeft_other: '{{count}} days left',

  emptyTitle: 'Nothing deleted',
  emptyMessage: 'Albums, tracks and takes you delete stay here for 30 days.',
  offlineMessage: 'Connect to see and restore what you deleted.',
  offlineBanner: 'Offline. This list may be incomplete.',

  restore: 'Restore',
  restoreItem: 'Restore {{title}}',
  restored: 'Restored “{{title}}”',
  restoreQueued: '“{{title}}” will be restored when you’re online',
  notRestorable:
    'This take can’t be restored, because its album was deleted or you are no longer in it. ' +
    'Export it to keep the audio.',
  erase: 'Erase now',
  eraseTitle: 'Erase “{{title}}”?',
  eraseMessage: 'Its audio and comments will be gone for everyone. This can’t be undone.',
  confirmErase: 'Erase for good'
}
