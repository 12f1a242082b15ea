import { LANGUAGES, resolveLanguage } from '@takesheet/common/i18n.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectLanguageTags } from '#core/device/index.js'
import {
  clearDownloads, selectTotalCachedByteCount, selectCachedByteCounts
} from '#core/downloads/index.js'
import { RECENTLY_DELETED_PATH } from '#core/navigation/index.js'
import { updateProfile } from '#core/profile/index.js'
import {
  Button, ChoiceSheet, ErrorText, Fieldset, MenuRow, Sheet, Text
} from '#views/components/index.js'
import { joinDetails } from '#views/components/text/text-parts.js'
import { useFormatters } from '#views/hooks/use-formatters.js'
import { useOperation } from '#views/hooks/use-operation.js'
import { useNavigation } from '#views/navigation/index.js'
import { useDeletedItems } from '#views/pages/recently-deleted/use-deleted-items.js'

import { ProfileSwitch } from './profile-switch.jsx'

/** `locale` is the account's choice, or null to follow the phone. */
function LanguageRow ({ locale }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const phoneLanguage = resolveLanguage(useSelector(selectLanguageTags))
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const getLanguageName = language => t('settings.languageName', { lng: language })
  const chosenLanguage = locale ? resolveLanguage([locale]) : null

  const options = [
    { value: null, label: t('settings.phoneLanguage'), detail: getLanguageName(phoneLanguage) },
    ...LANGUAGES.map(language => ({ value: language, label: getLanguageName(language) }))
  ]

  return (
    <>
      <MenuRow
        hasChevron
        label={t('settings.language')}
        value={options.find(option => option.value === chosenLanguage).label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={t('settings.language')}
        options={options}
        value={chosenLanguage}
        onChange={language => dispatch(updateProfile({ changes: { locale: language } }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}

function DownloadsRow () {
  const { t } = useTranslation()
  const { formatByteCount } = useFormatters()
  const sizeText = formatByteCount(useSelector(selectTotalCachedByteCount))
  const takeCount = Object.keys(useSelector(selectCachedByteCounts)).length
  const clearOperation = useOperation(clearDownloads)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const hasDownloads = takeCount > 0

  function closeSheet () {
    setIsSheetVisible(false)
  }

  async function removeDownloads () {
    const { errorCode } = await clearOperation.runOperation()
    if (!errorCode) closeSheet()
  }

  const footer = (
    <>
      {hasDownloads && (
        <Button
          variant='accent'
          label={t('settings.clearDownloads')}
          isBusy={clearOperation.isPending}
          onPress={removeDownloads}
        />
      )}
      <Button label={t('common.close')} onPress={closeSheet} />
    </>
  )
  const summary = joinDetails([t('common.takeCount', { count: takeCount }), sizeText])

  return (
    <>
      <MenuRow
        hasChevron
        label={t('settings.downloads')}
        value={hasDownloads ? sizeText : t('settings.noDownloads')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isPadded
        isVisible={isSheetVisible}
        title={t('settings.downloads')}
        detail={hasDownloads && summary}
        footer={footer}
        onClose={closeSheet}
      >
        <Text variant='paragraph'>{t('settings.downloadsMessage')}</Text>
        {hasDownloads && <Text variant='paragraph'>{t('settings.clearDownloadsMessage')}</Text>}
        <ErrorText message={clearOperation.errorMessage} />
      </Sheet>
    </>
  )
}

function RecentlyDeletedRow () {
  const { t } = useTranslation()
  const { pushPage } = useNavigation()
  const { items, hasLoaded } = useDeletedItems()

  return (
    <MenuRow
      hasChevron
      label={t('trash.title')}
      value={hasLoaded && String(items.length)}
      onPress={() => pushPage(RECENTLY_DELETED_PATH)}
    />
  )
}

export function GeneralSection ({ user }) {
  const { t } = useTranslation()

  return (
    <Fieldset legend={t('settings.general')}>
      <LanguageRow locale={user.locale} />
      <DownloadsRow />
      <RecentlyDeletedRow />
      <ProfileSwitch user={user} field='sharesListening' label={t('settings.sharesListening')} />
    </Fieldset>
  )
}
