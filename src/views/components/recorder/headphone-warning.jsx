import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectClickMode, setClickAloud } from '#core/recorder/index.js'
import { SIZES, SPACING } from '#styles/index.js'
import { Icon, Text, Touchable } from '#views/components/index.js'
import { preventLineBreaks } from '#views/components/text/text-parts.js'

const ICON_BY_CLICK_MODE = { silent: 'headphones', aloud: 'volume-high' }

/** Says what the click does without headphones. The whole warning is its link's touch target. */
export function HeadphoneWarning () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const clickMode = useSelector(selectClickMode)
  const icon = ICON_BY_CLICK_MODE[clickMode]
  if (!icon) return null

  const isAloud = clickMode === 'aloud'
  const colour = isAloud ? 'warningText' : 'textMuted'
  const message = t(`recorder.headphoneWarnings.${clickMode}`)
  const actionLabel = isAloud ? t('recorder.keepSilent') : t('recorder.playAloud')

  return (
    <Touchable
      aria-label={`${message} ${actionLabel}`}
      onPress={() => dispatch(setClickAloud(!isAloud))}
      style={styles.warning}
    >
      <Icon name={icon} size={22} colour={colour} />
      <Text variant='detail' colour={colour} style={styles.message}>
        {message}{' '}
        <Text variant='detailBold' colour='accentText' style={styles.link}>
          {preventLineBreaks(actionLabel)}
        </Text>
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget
  },
  message: { flex: 1 },
  link: { textDecorationLine: 'underline' }
})
