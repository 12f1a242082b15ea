export default {
  banner: {
    offline: 'Ühendust pole. Salvestada saad ikka.',
    offlineWithTakes_one: 'Ühendust pole. {{count}} võte laaditakse üles hiljem.',
    offlineWithTakes_other: 'Ühendust pole. {{count}} võtet laaditakse üles hiljem.',
    offlineWithEdits_one: 'Ühendust pole. {{count}} muudatus saadetakse hiljem.',
    offlineWithEdits_other: 'Ühendust pole. {{count}} muudatust saadetakse hiljem.',
    overQuota: 'Maht on täis. Esitus on peatatud.',
    takesNeedSpace_one: '{{count}} võte ootab ruumi.',
    takesNeedSpace_other: '{{count}} võtet ootab ruumi.',
    failingTakes_one: '{{count}} võte vajab sinu tähelepanu.',
    failingTakes_other: '{{count}} võtet vajab sinu tähelepanu.',
    failingEdits_one: '{{count}} muudatus jäi saatmata.',
    failingEdits_other: '{{count}} muudatust jäi saatmata.'
  },
  fix: 'Lahenda',

  title: 'Saatmise ootel',
  explanation: 'Kõik see on selles telefonis alles ja saadetakse esimesel võimalusel.',
  noConnection: 'Ühendust pole.',
  connecting: 'Ühendan…',
  sections: { take: 'Võtted', edit: 'Muudatused' },
  allSentTitle: 'Kõik on saadetud',
  allSentMessage: 'Siin ootavad võtted ja muudatused, mille teed ühenduseta.',

  states: {
    offline: 'Ootab ühendust',
    sending: 'Saatmisel',
    waitingForTake: 'Ootab oma võtet',
    blocked: 'Ootab varasemat muudatust',
    failing: 'Saatmine ebaõnnestus'
  },
  discardTitle: 'Kas viskad selle muudatuse ära?',
  discardMessage: 'Seda ei saadeta ja järgmised muudatused saavad teele minna.',
  discardDestinationMessage:
    'Kaovad ka sellest sõltuvad muudatused. Võtted jäävad sellesse telefoni, kuni valid neile ' +
    'teise loo.',

  edits: {
    createAlbum: 'Uus album',
    renameAlbum: 'Albumi uus nimi',
    setCover: 'Uus kaanepilt',
    removeCover: 'Kaanepildi eemaldamine',
    reorderAlbums: 'Albumite järjestus',
    deleteAlbum: 'Albumi kustutamine',
    restoreAlbum: 'Albumi taastamine',
    createTrack: 'Uus lugu',
    renameTrack: 'Loo uus nimi',
    updateTrack: 'Loo värv',
    setMainTake: 'Põhivõtte määramine',
    reorderTracks: 'Lugude järjestus',
    deleteTrack: 'Loo kustutamine',
    restoreTrack: 'Loo taastamine',
    renameTake: 'Võtte uus nimi',
    setTakeColour: 'Võtte värv',
    updateTake: 'Rütmi parandus',
    moveTake: 'Võtte teisaldamine',
    retryTake: 'Võtte uus katse',
    markTakeOpened: 'Võte kuulatuks',
    deleteTake: 'Võtte kustutamine',
    restoreTake: 'Võtte taastamine',
    eraseTake: 'Võtte jäädav kustutamine',
    createComment: 'Uus kommentaar',
    updateCommentBody: 'Kommentaari muutmine',
    updateCommentDone: 'Kommentaar lahendatud või taasavatud',
    deleteComment: 'Kommentaari kustutamine',
    renameUser: 'Sinu nimi',
    updateProfile: 'Sinu seaded',
    setAvatar: 'Uus foto',
    removeAvatar: 'Foto eemaldamine'
  }
}
