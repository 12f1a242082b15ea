export default {
  languageName: 'Eesti',
  languageLinks: 'Keel',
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
    body: 'Koht annab sulle {{hours}} tundi salvestusruumi ja õpetajaga jagatud albumi.',
    codeLabel: 'Kohakood'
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
      title: 'See link on aegunud, küsi uus',
      body: 'Lingid kehtivad ühe päeva. Iga albumi liige saab sulle uue saata.'
    },
    inviteInvalid: {
      title: 'See link ei kehti',
      body: 'See võib olla poolik või tühistatud. Iga albumi liige saab sulle uue saata.'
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
      title: 'Link on vigane või aegunud',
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
      title: 'Lehte ei saanud laadida',
      body: 'Viga on meie poolel. Laadi leht hetke pärast uuesti.'
    }
  }
}
