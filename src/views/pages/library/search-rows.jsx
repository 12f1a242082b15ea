// Each row takes an `entry` of the search index and the query's folded `words`.
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectAlbumsOfMember } from '#core/albums/index.js'
import { selectAlbum, selectAlbumSummary } from '#core/library/index.js'
import { getAlbumPath, getPersonPath, getTrackPath } from '#core/navigation/index.js'
import { splitByMatches } from '#core/search/index.js'
import {
  ColourMark, getColourName, ListRow, ROW_AVATAR_SIZE, Text
} from '#views/components/index.js'
import { AlbumCover } from '#views/components/library/album-cover.jsx'
import { formatAlbumTotals } from '#views/components/library/album-texts.js'
import { DetailLine } from '#views/components/library/detail-line.jsx'
import { MemberAvatar } from '#views/components/library/member-avatar.jsx'
import { joinSpokenParts } from '#views/components/text/text-parts.js'
import { useNavigation } from '#views/navigation/index.js'

// A match near the end of a long title would be cut off from a single line.
const MAX_TITLE_LINE_COUNT = 4

function HighlightedText ({ text, words }) {
  return splitByMatches(text, words).map((segment, index) => segment.isMatch
    ? <Text key={index} testID='match' variant='bodyBold' colour='accentText'>{segment.text}</Text>
    : <Text key={index}>{segment.text}</Text>
  )
}

function ResultRow ({ entry, words, details, colour, path, ...rowProps }) {
  const { t } = useTranslation()
  const { pushPage } = useNavigation()
  return (
    <ListRow
      hasChevron
      aria-label={joinSpokenParts([entry.title, ...details, getColourName(t, colour)])}
      title={<HighlightedText text={entry.title} words={words} />}
      titleLineCount={MAX_TITLE_LINE_COUNT}
      titleAccessory={<ColourMark colour={colour} />}
      onPress={() => pushPage(path)}
      {...rowProps}
    >
      <DetailLine parts={details} />
    </ListRow>
  )
}

export function AlbumResult ({ entry, words }) {
  const { t } = useTranslation()
  const album = useSelector(state => selectAlbum(state, entry.id))
  const summary = useSelector(state => selectAlbumSummary(state, entry.id))
  if (!album) return null

  const { trackText, takeText } = formatAlbumTotals(t, summary)
  return (
    <ResultRow
      entry={entry}
      words={words}
      details={[trackText, takeText]}
      leading={<AlbumCover album={album} size={ROW_AVATAR_SIZE} />}
      path={getAlbumPath(entry.id)}
    />
  )
}

export function TrackResult ({ entry, words }) {
  const { t } = useTranslation()
  const album = useSelector(state => selectAlbum(state, entry.albumId))
  const summary = useSelector(
    state => selectAlbumSummary(state, entry.albumId)?.trackSummariesById[entry.id]
  )
  if (!summary) return null

  return (
    <ResultRow
      entry={entry}
      words={words}
      details={[album.title, t('common.takeCount', { count: summary.takeCount })]}
      leading={<AlbumCover album={album} size={ROW_AVATAR_SIZE} />}
      colour={summary.track.colour}
      path={getTrackPath(entry.id)}
    />
  )
}

export function PersonResult ({ entry, words }) {
  const { t } = useTranslation()
  const albumCount = useSelector(state => selectAlbumsOfMember(state, entry.id).length)

  return (
    <ResultRow
      entry={entry}
      words={words}
      details={[t('library.sharedAlbumCount', { count: albumCount })]}
      avatar={<MemberAvatar member={entry.member} size={ROW_AVATAR_SIZE} />}
      path={getPersonPath(entry.id)}
    />
  )
}
