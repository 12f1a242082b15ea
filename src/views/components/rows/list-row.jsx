import { StyleSheet, View } from 'react-native'
import { BORDER_WIDTH, OPACITY, PAGE_MARGIN, SIZES, SPACING, useStyles } from '#styles/index.js'
import { Decoration } from '../artwork/decoration.jsx'
import { Touchable } from '../buttons/touchable.jsx'
import { Icon } from '../text/icon.jsx'
import { Text } from '../text/text.jsx'
import { RowTitle } from './row-title.jsx'

export const ROW_AVATAR_SIZE = 44

/**
 * A row of content. `leading`, `titleAccessory` and `trailing` are part of the press target.
 * `leadingAction` and `trailingAction` hold buttons of their own, outside that target, where a
 * screen reader can reach them. `children` go below `detail`. `avatar` is a leading picture of
 * ROW_AVATAR_SIZE. Other props go to Touchable.
 */
export function ListRow ({
  title,
  titleLineCount = 1,
  titleLineStyle,
  detail,
  avatar,
  leading,
  titleAccessory,
  badgeLabel,
  trailing,
  leadingAction,
  trailingAction,
  hasChevron = false,
  isActive = false,
  isPending = false,
  onPress,
  children,
  ...touchableProps
}) {
  const styles = useStyles(createStyles)
  const inactiveColour = isPending ? 'textMuted' : 'textPrimary'
  const bodyStyle = [
    styles.body,
    leadingAction && styles.afterAction,
    trailingAction && styles.beforeAction
  ]
  const content = (
    <>
      {avatar && <View style={styles.avatarSpacer} />}
      {leading && <View style={isPending && styles.pending}>{leading}</View>}
      <View style={styles.text}>
        <RowTitle
          colour={isActive ? 'accentText' : inactiveColour}
          numberOfLines={titleLineCount}
          marks={titleAccessory}
          badgeLabel={badgeLabel}
          style={titleLineStyle}
        >
          {title}
        </RowTitle>
        {Boolean(detail) && (
          <Text variant='detail' colour='textMuted' numberOfLines={2}>{detail}</Text>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name='chevron-right' size={20} colour='textMuted' />}
    </>
  )

  return (
    <View style={[styles.row, isActive && styles.active]}>
      {leadingAction}
      {onPress && (
        <Touchable feedback='highlight' onPress={onPress} style={bodyStyle} {...touchableProps}>
          {content}
        </Touchable>
      )}
      {!onPress && <View accessible style={bodyStyle}>{content}</View>}
      {avatar && <Decoration style={styles.avatar}>{avatar}</Decoration>}
      {trailingAction && <View style={styles.trailingAction}>{trailingAction}</View>}
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colours.divider
  },
  active: { backgroundColor: colours.accentBackground },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.listRow,
    paddingVertical: SPACING.md,
    paddingLeft: PAGE_MARGIN,
    paddingRight: PAGE_MARGIN
  },
  avatarSpacer: { width: ROW_AVATAR_SIZE, height: ROW_AVATAR_SIZE },
  avatar: { top: 0, bottom: 0, left: PAGE_MARGIN, justifyContent: 'center' },
  afterAction: { paddingLeft: 0 },
  beforeAction: { paddingRight: SPACING.xs },
  pending: { opacity: OPACITY.pending },
  text: { flex: 1 },
  trailingAction: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 }
})
