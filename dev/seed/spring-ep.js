// A take's `form`, `lineup` and `tempoBpm` vary its track's song; see music/arrangement.js.
// `isMain` stars the take, and `isNew` leaves it unopened by the other members.
import { JAVI, KIM, LIIS, MARA } from './test-logins.js'

const NIGHT_BUS_COMMENTS = [
  { atSeconds: 11, author: LIIS, body: 'Guitar is a touch flat here', done: true },
  {
    atSeconds: 29,
    author: MARA,
    body: 'Keep this harmony!',
    replies: [
      { author: LIIS, body: 'I can double it on keys' },
      { author: MARA, body: 'Yes please, second chorus only' }
    ]
  },
  { atSeconds: 54, author: KIM, body: 'Should I stay out for the whole bridge?' },
  {
    atSeconds: 83,
    author: JAVI,
    body: 'late snare',
    replies: [{ author: KIM, body: 'Heard it. I rushed the fill' }]
  }
]

export const SPRING_EP_TRACKS = [
  {
    title: 'Paper Lanterns',
    colour: 'green',
    takes: [
      { name: 'Take 1', uploader: MARA, daysAgo: 52, form: 'verse chorus', lineup: 'trio' },
      {
        name: 'Take 2',
        uploader: KIM,
        daysAgo: 31,
        form: 'intro verse chorus outro',
        comments: [{ atSeconds: 19, author: JAVI, body: 'that’s the one', done: true }]
      }
    ]
  },
  {
    title: 'Night Bus',
    colour: 'orange',
    takes: [
      {
        name: 'Kitchen demo',
        uploader: MARA,
        daysAgo: 67,
        form: 'intro chorus bridge',
        lineup: 'solo',
        tempoBpm: 110
      },
      {
        name: 'Take 2',
        uploader: JAVI,
        daysAgo: 24,
        form: 'verse chorus bridge chorus',
        lineup: 'trio',
        comments: [{ atSeconds: 17, author: MARA, body: 'The bridge needs something. Keys?' }]
      },
      {
        name: 'Slower, with keys',
        colour: 'green',
        uploader: LIIS,
        daysAgo: 10,
        form: 'intro build chorus outro',
        tempoBpm: 100
      },
      {
        name: 'Take 4',
        uploader: MARA,
        daysAgo: 3,
        form: 'intro verse build chorus verse chorus bridge build chorus verse chorus outro',
        isMain: true,
        comments: NIGHT_BUS_COMMENTS
      }
    ]
  },
  {
    title: 'Salt on the Window',
    colour: 'orange',
    takes: [
      { name: 'No drums', uploader: LIIS, daysAgo: 38, form: 'build outro', lineup: 'unplugged' },
      {
        name: 'Take 2',
        uploader: JAVI,
        daysAgo: 1,
        form: 'intro chorus outro',
        isNew: true,
        comments: [{ atSeconds: 12, author: JAVI, body: 'New bass line from here. Too busy?' }]
      }
    ]
  },
  {
    title: 'Öine vahetus',
    colour: 'red',
    takes: [{ name: 'Take 1', uploader: LIIS, daysAgo: 45, form: 'build chorus bridge chorus' }]
  },
  {
    title: 'Slow Orbit',
    takes: [{ name: 'Take 1', uploader: KIM, daysAgo: 80, form: 'bridge build' }]
  },
  {
    title: 'Outro idea',
    colour: 'blue',
    takes: [{ name: 'Take 1', uploader: MARA, daysAgo: 6, form: 'chorus outro', lineup: 'solo' }]
  }
]
