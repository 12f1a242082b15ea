import {
  MAX_ALBUM_TITLE_LENGTH, MAX_TAKE_NAME_LENGTH, MAX_TRACK_TITLE_LENGTH
} from '@takesheet/common/limits.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { addAlbum } from '#core/albums/index.js'
import { buildNextName, findExceededLimit, findSuggestedAlbum } from '#core/destination/index.js'
import { selectAlbums, selectAlbumSummary } from '#core/library/index.js'
import { createTrack } from '#core/tracks/index.js'
import { createId } from '#core/utils/create-id.js'
import { getLengthError } from '#views/components/fields/text-validation.js'
import { useDoublePressGuard } from '#views/hooks/use-double-press-guard.js'

import { useDefaultTakeName } from './use-default-take-name.js'

const NO_ALBUMS = []

/** Keeps the values across a dismissal. They start over after a submit or for another `formKey`. */
function useFormValues ({ isVisible, formKey, albumId, trackId }, albums) {
  // The album is fixed on opening, so activity elsewhere cannot change who will hear the take.
  function buildInitialValues () {
    const album = findSuggestedAlbum(albums, { albumId, trackId })
    return { formKey, albumId: album?.id, trackId, albumTitle: '', trackTitle: '' }
  }

  const [values, setValues] = useState(buildInitialValues)
  const [wasVisible, setWasVisible] = useState(false)
  const hasLibraryLoadedSince = !values.isEdited && !values.albumId && albums.length > 0
  const isReopened = !wasVisible && (values.isSubmitted || !values.isEdited)

  if (isVisible !== wasVisible) setWasVisible(isVisible)
  if (isVisible && (isReopened || hasLibraryLoadedSince || values.formKey !== formKey)) {
    setValues(buildInitialValues())
  }

  function changeValues (changes) {
    setValues(currentValues => ({ ...currentValues, isEdited: true, ...changes }))
  }

  return [values, changeValues]
}

/** Holds the state of a ChooseTrackSheet. `album` and `track` are undefined for a new one. */
export function useDestinationForm (options) {
  const { isVisible, initialName, takeCount, movedTake } = options
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const albums = useSelector(state => isVisible ? selectAlbums(state) : NO_ALBUMS)
  const [values, changeValues] = useFormValues(options, albums)
  const album = albums.find(({ id }) => id === values.albumId)
  const albumSummary = useSelector(state => selectAlbumSummary(state, album?.id))
  const trackSummary = albumSummary?.trackSummariesById[values.trackId]
  const track = trackSummary?.track
  // A move suggests no track, unless a new one is the only choice.
  const needsTrack = Boolean(movedTake) && !track && values.trackId !== null &&
    Boolean(albumSummary?.tracks.some(({ id }) => id !== movedTake.trackId))
  const nextTakeName = useDefaultTakeName(track?.id)

  /** Returns the props of a TextField. Left empty, the field submits its placeholder. */
  function buildField (name, placeholder, maxLength) {
    const value = values[name] ?? placeholder
    return {
      label: t(`chooseTrack.${name}`),
      value,
      placeholder,
      error: getLengthError(t, value.trim(), maxLength),
      enterKeyHint: 'done',
      onChangeText: text => changeValues({ [name]: text })
    }
  }

  function buildNextTitle (label, entities = []) {
    return buildNextName(label, entities.map(entity => entity.title))
  }

  const newAlbumTitle = buildNextTitle(t('chooseTrack.album'), albums)
  const newTrackTitle = initialName ?? buildNextTitle(t('chooseTrack.track'), albumSummary?.tracks)
  const fields = {
    takeName: buildField('takeName', initialName ?? nextTakeName, MAX_TAKE_NAME_LENGTH),
    albumTitle: album ? null : buildField('albumTitle', newAlbumTitle, MAX_ALBUM_TITLE_LENGTH),
    trackTitle: track ? null : buildField('trackTitle', newTrackTitle, MAX_TRACK_TITLE_LENGTH)
  }
  const trackTitle = track?.title ?? getFieldText(fields.trackTitle)
  const limitErrorCode =
    findExceededLimit({ albumCount: albums.length, albumSummary, trackSummary, takeCount })

  // `isSubmitted` changes only with the next render, which a second press can precede.
  const submitForm = useDoublePressGuard(onSubmit => {
    if (values.isSubmitted) return
    changeValues({ isSubmitted: true })
    const ids = { albumId: album?.id ?? createId(), trackId: track?.id ?? createId() }
    if (!album) dispatch(addAlbum({ albumId: ids.albumId, title: getFieldText(fields.albumTitle) }))
    if (!track) dispatch(createTrack({ ...ids, title: trackTitle }))
    onSubmit({ ...ids, name: getFieldText(fields.takeName) })
  })

  return {
    albums,
    album,
    albumSummary,
    track,
    trackTitle,
    fields,
    values,
    limitErrorCode,
    needsTrack,
    isValid: !needsTrack && !limitErrorCode && Object.values(fields).every(field => !field?.error),
    changeValues,
    submitForm
  }
}

function getFieldText ({ value, placeholder }) {
  return value.trim() || placeholder
}
