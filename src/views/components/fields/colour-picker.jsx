import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { MARK_COLOURS } from '@takesheet/common/palette.js'
import { COLOURS } from '@takesheet/common/takes.js'
import { BORDER_WIDTH, SIZES, useStyles } from '#styles/index.js'
import { Touchable } from '../buttons/touchable.jsx'
import { Icon } from '../text/icon.jsx'

const SWATCH_MARGIN = 6
// Seven full touch targets fit a 320 pt screen only if they overlap.
const TARGET_OVERLAP = 1
// A light check mark has too little contrast on these.
const LIGHT_MARK_COLOURS = ['orange', 'yellow']

function Swatch ({ colour, isSelected }) {
  const styles = useStyles(createStyles)

  if (colour === 'none') {
    return (
      <View style={[styles.swatch, styles.empty, isSelected && styles.emptySelected]}>
        <Icon name='cancel' size={20} colour={isSelected ? 'textPrimary' : 'textMuted'} />
      </View>
    )
  }
  return (
    <View style={[styles.swatch, { backgroundColor: MARK_COLOURS[colour] }]}>
      {isSelected && (
        <Icon name='check' colour={LIGHT_MARK_COLOURS.includes(colour) ? 'textOnPaper' : 'paper'} />
      )}
    </View>
  )
}

/** Chooses a track's or take's colour mark. `value` is one of COLOURS. */
export function ColourPicker ({ value, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View role='radiogroup' aria-label={t('common.colour')} style={styles.row}>
      {COLOURS.map(colour => (
        <Touchable
          key={colour}
          isRepeatable
          role='radio'
          aria-label={t(`common.colours.${colour}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.option}
        >
          <Swatch colour={colour} isSelected={colour === value} />
        </Touchable>
      ))}
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -SWATCH_MARGIN },
  option: {
    flex: 1,
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: 64,
    minHeight: SIZES.touchTarget,
    margin: -TARGET_OVERLAP,
    padding: SWATCH_MARGIN + TARGET_OVERLAP
  },
  swatch: { alignItems: 'center', justifyContent: 'center', aspectRatio: 1 },
  empty: { borderWidth: BORDER_WIDTH, borderColor: colours.border },
  emptySelected: { borderColor: colours.textPrimary }
})
