import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/index.js'
import { Icon, Text } from '#views/components/index.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

const TOKENS_BY_TONE = {
  neutral: { icon: 'information-outline', colour: 'textMuted' },
  waiting: { icon: 'timer-sand', colour: 'warningText' },
  error: { icon: 'alert-circle-outline', colour: 'danger' }
}

/** Shows and announces the outcome of a store request. `tone` is a key of TOKENS_BY_TONE. */
export function PurchaseNotice ({ message, tone }) {
  useAnnouncement(message)
  if (!message) return null

  const { icon, colour } = TOKENS_BY_TONE[tone]
  return (
    <View role='status' style={styles.notice}>
      <Icon name={icon} size={18} colour={colour} />
      <Text variant='detail' colour={colour} style={styles.message}>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 }
})
