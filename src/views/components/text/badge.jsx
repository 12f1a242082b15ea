import { StyleSheet, View } from 'react-native'
import { formatDuration } from '@takesheet/common/time.js'
import { useStyles } from '#styles/index.js'
import { Text } from './text.jsx'

/** A short accent tag, such as "New". `variant` is its text style. */
export function Badge ({ label, variant = 'labelBold', style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.badge, style]}>
      <Text variant={variant} colour='accentText' numberOfLines={1}>{label}</Text>
    </View>
  )
}

/** A position in a take, such as a comment's time. */
export function TimeBadge ({ atMs, variant = 'detailBold', style }) {
  return <Badge label={formatDuration(atMs)} variant={variant} style={style} />
}

const createStyles = ({ colours }) => StyleSheet.create({
  badge: { paddingVertical: 1, paddingHorizontal: 6, backgroundColor: colours.accentBackground }
})
