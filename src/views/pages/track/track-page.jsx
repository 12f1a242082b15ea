import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectAlbum, selectTrackSummary } from '#core/library/index.js'
import { StatusBanner } from '#views/components/sync/status-banner.jsx'
import { PageHeader, PageLayout } from '#views/layouts/index.js'
import { useIsFocused } from '#views/navigation/index.js'

import { MissingTrack } from './missing-track.jsx'
import { TakeList } from './take-list.jsx'
import { TrackMenu } from './track-menu.jsx'

export function TrackPage () {
  const { trackId } = useParams()
  const isFocused = useIsFocused()
  const currentSummary = useSelector(state => selectTrackSummary(state, trackId))
  // Outlasts the track, so the page keeps its content while it slides out after a delete.
  const [summary, setSummary] = useState(currentSummary)
  const albumId = summary?.track.albumId
  const albumTitle = useSelector(state => selectAlbum(state, albumId)?.title)
  if (currentSummary && currentSummary !== summary) setSummary(currentSummary)

  if (!summary || (!currentSummary && isFocused)) {
    return (
      <PageLayout isScrollable header={<PageHeader backLabel={albumTitle} />}>
        <MissingTrack albumId={albumTitle && albumId} />
      </PageLayout>
    )
  }

  const header = <PageHeader backLabel={albumTitle} actions={<TrackMenu track={summary.track} />} />
  return (
    <PageLayout header={header}>
      <StatusBanner />
      <TakeList summary={summary} />
    </PageLayout>
  )
}
