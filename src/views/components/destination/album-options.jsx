import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { compareBySortIndex } from '#core/library/index.js'
import { SIZES } from '#styles/index.js'
import { Divider, RadioRow } from '#views/components/index.js'
import { AlbumCover } from '#views/components/library/album-cover.jsx'

import { SearchableOptions } from './searchable-options.jsx'
import { useAudienceText } from './use-audience-text.js'

function AlbumOption ({ album, ...rowProps }) {
  return (
    <RadioRow
      label={album.title}
      detail={useAudienceText(album)}
      trailing={<AlbumCover album={album} size={SIZES.smallControl} />}
      {...rowProps}
    />
  )
}

/** `form` is the result of `useDestinationForm`. */
export function AlbumOptions ({ form }) {
  const { t } = useTranslation()

  function chooseAlbum (albumId) {
    form.changeValues({ albumId, isChoosingAlbum: false, focusedField: 'albumTitle' })
  }

  return (
    <View role='radiogroup' aria-label={t('chooseTrack.chooseAlbum')}>
      <RadioRow
        icon='plus'
        label={t('library.newAlbum')}
        isSelected={!form.album}
        onPress={() => chooseAlbum(null)}
      />
      <SearchableOptions
        options={[...form.albums].sort(compareBySortIndex)}
        selectedId={form.album?.id}
        searchLabel={t('chooseTrack.findAlbum')}
        renderOption={album => (
          <AlbumOption
            key={album.id}
            album={album}
            isSelected={album === form.album}
            onPress={() => chooseAlbum(album.id)}
          />
        )}
      />
      <Divider />
    </View>
  )
}
