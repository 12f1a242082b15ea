import { Eta } from 'eta'

import { SIGN_IN_CODE_LIFETIME_MS } from '@takesheet/common/limits.js'
import { DARK_COLOURS, LIGHT_COLOURS } from '@takesheet/common/palette.js'
import { MINUTE_MS } from '@takesheet/common/time.js'

import { getTranslator } from '../i18n.js'

// Mail clients block images and SVG, so the header's waveform is a row of table cells.
const PLAYED_BAR_HEIGHTS_PX = [10, 18, 34, 52, 44, 56, 38, 48, 30, 16, 22, 14, 28, 46]
const UNPLAYED_BAR_HEIGHTS_PX = [50, 40, 56, 46, 52, 34, 22, 14, 20, 30, 44, 54, 42, 48, 32, 18, 10]
const PLAYHEAD_HEIGHT_PX = 76
const WAVEFORM_BARS = [
  ...PLAYED_BAR_HEIGHTS_PX.map(heightPx => ({ heightPx, colour: DARK_COLOURS.accent })),
  { heightPx: PLAYHEAD_HEIGHT_PX, colour: DARK_COLOURS.textPrimary },
  ...UNPLAYED_BAR_HEIGHTS_PX.map(heightPx => ({ heightPx, colour: DARK_COLOURS.waveformUnplayed }))
]

const templates = new Eta({ views: import.meta.dirname, cache: true })

/** Returns the `subject`, `text` and `html` of a nodemailer message. */
export function renderSignInEmail ({ language, url, code }) {
  const strings = getTranslator(language)('emails.signIn', {
    returnObjects: true,
    minutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS
  })
  const paragraphs = [strings.heading, strings.body, url, strings.codeHint, code, strings.footer]

  return {
    subject: strings.subject,
    text: `${paragraphs.join('\n\n')}\n`,
    html: templates.render('sign-in-email', {
      language,
      url,
      code,
      strings,
      waveformBars: WAVEFORM_BARS,
      light: LIGHT_COLOURS,
      dark: DARK_COLOURS
    })
  }
}
