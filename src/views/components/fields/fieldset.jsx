import { Children, Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { BORDER_WIDTH, SPACING, useStyles } from '#styles/index.js'
import { Divider } from '../rows/divider.jsx'
import { Text } from '../text/text.jsx'

function insertDividers (children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ))
}

/** A frame with `legend` set into its top edge. Children are divided rows, unless `isPadded`. */
export function Fieldset ({ legend, isPadded = false, style, children }) {
  const styles = useStyles(createStyles)

  // The top edge is drawn on both sides of the legend, so the frame works on a gradient too.
  return (
    <View style={style}>
      <View style={styles.top}>
        <View style={styles.leftCorner}><View style={[styles.edge, styles.leftEdge]} /></View>
        <Text role='heading' variant='label' colour='textMuted' style={styles.legend}>
          {legend}
        </Text>
        <View style={styles.rightCorner}><View style={[styles.edge, styles.rightEdge]} /></View>
      </View>
      <View style={styles.frame}>
        {isPadded
          ? <View style={styles.padded}>{children}</View>
          : <View style={styles.rows}>{insertDividers(children)}</View>}
      </View>
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  top: { flexDirection: 'row' },
  legend: { flexShrink: 1, paddingHorizontal: 6 },
  leftCorner: { width: 11 },
  rightCorner: { flexGrow: 1, minWidth: 11 },
  edge: {
    position: 'absolute',
    top: '50%',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colours.border
  },
  leftEdge: { borderLeftWidth: BORDER_WIDTH },
  rightEdge: { borderRightWidth: BORDER_WIDTH },
  frame: { borderWidth: BORDER_WIDTH, borderTopWidth: 0, borderColor: colours.border },
  rows: { marginTop: -SPACING.xs },
  padded: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm }
})
