export default {
  title: 'Settings',

  editProfile: 'Edit profile',
  profileDetail: 'Members of your albums see your name and photo.',
  name: 'Your name',
  changeName: 'Change name',
  choosePhoto: 'Choose a photo',
  removePhoto: 'Remove photo',
  noEmail: 'No email address',

  plan: 'Plan',
  storage: 'Storage & plan',
  usage: {
    minutes: '{{used}} of {{limit}} min',
    minutesOfHours: '{{used}} min of {{limit}} h',
    hours: '{{used}} of {{limit}} h'
  },
  enterSeatCode: 'Enter a teacher’s code',
  seats: 'Seats for my students',

  notifications: 'Notifications',
  notificationsDenied: 'Notifications are off in your phone’s settings.',
  newTakes: 'New takes',
  newComments: 'New comments',

  general: 'General',
  language: 'Language',
  languageName: 'English',
  phoneLanguage: 'Same as phone',
  downloads: 'Downloaded takes',
  noDownloads: 'None',
  downloadsMessage: 'Takes that you play or download stay on this phone, so they play offline.',
  clearDownloadsMessage:
    'Clearing frees the space. Your albums and unsent takes stay as they are.',
  clearDownloads: 'Clear downloads',
  sharesListening: 'Show the band what I play',

  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Downloads are removed from this phone. Your albums stay in your account.',
  signOutAnyway: 'Sign out anyway',
  editCount_one: '{{count}} change',
  editCount_other: '{{count}} changes',
  unsent: 'Not sent yet: {{unsentItems}}',
  unsentMessage: 'Unsent work stays on this phone, and uploads when you sign in here again.',

  deleteAccount: 'Delete account',
  deletionTitle: 'Delete your account?',
  deletionDetail: 'This can’t be undone.',
  subscriptionNote: {
    ios: 'This doesn’t cancel a subscription. Cancel it in the App Store.',
    android: 'This doesn’t cancel a subscription. Cancel it in Google Play.'
  },
  erased: {
    heading: 'Erased for good',
    takes: 'Every take you added, in shared albums too, with its comments',
    albums: 'Albums where you are the only member',
    profile: 'Your name, photo, email and seats',
    unsent_one: '{{count}} take that is only on this phone',
    unsent_other: '{{count}} takes that are only on this phone'
  },
  commentsRemain: 'Your comments on other people’s takes stay, without your name.',
  confirmDeletion: 'Delete my account',

  about: 'About'
}
