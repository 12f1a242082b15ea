import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectAlbum, selectTrack, selectTrackSummary } from '#core/library/index.js'
import { getAlbumPath } from '#core/navigation/index.js'
import { StatusBanner } from '#views/components/sync/status-banner.jsx'
import { useRetainedSelector } from '#views/hooks/use-retained-selector.js'
import { PageHeader, PageLayout } from '#views/layouts/index.js'
import { useIsFocused } from '#views/navigation/index.js'

import { MissingTrack } from './missing-track.jsx'
import { TakeList } from './take-list.jsx'
import { TrackMenu } from './track-menu.jsx'

export function TrackPage () {
  const { trackId } = useParams()
  const isFocused = useIsFocused()
  const isInLibrary = useSelector(state => Boolean(selectTrack(state, trackId)))
  const summary = useRetainedSelector(state => selectTrackSummary(state, trackId))
  const albumId = summary?.track.albumId
  const albumTitle = useSelector(state => selectAlbum(state, albumId)?.title)
  const backProps = { backLabel: albumTitle, backPath: getAlbumPath(albumId) }

  if (!summary || (!isInLibrary && isFocused)) {
    return (
      <PageLayout isScrollable header={<PageHeader {...backProps} />}>
        <MissingTrack wasLoaded={Boolean(summary)} albumId={albumTitle && albumId} />
      </PageLayout>
    )
  }

  const header = <PageHeader {...backProps} actions={<TrackMenu track={summary.track} />} />
  return (
    <PageLayout header={header}>
      <StatusBanner />
      <TakeList summary={summary} />
    </PageLayout>
  )
}
