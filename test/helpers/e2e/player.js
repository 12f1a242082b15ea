import { createLocators } from './locators.js'

/**
 * Opens the Player on `takeId` by a link, and returns locators of its parts. `t` translates into
 * the phone's language.
 */
export async function openPlayer (phone, t, { takeId, atMs = 0 }) {
  await phone.openLink(`takesheet://takes/${takeId}?atMs=${atMs}`)
  const { focusedPage, getControl, getPageButton } = createLocators(phone, t)
  const getPageControl = (role, key) => focusedPage.locator(getControl(role, key))
  const waveform = getPageControl('slider', 'player.waveform')
  // A page ignores touches until it has slid in, which a trial tap waits for.
  await getPageButton('player.previousTrack').tap({ trial: true })

  return {
    page: focusedPage,
    waveform,
    commentField: getPageControl('textbox', 'comments.ownTitle'),
    getButton: getPageButton,
    getSlider: key => getPageControl('slider', key),
    getSwitch: key => getPageControl('switch', key)
  }
}
