/** Asks for a sign-in email on the Sign-in page, and returns its text. */
export async function requestSignInEmail ({ inbox }, { getButton, getField, getText }, email) {
  await getField('signIn.email').fill(email)
  await getButton('signIn.sendEmail').tap()
  await getText('signIn.checkEmail').waitFor()
  return inbox.messages.at(-1).text
}
