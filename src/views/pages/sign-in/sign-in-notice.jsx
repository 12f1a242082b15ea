import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectStagedFileCount } from '#core/imports/index.js'
import { selectPreference } from '#core/preferences/index.js'
import { selectExpiredEmail } from '#core/session/index.js'
import { selectCodeAttempt, signInWithCode } from '#core/sign-in/index.js'
import { getErrorMessageKeys } from '#core/toasts/index.js'
import { SPACING } from '#styles/index.js'
import { Banner } from '#views/components/index.js'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'

/** Returns the Banner props of the most urgent notice, or null. */
function useNotice () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const codeAttempt = useSelector(selectCodeAttempt)
  const pendingLink = useSelector(state => selectPreference(state, 'pendingLink'))
  const expiredEmail = useSelector(selectExpiredEmail)
  const fileCount = useSelector(selectStagedFileCount)
  const isSlow = useDelayedFlag(codeAttempt?.isPending)

  if (isSlow) return { tone: 'neutral', icon: 'timer-sand', message: t('signIn.signingIn') }
  if (codeAttempt?.errorCode) {
    const { code, errorCode } = codeAttempt
    const message = t(getErrorMessageKeys(errorCode))
    const notice = { tone: 'danger', icon: 'alert-circle-outline', message }
    if (errorCode === 'sign_in_code_invalid') return notice
    const retryCode = () => dispatch(signInWithCode(code))
    return { ...notice, actionLabel: t('common.retry'), onAction: retryCode }
  }
  if (pendingLink) return { icon: 'link-variant', message: t(`signIn.waiting.${pendingLink.type}`) }
  if (fileCount > 0) {
    return { icon: 'tray-arrow-down', message: t('signIn.waiting.files', { count: fileCount }) }
  }
  if (expiredEmail) return { icon: 'clock-alert-outline', message: t('signIn.sessionExpired') }
  return null
}

export function SignInNotice () {
  const notice = useNotice()
  return notice && <Banner {...notice} style={styles.banner} />
}

const styles = StyleSheet.create({
  banner: { paddingLeft: SPACING.xl, paddingRight: SPACING.xl }
})
