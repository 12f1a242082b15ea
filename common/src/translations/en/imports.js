export default {
  preparing: 'Getting your files…',
  unnamedFile: 'Unnamed file',

  unsupportedTitle_one: 'Unsupported file',
  unsupportedTitle_other: 'Unsupported files',
  rejectedTitle_one: 'This file can’t be imported',
  rejectedTitle_other: '{{count}} files can’t be imported',
  acceptedFormats: 'Takesheet imports m4a, mp3, wav and aiff files of up to 2 GiB.',
  reasons: {
    unsupported: 'Not one of these formats',
    video: 'A video. Save its sound as an audio file first.',
    tooLarge: 'Larger than 2 GiB',
    unreadable: 'Couldn’t be copied. Check that it’s downloaded and your phone has space.'
  },
  continue_one: 'Import the other file',
  continue_other: 'Import the other {{count}} files',

  discardTitle_one: 'Discard this file?',
  discardTitle_other: 'Discard {{count}} files?',
  discardMessage_one: 'Takesheet’s copy will be deleted. To import it later, share it again.',
  discardMessage_other:
    'Takesheet’s copies will be deleted. To import them later, share them again.'
}
