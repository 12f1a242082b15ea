import { Image, StyleSheet, View } from 'react-native'
import { getAvatarColour } from '@takesheet/common/cover-art.js'
import { getInitial } from '@takesheet/common/names.js'
import { useTheme } from '#styles/index.js'
import { useFormatters } from '#views/hooks/use-formatters.js'
import { Icon } from '../text/icon.jsx'
import { Text } from '../text/text.jsx'

const ROW_TILE_SIZE = 18
const ROW_TILE_GAP = 2
const MIN_FONT_SIZE = 11
const FONT_SIZE_RATIO = 0.42
const ICON_SIZE_RATIO = 0.7

function getImageProps (label) {
  return label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true }
}

function AvatarText ({ size, colour, children }) {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * FONT_SIZE_RATIO))
  return (
    <Text
      variant='bodyBold'
      colour={colour}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: size }}
    >
      {children}
    </Text>
  )
}

/** A person's photo (the Image `source`) or initial. It is decorative unless it has a `label`. */
export function Avatar ({ userId, name, source, size = 28, label, style }) {
  const { colours } = useTheme()
  const backgroundColor = userId ? getAvatarColour(userId) : colours.divider
  const colour = userId ? 'textOnPaper' : 'textMuted'

  return (
    <View
      {...getImageProps(label)}
      style={[styles.tile, { width: size, height: size, backgroundColor }, style]}
    >
      {name
        ? <AvatarText size={size} colour={colour}>{getInitial(name)}</AvatarText>
        : <Icon name='account' size={size * ICON_SIZE_RATIO} colour={colour} />}
      {source && <Image key={source.uri} source={source} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

/** Returns the width to reserve for an AvatarRow of the default size. */
export function getAvatarRowWidth (memberCount, maxTileCount) {
  // The overflow tile can be up to two tiles wide.
  const tileCount = Math.min(memberCount, maxTileCount + 1)
  return tileCount * (ROW_TILE_SIZE + ROW_TILE_GAP)
}

/** Shows `members`, each `{ id, displayName, source }`, in at most `maxTileCount` tiles. */
export function AvatarRow ({ members, size = ROW_TILE_SIZE, maxTileCount = 4, style }) {
  const { colours } = useTheme()
  const { formatNameList } = useFormatters()
  const shownCount = members.length > maxTileCount ? maxTileCount - 1 : members.length
  const overflowCount = members.length - shownCount
  const names = members.map(member => member.displayName).filter(Boolean)
  const overflowStyle = { minWidth: size, backgroundColor: colours.divider }

  return (
    <View {...getImageProps(formatNameList(names))} style={[styles.row, style]}>
      {members.slice(0, shownCount).map(({ id, displayName, source }) => (
        <Avatar key={id} userId={id} name={displayName} source={source} size={size} />
      ))}
      {overflowCount > 0 && (
        <View style={[styles.tile, styles.overflow, overflowStyle]}>
          <AvatarText size={size}>+{overflowCount}</AvatarText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: ROW_TILE_GAP },
  tile: { alignItems: 'center', justifyContent: 'center' },
  overflow: { paddingHorizontal: 2 }
})
