import { createLocators } from './locators.js'

/** Returns the Recorder's locators and common steps on `phone`. `t` translates a key. */
export function createRecorderPage (phone, t) {
  const { page } = phone
  const { focusedPage, getButton } = createLocators(phone, t)

  async function openRecorder () {
    await page.getByTestId('floating-record-button').tap()
    await getButton('recorder.record').waitFor()
  }

  /** Resolves once the recording's timer has reached `seconds`, from 1 to 10. */
  function waitForSeconds (seconds) {
    const timePattern = new RegExp(`^(?!0:0[0-${seconds - 1}])`)
    return focusedPage.getByRole('timer', { name: timePattern }).waitFor()
  }

  async function recordFor (seconds) {
    await getButton('recorder.record').tap()
    await waitForSeconds(seconds)
  }

  async function stopRecording () {
    await getButton('recorder.stop').tap()
    await getButton('recorder.keep').waitFor()
  }

  return {
    page: focusedPage,
    tempoSlider: focusedPage.getByRole('slider', { name: t('recorder.tempo') }),
    clickSwitch: focusedPage.getByRole('switch', { name: t('player.click') }),
    getCountInOption: count => page.getByRole('radio', { name: t('recorder.barCount', { count }) }),
    getButton,
    openRecorder,
    waitForSeconds,
    recordFor,
    stopRecording
  }
}
