import { getFirstName } from '@takesheet/common/names.js'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUserId } from '#core/session/index.js'
import { useFormatters } from '#views/hooks/use-formatters.js'

/** Returns a sentence that names who can hear a take in `album`, which is undefined if new. */
export function useAudienceText (album) {
  const { t } = useTranslation()
  const { formatNameList } = useFormatters()
  const userId = useSelector(selectUserId)
  const otherMembers = album?.members.filter(member => member.id !== userId) ?? []

  if (otherMembers.length === 0) return t('chooseTrack.onlyYou')
  const names = formatNameList(
    otherMembers.map(member => getFirstName(member.displayName ?? t('common.someone')))
  )
  return t('chooseTrack.audience', { names, count: otherMembers.length })
}
