export default {
  legalLinks: 'About Takesheet',
  openInApp: 'Open in app',
  copyCode: 'Copy code',
  codeCopied: 'Copied',
  inAppBrowser: {
    title: 'Open this page in your phone’s browser.',
    body: 'Takesheet may not open from inside another app. Tap its menu, then “Open in browser”.'
  },
  install: {
    title: 'Don’t have the app?',
    body: `Install Takesheet, then open this link again. If nothing happens, open it in your
      phone’s browser or paste it into the app.`
  },
  seat: {
    title: 'A teacher is offering you a seat',
    body: 'A seat gives you {{hours}} hours of audio and an album shared with your teacher.'
  },
  signIn: {
    title: 'Finish signing in',
    openOrPaste: 'Open the app on this phone, or paste the code into its sign-in screen.',
    paste: 'Open Takesheet on your phone and paste this code into its sign-in screen.',
    codeLabel: 'Sign-in code',
    warning: 'It works once. Don’t share it.'
  },
  errors: {
    inviteExpired: {
      title: '$t(errors.invite_expired)',
      body: '$t(invite.refusals.invite_expired)'
    },
    inviteInvalid: {
      title: '$t(errors.invite_invalid)',
      body: '$t(invite.refusals.invite_invalid)'
    },
    seatsEnded: {
      title: 'These seats have ended',
      body: 'The subscription behind this link is no longer active. Ask your teacher about it.'
    },
    seatCodeInvalid: {
      title: 'This seat code isn’t valid',
      body: 'It may have been replaced. Ask your teacher for the current one.'
    },
    signInCodeInvalid: {
      title: '$t(errors.sign_in_code_invalid)',
      body: 'A sign-in link works once, within {{minutes}} minutes. Ask for a new one in the app.'
    },
    malformedLink: {
      title: 'This link is incomplete',
      body: 'Copy the whole link from your message and try again.'
    },
    rateLimited: {
      title: 'Too many requests',
      body: 'Wait a few minutes, then reload this page.'
    },
    unavailable: {
      title: 'Couldn’t load this page',
      body: 'The problem is on our side. Reload it in a moment.'
    }
  }
}
