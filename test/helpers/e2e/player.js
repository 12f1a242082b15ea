/**
 * Opens the Player on `takeId` by a link, and returns locators of its parts. `t` translates into
 * the phone's language.
 */
export async function openPlayer (phone, t, { takeId, atMs = 0 }) {
  await phone.openLink(`takesheet://takes/${takeId}?atMs=${atMs}`)
  const page = phone.page.getByTestId('focused-page')
  const getControl = (role, key, values) =>
    page.getByRole(role, { name: t(key, values), exact: true })
  const waveform = getControl('slider', 'player.waveform')
  // A page ignores touches until it has slid in, which a trial tap waits for.
  await getControl('button', 'player.previousTrack').tap({ trial: true })

  return {
    page,
    waveform,
    commentField: getControl('textbox', 'comments.ownTitle'),
    getButton: (key, values) => getControl('button', key, values),
    getSlider: key => getControl('slider', key),
    getSwitch: key => getControl('switch', key)
  }
}
