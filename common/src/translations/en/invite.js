export default {
  inviter: '{{name}} invited you to',
  members: 'Join {{names}} to listen, comment and add takes.',
  unnamedMember: 'a bandmate',
  isFree: 'Joining is free.',
  expiresInHours: 'Link expires in {{hours}} h.',
  expiresInMinutes: 'Link expires in {{minutes}} min.',
  join: 'Join album',

  loadFailed: 'Couldn’t load the invite',
  refusals: {
    invite_expired: 'Links last one day. Anyone in the album can send you another.',
    invite_invalid: 'It may be incomplete or revoked. Anyone in the album can send you another.'
  },
  goToLibrary: 'Go to library',
  pasteAnother: 'Paste another link',

  paste: {
    title: 'Open a link or code',
    message: 'Paste an invite link, or enter a teacher’s code.',
    label: 'Link or code',
    paste: 'Paste',
    empty: 'Copy the link or code, then paste it here.',
    notFound: 'That isn’t a Takesheet link or code. Check that you copied all of it.'
  }
}
