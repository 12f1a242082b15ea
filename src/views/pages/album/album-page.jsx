import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectAlbum, selectAlbumSummary } from '#core/library/index.js'
import { LIBRARY_PATH } from '#core/navigation/index.js'
import { IconButton } from '#views/components/index.js'
import { StatusBanner } from '#views/components/sync/status-banner.jsx'
import { useRetainedSelector } from '#views/hooks/use-retained-selector.js'
import { PageHeader, PageLayout } from '#views/layouts/index.js'
import { useIsFocused } from '#views/navigation/index.js'

import { AlbumHeader } from './album-header.jsx'
import { AlbumMenu } from './album-menu.jsx'
import { MembersSheet } from './members-sheet.jsx'
import { MissingAlbum } from './missing-album.jsx'
import { LeaveSheet, ReportSheet, RevokeLinksSheet } from './operation-sheets.jsx'
import { NewTrackSheet, RenameAlbumSheet } from './title-sheets.jsx'
import { TrackList } from './track-list.jsx'

const SHEETS_BY_NAME = {
  menu: AlbumMenu,
  members: MembersSheet,
  newTrack: NewTrackSheet,
  rename: RenameAlbumSheet,
  revokeLinks: RevokeLinksSheet,
  report: ReportSheet,
  leave: LeaveSheet
}

function AlbumLayout ({ actions, children }) {
  const { t } = useTranslation()
  const header = (
    <PageHeader backLabel={t('library.title')} backPath={LIBRARY_PATH} actions={actions} />
  )
  return <PageLayout header={header}>{children}</PageLayout>
}

function AlbumContent ({ album, summary }) {
  const { t } = useTranslation()
  const [sheetName, setSheetName] = useState(null)

  function renderSheet ([name, AlbumSheet]) {
    return (
      <AlbumSheet
        key={name}
        album={album}
        isVisible={sheetName === name}
        onOpenSheet={setSheetName}
        // An operation can settle after its sheet was dismissed, and must not close a later one.
        onClose={() => setSheetName(openName => openName === name ? null : openName)}
      />
    )
  }

  const menuButton = (
    <IconButton
      icon='dots-horizontal'
      label={t('album.actions')}
      onPress={() => setSheetName('menu')}
    />
  )

  return (
    <AlbumLayout actions={menuButton}>
      <StatusBanner />
      <TrackList
        album={album}
        tracks={summary.tracks}
        header={<AlbumHeader album={album} summary={summary} onOpenSheet={setSheetName} />}
      />
      {Object.entries(SHEETS_BY_NAME).map(renderSheet)}
    </AlbumLayout>
  )
}

export function AlbumPage () {
  const { albumId } = useParams()
  const isFocused = useIsFocused()
  const isInLibrary = useSelector(state => Boolean(selectAlbum(state, albumId)))
  const album = useRetainedSelector(state => selectAlbum(state, albumId))
  const summary = useRetainedSelector(state => selectAlbumSummary(state, albumId))

  if (!album || (!isInLibrary && isFocused)) {
    return <AlbumLayout><MissingAlbum wasLoaded={Boolean(album)} /></AlbumLayout>
  }
  return <AlbumContent album={album} summary={summary} />
}
