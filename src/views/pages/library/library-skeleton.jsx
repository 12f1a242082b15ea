import { StyleSheet, View } from 'react-native'

import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { Skeleton, SkeletonBlock, SkeletonRows } from '#views/components/index.js'
import { ALBUM_ROW_COVER_SIZE } from '#views/components/library/album-row.jsx'

import { useColumnCount } from './use-column-count.js'

const GRID_ROW_COUNT = 3

function SkeletonGrid ({ columnCount }) {
  return (
    <View style={styles.grid}>
      {Array.from({ length: GRID_ROW_COUNT * columnCount }, (_, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <SkeletonBlock style={styles.cover} />
          <SkeletonBlock width='60%' height={14} />
          <SkeletonBlock width='85%' height={10} />
          <SkeletonBlock width='30%' height={10} />
        </View>
      ))}
    </View>
  )
}

export function LibrarySkeleton () {
  const columnCount = useColumnCount()
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={SIZES.control} style={styles.searchField} />
      {columnCount > 1
        ? <SkeletonGrid columnCount={columnCount} />
        : <SkeletonRows leadingSize={ALBUM_ROW_COVER_SIZE} />}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  searchField: { marginVertical: SPACING.sm, marginHorizontal: PAGE_MARGIN },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: PAGE_MARGIN / 2 },
  cell: { gap: SPACING.sm, padding: PAGE_MARGIN / 2 },
  cover: { aspectRatio: 1 }
})
