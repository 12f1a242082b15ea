export default {
  title: 'Seats',
  offlineTitle: 'Seats need a connection',
  offline: 'Offline. This list may be out of date.',

  offerTitle: 'A seat for each student',
  benefits: {
    teacher: {
      storage: '15 hours of audio for each student, and for you',
      album: 'A private album with each of them',
      visibility: 'Their takes and minutes at a glance'
    },
    student: {
      storage: '15 hours of audio, paid for by your teacher',
      album: 'An album that only you two share',
      visibility: 'Your teacher sees your name and photo, and hears only that album'
    }
  },
  seatCount_one: '{{count}} seat',
  seatCount_other: '{{count}} seats',
  buy_one: 'Buy {{count}} seat',
  buy_other: 'Buy {{count}} seats',
  current: 'Your plan',
  moreSeats: 'More seats',
  changeSeats: 'Change plan',
  changeNote: 'This replaces your current seats. With too few, the newest students are paused.',

  code: 'Seat code',
  codeNote: 'Each student gets 15 hours and an album shared with you.',
  copy: 'Copy',
  copied: 'Code copied',
  shareLink: 'Share link',
  shareMessage: 'Take your seat on Takesheet. Open the link, or enter the code {{code}}.',
  replaceCode: 'Replace the code',
  replaceCodeTitle: 'Replace the code?',
  replaceCodeMessage: 'The old code and its link stop working. Your students keep their seats.',
  codeReplaced: 'The new code is ready',

  students: 'Students',
  unnamedStudent: 'Student',
  taken: '{{takenCount}} of {{seatCount}} seats taken',
  openSeats_one: '{{count}} open seat',
  openSeats_other: '{{count}} open seats',
  noAlbum: 'No shared album',
  openAlbum: 'Open the shared album',
  free: 'Free this seat',
  freeTitle: 'Free this seat?',
  freeMessage:
    '{{name}} loses the 15 hours. Your album and its takes stay. The code works for them again ' +
    'until you replace it.',
  freed: 'The seat is free',

  suspended: 'Paused',
  suspendedNote_one: '{{count}} student is paused until you free a seat or buy more.',
  suspendedNote_other: '{{count}} students are paused until you free seats or buy more.',
  endedTitle: 'Your seats have ended',
  endedMessage: 'Nothing was deleted. Renew, and your students get their 15 hours back.',
  renew: 'Renew seats',

  redeemTitle: 'Take a seat',
  linkIntroduction: 'A teacher is offering you a seat. Take it if you know who sent the link.',
  typedIntroduction: 'Enter the code from your teacher, or paste their link.',
  codePlaceholder: 'XXXX XXXX',
  wrongLength: 'A seat code has 8 letters and digits.',
  redeem: 'Take my seat',
  anotherCode: 'Enter another code',
  redeemed: 'You have a seat, with 15 hours of audio.'
}
