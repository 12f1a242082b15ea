export default {
  legalLinks: 'Takesheeti teave',
  openInApp: 'Ava rakenduses',
  copyCode: 'Kopeeri kood',
  codeCopied: 'Kopeeritud',
  inAppBrowser: {
    title: 'Ava see leht telefoni brauseris.',
    body: 'Teise rakenduse seest ei pruugi Takesheet avaneda. Vali selle menüüst „Ava brauseris“.'
  },
  install: {
    title: 'Sul pole veel rakendust?',
    body: `Paigalda Takesheet ja ava see link uuesti. Kui midagi ei juhtu, ava see telefoni
      brauseris või kleebi rakendusse.`
  },
  seat: {
    title: 'Õpetaja pakub sulle kohta',
    body: 'Koht annab sulle {{hours}} tundi heli ja õpetajaga jagatud albumi.'
  },
  signIn: {
    title: 'Vii sisselogimine lõpule',
    openOrPaste: 'Ava rakendus selles telefonis või kleebi kood selle sisselogimiskuvale.',
    paste: 'Ava telefonis Takesheet ja kleebi see kood sisselogimiskuvale.',
    codeLabel: 'Sisselogimiskood',
    warning: 'Kood on ühekordne. Ära jaga seda.'
  },
  errors: {
    inviteExpired: {
      title: '$t(errors.invite_expired)',
      body: '$t(invite.refusals.invite_expired)'
    },
    inviteInvalid: {
      title: '$t(errors.invite_invalid)',
      body: '$t(invite.refusals.invite_invalid)'
    },
    seatsEnded: {
      title: 'Need kohad enam ei kehti',
      body: 'Selle lingi tellimus on lõppenud. Küsi oma õpetajalt.'
    },
    seatCodeInvalid: {
      title: 'See kohakood ei kehti',
      body: 'See võib olla välja vahetatud. Küsi õpetajalt kehtivat koodi.'
    },
    signInCodeInvalid: {
      title: '$t(errors.sign_in_code_invalid)',
      body: 'Sisselogimislink on ühekordne ja kehtib {{minutes}} minutit. Küsi rakenduses uus.'
    },
    malformedLink: {
      title: 'See link on poolik',
      body: 'Kopeeri sõnumist terve link ja proovi uuesti.'
    },
    rateLimited: {
      title: 'Liiga palju päringuid',
      body: 'Oota mõni minut ja laadi leht uuesti.'
    },
    unavailable: {
      title: 'Lehte ei õnnestunud laadida',
      body: 'Viga on meie poolel. Laadi leht hetke pärast uuesti.'
    }
  }
}
