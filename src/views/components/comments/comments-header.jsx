import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { openComposer } from '#core/composer/index.js'
import { selectPreference, setPreferences } from '#core/preferences/index.js'
import { BORDER_WIDTH, PAGE_MARGIN, SIZES, SPACING, useStyles } from '#styles/index.js'
import { Button, ChoiceSheet, IconButton, Text, TextLink } from '#views/components/index.js'
import { preventLineBreaks } from '#views/components/text/text-parts.js'

import { selectAreDoneCommentsHidden, selectCommentCounts } from './comment-items.js'

const RECORD_BUTTON_INSET = PAGE_MARGIN + SIZES.recordButton + SPACING.sm

/**
 * The counts, which open the filter, and the button that comments at the playhead. With
 * `isBesideRecordButton`, it leaves room for the floating record button.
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
  const side = useSelector(state => selectPreference(state, 'recordButtonSide'))
  const insetStyle = side === 'left' ? styles.leftInset : styles.rightInset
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
        <TextLink
          variant='label'
          label={[`${openLabel} ·`, doneLabel].map(preventLineBreaks).join(' ')}
          trailingIcon={areDoneHidden ? 'eye-off-outline' : 'chevron-down'}
          onPress={() => setIsFilterOpen(true)}
          style={styles.counts}
        />
      )}
      {doneCount === 0 && (
        <Text role='heading' variant='label' colour='textMuted' style={styles.counts}>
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

const createStyles = ({ colours, isDark }) => StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.menuRow,
    paddingHorizontal: PAGE_MARGIN,
    // In the dark theme, nothing else separates the comments from the panel.
    borderTopWidth: isDark ? BORDER_WIDTH : 0,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colours.border
  },
  leftInset: { paddingLeft: RECORD_BUTTON_INSET },
  rightInset: { paddingRight: RECORD_BUTTON_INSET },
  counts: { flexShrink: 1, marginRight: 'auto', paddingRight: SPACING.sm }
})
