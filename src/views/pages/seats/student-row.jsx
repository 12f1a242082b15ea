import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getAlbumPath } from '#core/navigation/index.js'
import { BORDER_WIDTH, PAGE_MARGIN, SPACING, useStyles } from '#styles/index.js'
import { Divider, IconButton, ListRow, Text } from '#views/components/index.js'
import { MemberAvatar } from '#views/components/library/member-avatar.jsx'
import { useFormatters } from '#views/hooks/use-formatters.js'
import { useNavigation } from '#views/navigation/index.js'

import { describeUsage, getStudentName } from './student-texts.js'

export const AVATAR_SIZE = 40

export const StudentRow = memo(function StudentRow ({ student, onOpenMenu }) {
  const { t } = useTranslation()
  const { formatAge } = useFormatters()
  const { pushPage } = useNavigation()
  const styles = useStyles(createStyles)
  const name = getStudentName(t, student)
  const usage = describeUsage(t, student)
  const lastTakeAge = student.lastTakeAt && formatAge(student.lastTakeAt)
  const status = student.isSuspended ? t('seats.suspended') : lastTakeAge

  function handlePress () {
    if (student.albumId) pushPage(getAlbumPath(student.albumId))
    else onOpenMenu(student)
  }

  const statusText = Boolean(status) && (
    <Text
      variant='detail'
      colour={student.isSuspended ? 'warningText' : 'textMuted'}
      align='right'
      style={styles.status}
    >
      {status}
    </Text>
  )
  const menuButton = (
    <IconButton
      icon='dots-horizontal'
      colour='textMuted'
      label={t('track.takeActions', { name })}
      onPress={() => onOpenMenu(student)}
    />
  )

  return (
    <ListRow
      title={name}
      detail={usage}
      isPending={student.isSuspended}
      leading={<MemberAvatar member={student} size={AVATAR_SIZE} />}
      trailing={statusText}
      trailingAction={menuButton}
      onPress={handlePress}
    />
  )
})

export function OpenSeatsRow ({ pool }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const openSeatCount = pool.seats - pool.students.length
  if (!pool.isActive || openSeatCount <= 0) return null

  return (
    <>
      <View style={styles.openSeats}>
        <View style={styles.emptySeat} />
        <Text colour='textMuted'>{t('seats.openSeats', { count: openSeatCount })}</Text>
      </View>
      <Divider />
    </>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  status: { maxWidth: '30%' },
  openSeats: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: PAGE_MARGIN
  },
  emptySeat: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colours.textMuted
  }
})
