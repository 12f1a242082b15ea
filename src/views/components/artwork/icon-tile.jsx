import { StyleSheet, View } from 'react-native'
import { BORDER_WIDTH, useStyles } from '#styles/index.js'
import { Icon } from '../text/icon.jsx'

const ICON_SIZE_RATIO = 0.44

export function IconTile ({ icon, size }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} colour='textMuted' />
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colours.border,
    backgroundColor: colours.surfaceSunken
  }
})
