import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { buildLocaleTag, createFormatters } from './formatters.js'
import { useServices } from './use-services.js'

/** Returns formatters for the current language, with the phone's region and clock setting. */
export function useFormatters () {
  const { t, i18n: { language } } = useTranslation()
  const { locale } = useServices()

  return useMemo(() => createFormatters({
    t,
    localeTag: buildLocaleTag(language, locale.getLanguageTags()),
    uses24HourClock: locale.uses24HourClock()
  }), [language, locale, t])
}
