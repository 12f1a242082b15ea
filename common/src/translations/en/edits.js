export default {
  deleted: 'Deleted “{{title}}”',
  inviteMessage: 'Join “{{title}}” on Takesheet. The link works for one day.'
}
