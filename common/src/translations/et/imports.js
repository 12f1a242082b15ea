export default {
  preparing: 'Laadin faile…',
  unnamedFile: 'Nimeta fail',

  unsupportedTitle_one: 'Sobimatu fail',
  unsupportedTitle_other: 'Sobimatud failid',
  rejectedTitle_one: 'Seda faili ei saa importida',
  rejectedTitle_other: '{{count}} faili ei saa importida',
  acceptedFormats: 'Takesheet impordib kuni 2 GiB suurusi m4a-, mp3-, wav- ja aiff-faile.',
  reasons: {
    unsupported: 'Pole üheski neist vormingutest',
    video: 'See on video. Salvesta selle heli enne helifailina.',
    tooLarge: 'Suurem kui 2 GiB',
    unreadable: 'Kopeerimine ebaõnnestus. Kontrolli, et fail on alla laaditud ja telefonis ruumi.'
  },
  continue_one: 'Impordi ülejäänud fail',
  continue_other: 'Impordi ülejäänud {{count}} faili',

  discardTitle_one: 'Kas viskad selle faili ära?',
  discardTitle_other: 'Kas viskad {{count}} faili ära?',
  discardMessage_one: 'Takesheeti koopia kustutatakse. Hiljem importimiseks jaga faili uuesti.',
  discardMessage_other: 'Takesheeti koopiad kustutatakse. Hiljem importimiseks jaga faile uuesti.'
}
