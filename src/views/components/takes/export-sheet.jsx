import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { exportTake } from '#core/takes/index.js'
import { ActionSheet } from '#views/components/index.js'

/** Lets a take's uploader choose between its AAC copy and its source. */
export function ExportSheet ({ take, ...sheetProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const actions = [
    {
      icon: 'file-music-outline',
      label: t('track.exportAac'),
      detail: t('track.exportAacDetail'),
      onPress: () => dispatch(exportTake({ take, format: 'aac' }))
    },
    {
      icon: 'waveform',
      label: t('track.exportOriginal'),
      detail: t('track.exportOriginalDetail'),
      onPress: () => dispatch(exportTake({ take, format: 'original' }))
    }
  ]

  return (
    <ActionSheet title={t('track.export')} detail={take.name} actions={actions} {...sheetProps} />
  )
}
