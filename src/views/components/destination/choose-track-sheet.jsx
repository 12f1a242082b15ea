import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUserId } from '#core/session/index.js'
import { getErrorMessageKeys } from '#core/toasts/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Button, ErrorText, Sheet, TextField } from '#views/components/index.js'
import { shortenTitle } from '#views/components/text/text-parts.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'
import { useIsKeyboardVisible } from '#views/hooks/use-is-keyboard-visible.js'

import { AccessWarning } from './access-warning.jsx'
import { AlbumOptions } from './album-options.jsx'
import { ChosenAlbumRow } from './chosen-album-row.jsx'
import { TrackOptions } from './track-options.jsx'
import { useDestinationForm } from './use-destination-form.js'

function DestinationFields ({ form, hasNameField, movedTake, currentTrackId }) {
  const userId = useSelector(selectUserId)
  const canChangeAlbum = form.albums.length > 0 && (!movedTake || movedTake.uploaderId === userId)
  const showAlbums = () => form.changeValues({ isChoosingAlbum: true })

  return (
    <>
      {hasNameField && (
        <TextField selectTextOnFocus style={styles.field} {...form.fields.takeName} />
      )}
      <ChosenAlbumRow album={form.album} onChange={canChangeAlbum ? showAlbums : undefined} />
      {!form.album && (
        <TextField
          isLabelHidden
          autoFocus={form.values.focusedField === 'albumTitle'}
          style={styles.field}
          {...form.fields.albumTitle}
        />
      )}
      <TrackOptions
        form={form}
        currentTrackId={movedTake?.trackId ?? currentTrackId}
        isCurrentTrackHidden={Boolean(movedTake)}
      />
    </>
  )
}

function SubmitButtons ({ form, movedTake, onSubmit, onSubmitAndRecord, children }) {
  const { t } = useTranslation()
  const sourceAlbum = form.albums.find(album => album.id === movedTake?.albumId)
  const labelKey = movedTake ? 'chooseTrack.moveTo' : 'chooseTrack.saveTo'
  const title = shortenTitle(form.trackTitle)
  const isCompact = useIsCompact()
  // Above the keyboard of a short screen, a second button would leave no space for a field.
  const hasSecondaryButtons = !useIsKeyboardVisible() || !isCompact

  return (
    <>
      {sourceAlbum && form.album && (
        <AccessWarning sourceAlbum={sourceAlbum} targetAlbum={form.album} />
      )}
      <ErrorText message={form.limitErrorCode && t(getErrorMessageKeys(form.limitErrorCode))} />
      <Button
        variant='accent'
        label={form.needsTrack ? t('chooseTrack.title') : t(labelKey, { title })}
        isDisabled={!form.isValid}
        onPress={() => form.submitForm(onSubmit)}
      />
      {hasSecondaryButtons && onSubmitAndRecord && (
        <Button
          label={t('chooseTrack.saveAndRecord')}
          isDisabled={!form.isValid}
          onPress={() => form.submitForm(onSubmitAndRecord)}
        />
      )}
      {hasSecondaryButtons && children}
    </>
  )
}

/**
 * Chooses the destination of `takeCount` new takes, suggesting `albumId` and `trackId`, or of an
 * existing `movedTake`. It creates a new album or track itself, and then calls `onSubmit` or
 * `onSubmitAndRecord` once, with `{ albumId, trackId, name }`. The input persists across a
 * dismissal while `formKey` stays the same. `children` go above the form, `extraButton` below it.
 */
export function ChooseTrackSheet ({
  isVisible,
  formKey,
  title,
  detail,
  movedTake,
  albumId = movedTake?.albumId,
  trackId,
  initialName = movedTake?.name,
  takeCount = 1,
  extraButton,
  onSubmit,
  onSubmitAndRecord,
  onClose,
  onHidden,
  children
}) {
  const { t } = useTranslation()
  const form = useDestinationForm({
    isVisible: Boolean(isVisible), formKey, albumId, trackId, initialName, takeCount, movedTake
  })
  const showTracks = () => form.changeValues({ isChoosingAlbum: false })

  // Both steps render the same Sheet, so it stays open while its content changes.
  if (form.values.isChoosingAlbum) {
    return (
      <Sheet
        isVisible={isVisible}
        title={t('chooseTrack.chooseAlbum')}
        footer={<Button label={t('common.back')} onPress={showTracks} />}
        onClose={showTracks}
        onHidden={onHidden}
      >
        <AlbumOptions form={form} />
      </Sheet>
    )
  }

  const submitProps = { form, movedTake, onSubmit, onSubmitAndRecord }
  return (
    <Sheet
      isVisible={isVisible}
      title={title ?? t('chooseTrack.title')}
      detail={detail}
      footer={<SubmitButtons {...submitProps}>{extraButton}</SubmitButtons>}
      onClose={onClose}
      onHidden={onHidden}
    >
      {children}
      <DestinationFields
        form={form}
        hasNameField={takeCount === 1 && !movedTake}
        movedTake={movedTake}
        currentTrackId={trackId}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  field: { paddingBottom: SPACING.md, paddingHorizontal: PAGE_MARGIN }
})
