import { createContext, useContext } from 'react'
import { useColorScheme } from 'react-native'
import { DARK_THEME, LIGHT_THEME } from './themes.js'

const ThemeContext = createContext(LIGHT_THEME)
const styleCacheByTheme = new Map([[LIGHT_THEME, new WeakMap()], [DARK_THEME, new WeakMap()]])

/** Follows the phone's appearance, unless `scheme` ('light' or 'dark') fixes it for a region. */
export function ThemeProvider ({ scheme, children }) {
  const phoneScheme = useColorScheme()
  const theme = (scheme ?? phoneScheme) === 'dark' ? DARK_THEME : LIGHT_THEME
  return <ThemeContext value={theme}>{children}</ThemeContext>
}

/** Returns `{ colours, floatingShadow, isDark }` of the nearest ThemeProvider. */
export function useTheme () {
  return useContext(ThemeContext)
}

/** Returns `createStyles(theme)`, computed once for each theme and shared by all instances. */
export function useStyles (createStyles) {
  const theme = useTheme()
  const styleCache = styleCacheByTheme.get(theme)
  if (!styleCache.has(createStyles)) styleCache.set(createStyles, createStyles(theme))
  return styleCache.get(createStyles)
}
