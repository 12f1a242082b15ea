import { StyleSheet, View } from 'react-native'

import { Icon, Text } from '#views/components/index.js'

/** The number of open comments on a track or take. It renders nothing for 0. */
export function CommentCount ({ count }) {
  if (count === 0) return null
  return (
    <View style={styles.row}>
      <Icon name='comment-outline' size={16} colour='textMuted' />
      <Text variant='detail' colour='textMuted'>{count}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 }
})
