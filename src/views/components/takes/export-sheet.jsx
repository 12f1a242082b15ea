import { useTranslation } from 'react-i18next'

import { ActionSheet } from '#views/components/index.js'

import { useTakeExport } from './use-take-export.js'

/** Lets a take's uploader choose between its AAC copy and its source. */
export function ExportSheet ({ take, ...sheetProps }) {
  const { t } = useTranslation()
  const startExport = useTakeExport()
  const actions = [
    {
      icon: 'file-music-outline',
      label: t('track.exportAac'),
      detail: t('track.exportAacDetail'),
      onPress: () => startExport(take, 'aac')
    },
    {
      icon: 'waveform',
      label: t('track.exportOriginal'),
      detail: t('track.exportOriginalDetail'),
      onPress: () => startExport(take, 'original')
    }
  ]

  return (
    <ActionSheet title={t('track.export')} detail={take.name} actions={actions} {...sheetProps} />
  )
}
