export default {
  deleted: 'Se ha eliminado «{{title}}»',
  inviteMessage: 'Únete a «{{title}}» en Takesheet. El enlace dura un día.'
}
