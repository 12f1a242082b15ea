import { waitUntil } from '#test/helpers/server/index.js'

/** Returns locators that take translation keys. `t` translates into the phone's language. */
export function createLocators ({ page }, t) {
  const getControl = (role, key, values) =>
    page.getByRole(role, { name: t(key, values), exact: true })

  return {
    getControl,
    getButton: (key, values) => getControl('button', key, values),
    getField: key => getControl('textbox', key),
    /** A row's name continues with its value. */
    getRow: key => page.getByTestId('focused-page').getByRole('button', { name: t(key) }),
    getSheetButton: key => page.getByRole('dialog').locator(getControl('button', key)),
    getText: (key, values) => page.getByText(t(key, values)).filter({ visible: true })
  }
}

/** Asks for a sign-in email on the Sign-in page, and returns its text. */
export async function requestSignInEmail ({ inbox }, { getButton, getField, getText }, email) {
  await getField('signIn.email').fill(email)
  await getButton('signIn.sendEmail').tap()
  await getText('signIn.checkEmail').waitFor()
  return inbox.messages.at(-1).text
}

export function waitForPushToken ({ database }, conditions) {
  return waitUntil('a push token', () => database('pushTokens').where(conditions).first())
}
