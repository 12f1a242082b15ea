export default {
  tagline: 'Iga võte.\nKogu bänd.',
  artworkComment: 'see ongi õige',

  email: 'E-post',
  emailPlaceholder: 'sina@example.com',
  emailInvalid: 'Sisesta aadress kujul sina@example.com.',
  sendEmail: 'Saada sisselogimislink',
  or: 'või',
  providers: { apple: 'Logi sisse Apple’iga', google: 'Logi sisse Google’iga' },
  pasteMessage: 'Kleebi sisselogimislink või -kood, kutselink või õpetaja kood.',
  legalNote: 'Reklaamideta. Jälgimiseta.\nSisse logides nõustud tingimustega.',

  checkEmail: 'Vaata oma postkasti',
  checkEmailMessage:
    'Ava link selles telefonis või kleebi see siia. Link on ühekordne ja kehtib {{minutes}} min.',
  resend: 'Saada uuesti',
  resent: 'Saatsime uuesti. Vaata ka rämpsposti.',
  changeAddress: 'Muuda aadressi',
  signingIn: 'Login sisse…',
  signedInAs: 'Sisse logitud kontoga {{email}}',

  sessionExpired: 'Seanss lõppes. Logi uuesti sisse; kõik saatmata jäänu on selles telefonis ' +
    'alles.',
  waiting: {
    invite: 'Sind ootab kutse albumisse.\nSelle nägemiseks logi sisse.',
    seat: 'Õpetaja pakub sulle kohta.\nSelle saamiseks logi sisse.',
    files_one: '{{count}} fail on ootel.\nImportimiseks logi sisse.',
    files_other: '{{count}} faili on ootel.\nImportimiseks logi sisse.'
  },

  nameTitle: 'Kuidas bänd sind kutsub?',
  nameMessage: 'Sinu albumite liikmed näevad seda nime, mitte sinu e-posti aadressi.',
  useAnotherAccount: 'Kasuta teist kontot'
}
