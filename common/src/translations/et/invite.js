export default {
  inviter: '{{name}} kutsus sind albumisse',
  members: 'Siin on juba {{names}}. Liitu, et kuulata, kommenteerida ja võtteid lisada.',
  unnamedMember: 'bändikaaslane',
  isFree: 'Liitumine on tasuta.',
  expiresInHours: 'Link aegub {{hours}} h pärast.',
  expiresInMinutes: 'Link aegub {{minutes}} min pärast.',
  join: 'Liitu albumiga',

  loadFailed: 'Kutset ei õnnestunud laadida',
  refusals: {
    invite_expired: 'Lingid kehtivad ühe päeva. Iga albumi liige saab sulle uue saata.',
    invite_invalid: 'See võib olla poolik või tühistatud. Iga albumi liige saab sulle uue saata.'
  },
  goToLibrary: 'Ava kogu',
  pasteAnother: 'Kleebi teine link',

  paste: {
    title: 'Ava link või kood',
    message: 'Kleebi kutselink või sisesta õpetaja kood.',
    label: 'Link või kood',
    paste: 'Kleebi',
    empty: 'Kopeeri link või kood ja kleebi see siia.',
    notFound: 'See pole Takesheeti link ega kood. Kontrolli, kas kopeerisid selle tervenisti.'
  }
}
