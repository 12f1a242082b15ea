export default {
  recordTake: 'Record a take',
  recordNextTake: 'Record the next take',
  moveButton: { left: 'Move to the left', right: 'Move to the right' },

  newTake: 'New take',
  noDestination: 'No track chosen yet',
  record: 'Record',
  stop: 'Stop',

  tempo: 'Tempo',
  dragHint: 'BPM · drag to change',
  slower: 'Slower',
  faster: 'Faster',
  tapTempo: 'Tap tempo',
  countIn: 'Count-in',
  countInOff: 'Off',
  barCount_one: '{{count}} bar',
  barCount_other: '{{count}} bars',
  headphoneWarnings: {
    silent:
      'No headphones. After the count-in the click only flashes, so it stays out of your take.',
    aloud: 'No headphones. The click plays aloud, so you will hear it in your take.'
  },
  playAloud: 'Play it aloud',
  keepSilent: 'Mute it',

  countInBar: 'Count-in · bar {{barNumber}} of {{barCount}}',
  starting: 'Starting',
  recording: 'Recording',
  clipping: 'Too loud · move back',
  notificationText: 'Your take is being saved on this phone.',
  clickModes: {
    off: '{{tempoBpm}} BPM · click off',
    headphones: '{{tempoBpm}} BPM · click on',
    aloud: '{{tempoBpm}} BPM · click aloud',
    silent: '{{tempoBpm}} BPM · silent click'
  },
  exceedsQuota: 'Longer than the {{duration}} left in your plan. It uploads once you have room.',
  noQuotaLeft: 'Your plan has no minutes left. This take uploads once you have room.',

  listenBack: 'Listen back',
  listenBackTotal: 'Listen back · {{duration}}',
  keep: 'Keep',
  keepHint: 'Nothing uploads until you keep it.',
  later: 'Later',
  review: 'Review',
  saved: '{{name}} saved to {{title}}',
  discarded: 'Take discarded',
  leftUnkept: 'Not kept yet. Your take is safe on this phone.',

  notices: {
    unkept: 'Take not kept yet.\n{{date}}',
    interrupted: 'A call or another app stopped the recording. Your take is safe.',
    diskFull: 'Recording stopped because this phone is almost full. Your take is safe.',
    stalled: 'The microphone stopped responding. What it recorded is safe.',
    lengthLimit: 'Recording stopped at the limit of 4 hours. Your take is safe.',
    noSpace: 'This phone is too full to record. Free up some space and try again.',
    microphoneUnavailable: 'The microphone is busy. End any call and try again.',
    failed: 'Something went wrong with the recording. Try again.'
  },

  deniedTitle: 'The microphone is off',
  deniedMessage: 'Takesheet needs it to record your takes, and listens only while you record.'
}
