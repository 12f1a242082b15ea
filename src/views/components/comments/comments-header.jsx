import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { openComposer } from '#core/composer/index.js'
import { setPreferences } from '#core/preferences/index.js'
import {
  BORDER_WIDTH, PAGE_MARGIN, SIZES, SPACING, TEXT_STYLES, countColumns, useStyles
} from '#styles/index.js'
import { Button, ChoiceSheet, IconButton, Text, TextLink } from '#views/components/index.js'
import { joinDetails } from '#views/components/text/text-parts.js'
import { useLayoutWidth } from '#views/hooks/use-layout-width.js'

import { selectAreDoneCommentsHidden, selectCommentCounts } from './comment-items.js'
import { useRecordButtonInset } from './use-record-button-inset.js'

const LINK_ICON_WIDTH = 20

/** Shows the strings `counts` on one line where they fit, and otherwise on a line each. */
function CountsLink ({ counts, ...linkProps }) {
  const styles = useStyles(createStyles)
  const { fontScale } = useWindowDimensions()
  const [width, handleLayout] = useLayoutWidth()
  const line = joinDetails(counts)
  const columnCount = countColumns(width - LINK_ICON_WIDTH, TEXT_STYLES.label, fontScale)
  const isStacked = width > 0 && line.length > columnCount

  return (
    <View onLayout={handleLayout} style={styles.counts}>
      <TextLink variant='label' label={isStacked ? counts.join('\n') : line} {...linkProps} />
    </View>
  )
}

/**
 * The counts, which open the filter, and the button that comments at the playhead. With
 * `isBesideRecordButton`, it reserves space for the floating record button.
 */
export const CommentsHeader = memo(function CommentsHeader ({ takeId, isBesideRecordButton }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const [isFilterOpen, setIsFilterOpen] = useState(false)
  const { openCount, doneCount } = useSelector(state => selectCommentCounts(state, takeId))
  const areDoneHidden = useSelector(selectAreDoneCommentsHidden)
  const openLabel = t('comments.openCount', { count: openCount })
  const doneLabel = t('comments.doneCount', { count: doneCount })
  const insetStyle = useRecordButtonInset()
  const buttonProps = {
    icon: 'comment-plus-outline',
    label: t('comments.comment'),
    // The header returns when the composer closes.
    hasAutoFocus: true,
    onPress: () => dispatch(openComposer({ takeId }))
  }

  return (
    <View style={[styles.header, isBesideRecordButton && insetStyle]}>
      {doneCount > 0 && (
        <CountsLink
          counts={[openLabel, doneLabel]}
          trailingIcon={areDoneHidden ? 'eye-off-outline' : 'chevron-down'}
          onPress={() => setIsFilterOpen(true)}
        />
      )}
      {doneCount === 0 && (
        <Text role='heading' variant='label' colour='textMuted' style={styles.title}>
          {openCount > 0 ? openLabel : t('comments.title')}
        </Text>
      )}
      {isBesideRecordButton ? <IconButton {...buttonProps} /> : <Button isSmall {...buttonProps} />}
      <ChoiceSheet
        isVisible={isFilterOpen}
        title={t('comments.title')}
        options={[
          { value: false, label: t('comments.showAll') },
          { value: true, label: t('comments.hideDone') }
        ]}
        value={areDoneHidden}
        onChange={areDoneCommentsHidden => dispatch(setPreferences({ areDoneCommentsHidden }))}
        onClose={() => setIsFilterOpen(false)}
      />
    </View>
  )
})

const createStyles = ({ colours }) => StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.menuRow,
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colours.border
  },
  counts: { flex: 1, alignItems: 'flex-start' },
  title: { flex: 1 }
})
