import { Fragment, useCallback, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Divider } from '../rows/divider.jsx'
import { MenuRow } from '../rows/menu-row.jsx'
import { Sheet } from './sheet.jsx'

/**
 * A Sheet that lists `actions`, which are MenuRow props; falsy entries are skipped. `children` go
 * above them. Choosing one closes the sheet, and runs its `onPress` once the sheet is gone, so an
 * action can open a system dialog. An action with `endsGroup` has a divider below it.
 */
export function ActionSheet ({ actions, onClose, children, ...sheetProps }) {
  const chosenActionRef = useRef(null)

  const runChosenAction = useCallback(() => {
    const action = chosenActionRef.current
    chosenActionRef.current = null
    action?.onPress()
  }, [])

  // The choice still counts when the sheet is unmounted before it has closed.
  useEffect(() => runChosenAction, [runChosenAction])

  function chooseAction (action) {
    chosenActionRef.current = action
    onClose()
  }

  return (
    <Sheet {...sheetProps} onClose={onClose} onHidden={runChosenAction}>
      {children && <View style={styles.header}>{children}</View>}
      <Divider />
      {actions.filter(Boolean).map(({ endsGroup, ...action }) => (
        <Fragment key={action.label}>
          <MenuRow {...action} onPress={() => chooseAction(action)} />
          {endsGroup && <Divider />}
        </Fragment>
      ))}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md }
})
