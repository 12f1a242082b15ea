import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize'

export function createLocale () {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getTimeZone,
    uses24HourClock
  }
}
