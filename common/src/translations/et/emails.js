export default {
  signIn: {
    subject: 'Sinu Takesheeti sisselogimislink',
    heading: 'Logi Takesheeti sisse',
    body: 'Ava see link oma telefonis. See on ühekordne ja kehtib {{minutes}} minutit.',
    button: 'Logi sisse',
    codeHint: 'Või kleebi see kood rakendusse:',
    footer: 'Kui sa seda ei küsinud, võid kirja eirata. Ära jaga linki ega koodi: nendega pääseb ' +
      'sinu kontole.'
  }
}
