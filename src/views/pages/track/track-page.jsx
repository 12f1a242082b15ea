import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectAlbum, selectTrack, selectTrackSummary } from '#core/library/index.js'
import { getAlbumPath, getTrackStack } from '#core/navigation/index.js'
import { StatusBanner } from '#views/components/sync/status-banner.jsx'
import { useRetainedSelector } from '#views/hooks/use-retained-selector.js'
import { PageHeader, PageLayout } from '#views/layouts/index.js'
import { useIsFocused, useNavigation } from '#views/navigation/index.js'

import { MissingTrack } from './missing-track.jsx'
import { TakeList } from './take-list.jsx'
import { TrackMenu } from './track-menu.jsx'

/** A link opens this page before a new track's `albumId` is known. This then adds its album. */
function useLateParentPage (trackId, albumId) {
  const { resetStack } = useNavigation()
  const isFocused = useIsFocused()
  const [initialAlbumId] = useState(albumId)

  useEffect(() => {
    if (isFocused && albumId && !initialAlbumId) resetStack(getTrackStack({ id: trackId, albumId }))
  }, [albumId, initialAlbumId, isFocused, resetStack, trackId])
}

export function TrackPage () {
  const { trackId } = useParams()
  const isFocused = useIsFocused()
  const isInLibrary = useSelector(state => Boolean(selectTrack(state, trackId)))
  const summary = useRetainedSelector(state => selectTrackSummary(state, trackId))
  const albumId = summary?.track.albumId
  const albumTitle = useSelector(state => selectAlbum(state, albumId)?.title)
  const backProps = { backLabel: albumTitle, backPath: getAlbumPath(albumId) }
  useLateParentPage(trackId, albumId)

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
