// Each family is a PostScript name, so the bold face is selected without `fontWeight`.
export const FONTS = {
  regular: 'CommitMono-400Regular',
  bold: 'CommitMono-700Regular',
  display: 'DepartureMono-Regular'
}

/** Limits on the phone's text size setting. Headings and numerals are large already. */
export const MAX_FONT_SCALE = 2
export const MAX_HEADING_FONT_SCALE = 1.3

const BUTTON = { fontFamily: FONTS.bold, letterSpacing: 0.5, textTransform: 'uppercase' }
const DETAIL = { fontSize: 13, lineHeight: 18, letterSpacing: -0.2 }
const LABEL = { fontSize: 11, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' }

export const TEXT_STYLES = {
  pageHeading: { fontFamily: FONTS.display, fontSize: 33, lineHeight: 40, letterSpacing: -1.5 },
  itemHeading: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -1.4 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.6 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  button: { ...BUTTON, fontSize: 13, lineHeight: 18 },
  smallButton: { ...BUTTON, fontSize: 12, lineHeight: 16 },
  detail: { ...DETAIL, fontFamily: FONTS.regular },
  detailBold: { ...DETAIL, fontFamily: FONTS.bold },
  label: { ...LABEL, fontFamily: FONTS.regular },
  labelBold: { ...LABEL, fontFamily: FONTS.bold }
}
