import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTrackSummary } from '#core/library/index.js'
import { showTake } from '#core/player/index.js'
import { Button, EmptyState } from '#views/components/index.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { PageHeader, PageLayout } from '#views/layouts/index.js'
import { useNavigation } from '#views/navigation/index.js'

/** Replaces the Player once its take is gone. It offers the main take of `trackId`, if any. */
export function MissingTake ({ trackId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { goBack } = useNavigation()
  const mainTake = useSelector(state => selectTrackSummary(state, trackId)?.mainTake)
  useAnnouncement(t('player.goneTitle'))

  return (
    <PageLayout isScrollable header={<PageHeader closeIcon='chevron-down' />}>
      <EmptyState icon='music-off' title={t('player.goneTitle')} message={t('errors.not_found')}>
        {mainTake && (
          <Button
            variant='solid'
            label={t('player.openOtherTake', { name: mainTake.name })}
            onPress={() => dispatch(showTake({ takeId: mainTake.id }))}
          />
        )}
        {!mainTake && <Button variant='solid' label={t('common.back')} onPress={goBack} />}
      </EmptyState>
    </PageLayout>
  )
}
