import { MAX_TAKE_NAME_LENGTH } from '@takesheet/common/limits.js'
import { useImperativeHandle, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTake } from '#core/library/index.js'
import { moveTakeToTrack, updateTake } from '#core/takes/index.js'
import { ChooseTrackSheet } from '#views/components/destination/choose-track-sheet.jsx'
import { PromptSheet } from '#views/components/index.js'
import { shortenTitle } from '#views/components/text/text-parts.js'

import { ExportSheet } from './export-sheet.jsx'
import { showTrackToast } from './show-track-toast.js'
import { TakeMenu } from './take-menu.jsx'

/**
 * A take's menu and the sheets that it leads to. `ref` receives `openMenu(takeId)` and
 * `openRename(takeId)`. `extraActions` are MenuRow props, which the menu lists first.
 */
export function TakeActionSheets ({ ref, extraActions = [] }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [{ takeId, sheetName }, setSheet] = useState({})
  const take = useSelector(state => selectTake(state, takeId))

  useImperativeHandle(ref, () => ({
    openMenu: id => setSheet({ takeId: id, sheetName: 'menu' }),
    openRename: id => setSheet({ takeId: id, sheetName: 'rename' })
  }), [])

  const openSheet = name => setSheet({ takeId, sheetName: name })
  const closeSheet = () => setSheet({ takeId })

  function handleRename (name) {
    closeSheet()
    if (name === take.name) return
    dispatch(updateTake({ albumId: take.albumId, takeId, changes: { name } }))
  }

  function handleMove ({ albumId, trackId }) {
    closeSheet()
    dispatch(moveTakeToTrack({ takeId, trackId }))
    dispatch(showTrackToast('track.moved', { name: take.name }, { albumId, trackId }))
  }

  // Otherwise the sheet would open again when another member restores the take.
  if (!take && sheetName) closeSheet()
  if (!take) return null

  return (
    <>
      <TakeMenu
        isVisible={sheetName === 'menu'}
        take={take}
        extraActions={extraActions}
        onOpenSheet={openSheet}
        onClose={closeSheet}
      />
      <PromptSheet
        isVisible={sheetName === 'rename'}
        title={t('track.renameTake')}
        label={t('chooseTrack.takeName')}
        initialValue={take.name}
        maxLength={MAX_TAKE_NAME_LENGTH}
        onSubmit={handleRename}
        onClose={closeSheet}
      />
      <ChooseTrackSheet
        isVisible={sheetName === 'move'}
        formKey={takeId}
        title={t('track.moveTitle', { name: shortenTitle(take.name) })}
        movedTake={take}
        onSubmit={handleMove}
        onClose={closeSheet}
      />
      <ExportSheet isVisible={sheetName === 'export'} take={take} onClose={closeSheet} />
    </>
  )
}
