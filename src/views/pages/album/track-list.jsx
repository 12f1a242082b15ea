import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { pickImportFiles } from '#core/imports/index.js'
import { openRecorder } from '#core/recorder/index.js'
import { reorderTracks, updateTrack } from '#core/tracks/index.js'
import {
  Button, ColourPicker, EmptyState, ReorderableList, Sheet
} from '#views/components/index.js'
import { RenameTrackSheet } from '#views/components/library/rename-track-sheet.jsx'
import { useIdItems } from '#views/components/library/use-id-items.js'
import { usePullToRefresh } from '#views/components/library/use-pull-to-refresh.js'

import { TrackRow } from './track-row.jsx'

function NoTracks ({ albumId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <EmptyState isCompact title={t('album.emptyTitle')} message={t('album.emptyMessage')}>
      <Button
        variant='solid'
        icon='microphone'
        label={t('track.recordTake')}
        onPress={() => dispatch(openRecorder({ albumId }))}
      />
      <Button
        icon='tray-arrow-down'
        label={t('library.importAudio')}
        onPress={() => dispatch(pickImportFiles({ albumId }))}
      />
    </EmptyState>
  )
}

/** Shows while `track` is set. */
function TrackColourSheet ({ track, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  function handleChange (colour) {
    onClose()
    if (colour === track.colour) return
    dispatch(updateTrack({ albumId: track.albumId, trackId: track.id, changes: { colour } }))
  }

  return (
    <Sheet
      isPadded
      isVisible={Boolean(track)}
      title={track?.title}
      detail={t('album.colourDetail')}
      onClose={onClose}
    >
      <ColourPicker value={track?.colour} onChange={handleChange} />
    </Sheet>
  )
}

/** `tracks` are those of `album`, in order. `header` scrolls with them. */
export function TrackList ({ album, tracks, header }) {
  const dispatch = useDispatch()
  const items = useIdItems(tracks)
  const refreshProps = usePullToRefresh()
  const [trackIdToColour, setTrackIdToColour] = useState(null)
  const [trackIdToRename, setTrackIdToRename] = useState(null)
  const trackToRename = album.tracksById[trackIdToRename]
  const albumId = album.id

  const renderRow = useCallback(({ item, index, moveActions }) => (
    <TrackRow
      albumId={albumId}
      trackId={item.id}
      trackNumber={index + 1}
      moveActions={moveActions}
      onChooseColour={setTrackIdToColour}
      onRename={setTrackIdToRename}
    />
  ), [albumId])

  const handleReorder = useCallback(
    trackIds => dispatch(reorderTracks({ albumId, trackIds })),
    [albumId, dispatch]
  )

  return (
    <>
      <ReorderableList
        testID='track-list'
        hasRecordButton
        data={items}
        header={header}
        renderItem={renderRow}
        ListEmptyComponent={<NoTracks albumId={albumId} />}
        onReorder={handleReorder}
        {...refreshProps}
      />
      <TrackColourSheet
        track={album.tracksById[trackIdToColour]}
        onClose={() => setTrackIdToColour(null)}
      />
      <RenameTrackSheet
        isVisible={Boolean(trackToRename)}
        track={trackToRename}
        onClose={() => setTrackIdToRename(null)}
      />
    </>
  )
}
