// Locators that work on every page. Each takes a `phone` from `openDevice`.

export function getFocusedPage (phone) {
  return phone.page.getByTestId('focused-page')
}

export function getPageButton (phone, name) {
  return getFocusedPage(phone).getByRole('button', { name, exact: true })
}

/** Also matches a menu row, whose name is `label`, a comma and its detail. */
export function getSheetButton (phone, label) {
  const sheet = phone.page.getByRole('dialog')
  return sheet.getByRole('button', { name: label, exact: true })
    .or(sheet.getByRole('button', { name: `${label},` }))
}

export async function readSliderValue (slider) {
  return Number(await slider.getAttribute('aria-valuenow'))
}

/** Returns locators that take translation keys. `t` translates into the phone's language. */
export function createLocators (phone, t) {
  const { page } = phone
  const focusedPage = getFocusedPage(phone)
  const getControl = (role, key, values) =>
    page.getByRole(role, { name: t(key, values), exact: true })

  return {
    focusedPage,
    getControl,
    getButton: (key, values) => getControl('button', key, values),
    getField: key => getControl('textbox', key),
    getPageButton: (key, values) => getPageButton(phone, t(key, values)),
    /** A row's name continues with its value. */
    getRow: key => focusedPage.getByRole('button', { name: t(key) }),
    getSheetButton: key => page.getByRole('dialog').locator(getControl('button', key)),
    getText: (key, values) => page.getByText(t(key, values)).filter({ visible: true })
  }
}

/** Returns `phone` with the members of `createLocators`, and `openSettingsRow`. */
export function addLocators (phone, t) {
  const locators = createLocators(phone, t)

  async function openSettingsRow (rowKey) {
    await locators.getButton('settings.title').tap()
    await locators.getRow(rowKey).tap()
  }

  return { ...phone, ...locators, openSettingsRow }
}
