export default {
  deleted: '„{{title}}“ on kustutatud',
  inviteMessage: 'Liitu Takesheetis albumiga „{{title}}“. Link kehtib ühe päeva.'
}
