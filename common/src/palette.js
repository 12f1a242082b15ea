// Raw colours. The app reads them through its themes; the server's pages and emails use them too.

export const VERMILION = '#ff492f'
export const INK = '#1a0c07'
export const PAPER = '#fffefb'

export const LIGHT_COLOURS = {
  background: '#f7f7f4',
  surfaceRaised: PAPER,
  surfaceSunken: '#efe7dc',
  textPrimary: '#23211d',
  textMuted: '#66605a',
  border: '#c4bbad',
  divider: '#e8e2d7',
  accent: VERMILION,
  textOnAccent: INK,
  accentText: '#c72e16',
  accentBackground: '#fdeae4',
  waveformUnplayed: '#968d80',
  danger: '#b3261e',
  success: '#23743f',
  warningText: '#7d5700',
  warningBackground: '#f6ecd0'
}

export const DARK_COLOURS = {
  background: '#120a06',
  surfaceRaised: '#24130c',
  surfaceSunken: '#0a0604',
  textPrimary: '#ffe2d9',
  textMuted: '#c08a7c',
  border: '#6a2d19',
  divider: '#33170d',
  accent: VERMILION,
  textOnAccent: INK,
  accentText: VERMILION,
  accentBackground: '#34130b',
  waveformUnplayed: '#9c4230',
  danger: '#ff8a80',
  success: '#7fd39a',
  warningText: '#f0c863',
  warningBackground: '#2e2208'
}

/** The vertical gradient behind live sound. `locations` are fractions of the height. */
export const DARK_SURFACE_GRADIENT = {
  colours: [DARK_COLOURS.surfaceSunken, '#1e100a', DARK_COLOURS.background],
  locations: [0, 0.56, 1]
}

export const MARK_COLOURS = {
  red: '#d93a2b',
  orange: '#ee8420',
  yellow: '#e2b714',
  green: '#2e8a4f',
  blue: '#2f6fd0',
  purple: '#8a4fc4'
}

export const AVATAR_COLOURS = ['#f4c9a0', '#bcd6c3', '#c5cdec', '#ecc3d2', '#e6dc9c']

/** Each pair runs from the top left corner to the bottom right corner. */
export const COVER_GRADIENTS = [
  ['#ff6a3d', '#b3122e'],
  ['#2f6f8f', '#0e2238'],
  ['#f4c542', '#e0702b'],
  ['#7fa37a', '#1f4a3c'],
  ['#e9a6b8', '#7a3b8f'],
  ['#d8cdb9', '#7d6a55']
]
