export default {
  bandHeading: 'The band is playing',
  noListening: 'What your band listens to shows up here.',
  signInMessage: 'Sign in to hear your band and record takes.',
  noTakes: 'No takes yet',
  playAlbum: 'Play {{title}}',

  justNow: 'just now',
  minutesAgo: '{{value}} min ago',
  hoursAgo: '{{value}} h ago',
  daysAgo: '{{value}} d ago',
  longAgo: 'a while ago',

  playbackChannel: 'Playback',
  recordingChannel: 'Recording',
  uploadsChannel: 'Uploads',

  uploadingTitle: 'Uploading your takes',
  uploadingText: 'You can put your phone away.',
  waitingTitle: 'Takes are waiting to upload',
  waitingText: 'They are safe on this phone. Open Takesheet to finish.'
}
