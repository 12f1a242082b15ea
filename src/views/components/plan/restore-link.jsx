import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { restorePurchases } from '#core/billing/index.js'
import { SPACING } from '#styles/index.js'
import { TextLink } from '#views/components/index.js'
import { useOperation } from '#views/hooks/use-operation.js'

import { PurchaseNotice } from './purchase-notice.jsx'

/** Shows its outcome in place, because a sheet would cover a toast. */
export function RestoreLink () {
  const { t } = useTranslation()
  const { isPending, result, errorMessage, runOperation } = useOperation(restorePurchases)
  const hasOutcome = !isPending && Boolean(errorMessage || result)

  return (
    <View style={hasOutcome && styles.withOutcome}>
      <TextLink
        label={t(isPending ? 'plan.restoring' : 'plan.restore')}
        isDisabled={isPending}
        onPress={runOperation}
      />
      {hasOutcome && (
        <PurchaseNotice
          tone={errorMessage ? 'error' : 'neutral'}
          message={errorMessage ?? t(`plan.${result}`)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  withOutcome: { paddingBottom: SPACING.md }
})
