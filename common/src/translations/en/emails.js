export default {
  signIn: {
    subject: 'Your Takesheet sign-in link',
    heading: 'Sign in to Takesheet',
    body: 'Open this link on your phone. It works once, within {{minutes}} minutes.',
    button: 'Sign in',
    codeHint: 'Or paste this code into the app:',
    footer: 'Didn’t ask for this? You can ignore it. Don’t share the link or the code: they open ' +
      'your account.'
  }
}
