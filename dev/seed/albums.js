// The seeded library. An album's id selects its cover art, and its first member creates it.
import { SPRING_EP_TRACKS } from './spring-ep.js'
import { JAVI, KIM, LIIS, MARA } from './test-logins.js'

export const ALBUMS = [
  {
    id: '31b996c4-fd83-4fc6-9931-81c4aa8453c7',
    title: 'Spring EP',
    members: [MARA, JAVI, LIIS, KIM],
    tracks: SPRING_EP_TRACKS
  },
  {
    id: '27af8400-caca-4ef3-ab56-4f997e6f14f2',
    title: 'Tuesday rehearsals',
    members: [JAVI, MARA, LIIS],
    tracks: [
      {
        title: 'Northern Lights',
        colour: 'purple',
        takes: [
          { name: 'Take 1', uploader: JAVI, daysAgo: 17, form: 'verse build chorus' },
          { name: 'Take 2', uploader: LIIS, daysAgo: 2, form: 'chorus bridge chorus', isNew: true }
        ]
      },
      {
        title: 'Warm-up jam',
        takes: [{ name: 'Take 1', uploader: JAVI, daysAgo: 2, form: 'build outro', isNew: true }]
      }
    ]
  },
  {
    id: '7cc23cba-1304-40e5-acd9-8bf449742ada',
    title: 'Demos',
    members: [MARA],
    tracks: [
      {
        title: 'Little Engine',
        colour: 'yellow',
        takes: [
          { name: 'Take 1', uploader: MARA, daysAgo: 9, form: 'intro chorus verse', lineup: 'solo' }
        ]
      },
      {
        title: 'Harbour',
        takes: [
          { name: 'Capo 3', uploader: MARA, daysAgo: 141, form: 'verse chorus', lineup: 'solo' }
        ]
      }
    ]
  },
  {
    id: '1c8cfc5c-be73-4ea1-af9c-204e6ee7d2a4',
    title: 'Wedding set',
    members: [KIM, MARA, JAVI],
    tracks: [
      {
        title: 'First dance',
        colour: 'green',
        takes: [{
          name: 'Run-through',
          uploader: KIM,
          daysAgo: 188,
          form: 'intro chorus',
          comments: [
            { atSeconds: 10, author: KIM, body: 'They walk in on this downbeat', done: true }
          ]
        }]
      },
      {
        title: 'Last orders',
        takes: [{ name: 'Soundcheck', uploader: JAVI, daysAgo: 174, form: 'chorus bridge outro' }]
      }
    ]
  },
  {
    id: '57579d9f-0b14-430a-a20e-1e54e2069913',
    title: 'Riff ideas',
    members: [MARA],
    tracks: [{
      title: 'Stairwell riff',
      takes: [{ name: 'Take 1', uploader: MARA, daysAgo: 230, form: 'build outro', lineup: 'solo' }]
    }]
  }
]
