import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { PAGE_MARGIN, SPACING, useStyles } from '#styles/index.js'
import { Divider, RadioRow, TextField } from '#views/components/index.js'

import { SearchableOptions } from './searchable-options.jsx'

/** `form` is the result of `useDestinationForm`. The current track is listed first. */
export function TrackOptions ({ form, currentTrackId, isCurrentTrackHidden }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { tracks = [], trackSummariesById } = form.albumSummary ?? {}
  const currentTrack = form.album?.tracksById[currentTrackId]
  const isNewTrack = !form.track && !form.needsTrack

  function renderTrack (track) {
    const count = trackSummariesById[track.id].takeCount
    return (
      <RadioRow
        key={track.id}
        label={track.title}
        value={track === currentTrack ? t('chooseTrack.current') : t('common.takeCount', { count })}
        isSelected={track === form.track}
        onPress={() => form.changeValues({ trackId: track.id })}
      />
    )
  }

  return (
    <View role='radiogroup' aria-label={t('chooseTrack.track')}>
      {currentTrack && !isCurrentTrackHidden && renderTrack(currentTrack)}
      <RadioRow
        icon='plus'
        label={t('album.newTrack')}
        isSelected={isNewTrack}
        onPress={() => form.changeValues({ trackId: null, focusedField: 'trackTitle' })}
      />
      {isNewTrack && (
        <TextField
          isLabelHidden
          autoFocus={form.values.focusedField === 'trackTitle'}
          style={styles.titleField}
          {...form.fields.trackTitle}
        />
      )}
      <SearchableOptions
        options={tracks.filter(track => track !== currentTrack)}
        selectedId={form.track?.id}
        searchLabel={t('chooseTrack.findTrack')}
        renderOption={renderTrack}
      />
      <Divider />
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  titleField: {
    paddingBottom: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    backgroundColor: colours.accentBackground
  }
})
