import { useTranslation } from 'react-i18next'

import { listMembersGainingAccess } from '#core/destination/index.js'
import { Banner } from '#views/components/index.js'
import { useFormatters } from '#views/hooks/use-formatters.js'

/** Names who gains access to a take that moves from `sourceAlbum` to `targetAlbum`. */
export function AccessWarning ({ sourceAlbum, targetAlbum }) {
  const { t } = useTranslation()
  const { formatNameList } = useFormatters()
  const members = listMembersGainingAccess(sourceAlbum, targetAlbum)
  if (members.length === 0) return null

  const names = formatNameList(
    members.map(member => member.displayName ?? t('common.someone'))
  )
  return (
    <Banner
      icon='account-multiple-plus-outline'
      message={t('chooseTrack.gainsAccess', { names, count: members.length })}
    />
  )
}
