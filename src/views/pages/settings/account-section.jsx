import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { deleteAccount, selectLocalOnlyTakeCount } from '#core/account/index.js'
import { selectPendingEdits } from '#core/queue/index.js'
import { signOut } from '#core/session/index.js'
import { SPACING } from '#styles/index.js'
import {
  Banner, Button, ConfirmSheet, ErrorText, Fieldset, Icon, MenuRow, Sheet, Text
} from '#views/components/index.js'
import { useOperation } from '#views/hooks/use-operation.js'
import { useServices } from '#views/hooks/use-services.js'

const ERASED_ITEMS = [
  { icon: 'waveform', textKey: 'settings.erased.takes' },
  { icon: 'album', textKey: 'settings.erased.albums' },
  { icon: 'account-outline', textKey: 'settings.erased.profile' }
]

function SignOutRow () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const takeCount = useSelector(selectLocalOnlyTakeCount)
  const editCount = useSelector(selectPendingEdits).length
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const hasUnsentWork = takeCount + editCount > 0
  const unsentItems = [
    takeCount > 0 && t('common.takeCount', { count: takeCount }),
    editCount > 0 && t('settings.editCount', { count: editCount })
  ].filter(Boolean).join(', ')

  return (
    <>
      <MenuRow label={t('settings.signOut')} onPress={() => setIsSheetVisible(true)} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('settings.signOutTitle')}
        confirmLabel={t(hasUnsentWork ? 'settings.signOutAnyway' : 'settings.signOut')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsSheetVisible(false)}
      >
        {hasUnsentWork && (
          <>
            <Banner icon='cloud-upload-outline' message={t('settings.unsent', { unsentItems })} />
            <Text variant='paragraph'>{t('settings.unsentMessage')}</Text>
          </>
        )}
        <Text variant='paragraph'>{t('settings.signOutMessage')}</Text>
      </ConfirmSheet>
    </>
  )
}

function ErasedItem ({ icon, text }) {
  return (
    <View style={styles.item}>
      <Icon name={icon} size={20} colour='danger' />
      <Text variant='paragraph' style={styles.itemText}>{text}</Text>
    </View>
  )
}

function DeleteAccountRow () {
  const { t } = useTranslation()
  const { platform } = useServices()
  const takeCount = useSelector(selectLocalOnlyTakeCount)
  const deletion = useOperation(deleteAccount)
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  // The content scrolls on a small phone, so the error is pinned with the buttons.
  const footer = (
    <>
      <ErrorText message={deletion.errorMessage} />
      <Button
        variant='danger'
        label={t('settings.confirmDeletion')}
        isBusy={deletion.isPending}
        onPress={() => deletion.runOperation()}
      />
      <Button label={t('common.cancel')} onPress={() => setIsSheetVisible(false)} />
    </>
  )

  return (
    <>
      <MenuRow
        isDanger
        label={t('settings.deleteAccount')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isPadded
        isVisible={isSheetVisible}
        title={t('settings.deletionTitle')}
        detail={t('settings.deletionDetail')}
        footer={footer}
        onClose={() => setIsSheetVisible(false)}
      >
        <Banner icon='credit-card-outline' message={t(`settings.subscriptionNote.${platform}`)} />
        <Text variant='label' colour='textMuted'>{t('settings.erased.heading')}</Text>
        {takeCount > 0 && (
          <ErasedItem icon='cellphone' text={t('settings.erased.unsent', { count: takeCount })} />
        )}
        {ERASED_ITEMS.map(({ icon, textKey }) => (
          <ErasedItem key={textKey} icon={icon} text={t(textKey)} />
        ))}
        <Text variant='detail' colour='textMuted'>{t('settings.commentsRemain')}</Text>
      </Sheet>
    </>
  )
}

export function AccountSection () {
  const { t } = useTranslation()
  return (
    <Fieldset legend={t('settings.account')}>
      <SignOutRow />
      <DeleteAccountRow />
    </Fieldset>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  itemText: { flex: 1 }
})
