import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { countDaysLeft } from '#core/trash/index.js'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { IconTile } from '#views/components/artwork/icon-tile.jsx'
import { Cover, Divider, IconButton, Text, Touchable } from '#views/components/index.js'
import { DetailLine } from '#views/components/library/detail-line.jsx'
import { joinSpokenParts } from '#views/components/text/text-parts.js'

import { describeItem } from './describe-item.js'

const ICON_BY_TYPE = { track: 'music-note-outline', take: 'waveform' }
const MAX_URGENT_DAY_COUNT = 3

export const DeletedItemRow = memo(function DeletedItemRow ({ item, onOpenMenu, onRestore }) {
  const { t } = useTranslation()
  const dayCount = countDaysLeft(item.deletedAt, Date.now())
  const daysLeft = t('trash.daysLeft', { count: dayCount })
  const daysLeftColour = dayCount <= MAX_URGENT_DAY_COUNT ? 'danger' : 'textMuted'
  const details = describeItem(t, item)

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={joinSpokenParts([item.title, ...details, daysLeft])}
          feedback='highlight'
          onPress={() => onOpenMenu(item)}
          style={styles.body}
        >
          {item.type === 'album'
            ? <Cover albumId={item.id} size={SIZES.control} />
            : <IconTile icon={ICON_BY_TYPE[item.type]} size={SIZES.control} />}
          <View style={styles.text}>
            <Text variant='bodyBold' numberOfLines={2}>{item.title}</Text>
            <DetailLine parts={details} />
            <Text variant='detail' colour={daysLeftColour}>{daysLeft}</Text>
          </View>
        </Touchable>
        {item.canRestore && (
          <IconButton
            icon='restore'
            label={t('trash.restoreItem', { title: item.title })}
            onPress={() => onRestore(item)}
          />
        )}
        <IconButton
          icon='dots-horizontal'
          colour='textMuted'
          label={t('track.takeActions', { name: item.title })}
          onPress={() => onOpenMenu(item)}
        />
      </View>
      <Divider />
    </>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: PAGE_MARGIN
  },
  text: { flex: 1 }
})
