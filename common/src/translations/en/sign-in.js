export default {
  tagline: 'Every take.\nThe whole band.',
  artworkComment: 'that’s the one',

  email: 'Email',
  emailPlaceholder: 'you@example.com',
  emailInvalid: 'Enter an address like you@example.com.',
  sendEmail: 'Email me a sign-in link',
  or: 'or',
  providers: { apple: 'Sign in with Apple', google: 'Sign in with Google' },
  pasteMessage: 'Paste a sign-in link or code, an invite link or a teacher’s code.',
  legalNote: 'No ads. No tracking.\nBy signing in you accept the terms.',

  checkEmail: 'Check your email',
  checkEmailMessage:
    'Open our link on this phone, or paste it here. It works once, for {{minutes}} minutes.',
  resend: 'Send again',
  resent: 'Sent again. Check your spam folder too.',
  changeAddress: 'Change address',
  signingIn: 'Signing in…',
  signedInAs: 'Signed in as {{email}}',

  sessionExpired: 'Your session has ended. Sign in again; anything unsent is safe on this phone.',
  waiting: {
    invite: 'An invite is waiting.\nSign in to see it.',
    seat: 'A seat is waiting.\nSign in to take it.',
    files_one: '{{count}} file is waiting.\nSign in to import it.',
    files_other: '{{count}} files are waiting.\nSign in to import them.'
  },

  nameTitle: 'What does the band call you?',
  nameMessage: 'Members of your albums see this name, never your email.',
  useAnotherAccount: 'Use another account'
}
